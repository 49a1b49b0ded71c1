import { z } from 'zod';
import { MOST_SCENES, pages } from '../book/resources.js';
import { formatCount, LIMITS } from '../limits.js';
import { cleanText } from '../schemas.js';

export const FRONT_MATTER = 'Front matter';
export const TOO_MANY_SCENES = `The Book holds at most ${formatCount(MOST_SCENES)} scenes.`;

export const draftSchema = z.object({
  scenes: z
    .array(z.unknown(), 'Send a list of scenes.')
    .min(1, 'A draft needs at least one scene.')
    .max(MOST_SCENES, TOO_MANY_SCENES)
    .pipe(z.array(z.object(pages.fields))),
  dryRun: z.boolean().default(false),
  baseVersion: z.union([z.string().max(100), z.number()]).nullish(),
});

/** Keeps the first line's indent, which `trim` would not. */
export function trimBlankLines(text) {
  const trimmed = text.trimEnd();
  const indentEnd = trimmed.length - trimmed.trimStart().length;
  return trimmed.slice(trimmed.lastIndexOf('\n', indentEnd) + 1);
}

const CONTINUED = ' (continued)';

export const fitTitle = (title, room = LIMITS.titleChars) =>
  cleanText(title.slice(0, room)).trim() || 'Untitled';

export const continuedTitle = (title) =>
  title.endsWith(CONTINUED)
    ? title
    : fitTitle(title, LIMITS.titleChars - CONTINUED.length) + CONTINUED;

/** Two scenes from one. The second starts at this offset. */
export const splitScene = ({ scene, text }, offset) => [
  { scene, text: trimBlankLines(text.slice(0, offset)) },
  { scene: continuedTitle(scene), text: trimBlankLines(text.slice(offset)) },
];

/** One scene from two. The second's heading goes back into the text, unless a split made it up. */
export function mergeScenes(first, second) {
  const heading = second.scene.endsWith(CONTINUED) ? '' : second.scene;
  const text = [first.text, heading, second.text].filter(Boolean).join('\n\n');
  return { scene: first.scene, text };
}
