import { outlineOf } from '@wingcall/rules/scripts/scenes/outlineOf.js';
import { Fountain } from 'fountain-js';

const EMPHASIS = /(?<!\\)(\*{1,3})(?=[^\s*])([^*\n]*[^\s*\\])\1/g;
const ESCAPE = /\\([*_])/g;

function textOf({ type, text, scene_number: number }) {
  const plain = text.replace(EMPHASIS, '$2').replace(ESCAPE, '$1');
  if (type === 'lyrics') return plain.replace(/^~?/gm, '~');
  return number ? `${number}. ${plain}` : plain;
}

/** Fountain as plain lines: its markup goes, and its sections and scene headings give the outline. */
export function readFountain(source) {
  const lines = [];
  const sections = [];
  const slugs = [];
  let isInSpeech = false;

  for (const token of new Fountain().parse(source, true).tokens) {
    const { type, text, depth, is_title: isOnTitlePage } = token;
    if (type === 'dialogue_end') isInSpeech = false;
    if (!text) continue;
    if (!isInSpeech && !isOnTitlePage) lines.push('');
    if (type === 'character') isInSpeech = true;
    if (type === 'section') sections.push({ at: lines.length, level: depth, text });
    if (type === 'scene_heading') slugs.push(lines.length);
    for (const line of textOf(token).split('\n')) lines.push(line);
  }

  const bySection = outlineOf(sections);
  const outermost = bySection.acts.length > 0 ? bySection.acts : bySection.scenes;
  const hasBoneyard = source.includes('/*') && source.includes('*/');
  return {
    lines,
    outline: slugs.length > 0 ? { acts: outermost, scenes: slugs } : bySection,
    warnings: hasBoneyard ? ['Text set aside between /* and */ was left out.'] : [],
  };
}
