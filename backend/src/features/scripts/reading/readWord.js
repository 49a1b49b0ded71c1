import { Refusal } from '@wingcall/rules/errors.js';
import { LIMITS } from '@wingcall/rules/limits.js';
import { cleanText } from '@wingcall/rules/schemas.js';
import { outlineOf } from '@wingcall/rules/scripts/scenes/outlineOf.js';
import { readHeading } from '@wingcall/rules/scripts/scenes/readHeading.js';
import mammoth from 'mammoth';
import { checkUnpackedSize } from '../../../services/isolation/checkUnpackedSize.js';

const STRUCK = 'Some text is struck through in Word. It is kept here, as ordinary text.';
const RENUMBERED =
  'Word numbers these headings by itself, so they were counted afresh. Check them.';

/** mammoth's own text export runs lines of verse together, so this takes its tree. */
async function openDocument(bytes) {
  let tree;
  function transformDocument(document) {
    tree = document;
    return { ...document, children: [] };
  }
  try {
    await mammoth.convertToHtml({ buffer: Buffer.from(bytes) }, { transformDocument });
  } catch {
    throw new Refusal('unreadable', {
      message: 'That is not a Word document. Save it again as .docx and retry.',
    });
  }
  return tree;
}

function levelOf({ styleName, styleId }) {
  const style = styleName ?? styleId ?? '';
  if (/^act( ?(heading|title|number))?$/i.test(style)) return 1;
  if (/^scene( ?(heading|title|number))?$/i.test(style)) return 2;
  return Number(/^heading ?(\d)$/i.exec(style)?.[1]);
}

function textOf(node) {
  if (node.type === 'text') return node.value;
  if (node.type === 'tab') return '\t';
  if (node.type === 'break') return '\n';
  return (node.children ?? []).map(textOf).join(node.type.startsWith('table') ? '\n' : '');
}

const hasNode = (node, test) => test(node) || node.children?.some((child) => hasNode(child, test));

/** Paragraphs in reading order. A table row, which is a speaker and a speech or two speeches, is one. */
const blocksOf = (node) =>
  ['paragraph', 'tableRow'].includes(node.type) ? [node] : (node.children ?? []).flatMap(blocksOf);

/** The file holds no automatic numbers, only the fact that a heading has one. */
function restoreNumbers(lines, headings, outline) {
  const [acts, scenes] = [new Set(outline.acts), new Set(outline.scenes)];
  const lost = headings.filter(
    ({ at, text, isNumbered }) =>
      (acts.has(at) || scenes.has(at)) && (isNumbered || !text) && !readHeading(text)
  );
  const isLost = new Set(lost);
  const counts = { Act: 0, Scene: 0 };
  for (const heading of headings) {
    const part = acts.has(heading.at) ? 'Act' : 'Scene';
    if (part === 'Act') counts.Scene = 0;
    if (!isLost.has(heading)) continue;
    counts[part] += 1;
    lines[heading.at] = [`${part} ${counts[part]}`, heading.text].filter(Boolean).join('. ');
  }
  return lost.length > 0;
}

export async function readWord(bytes) {
  await checkUnpackedSize(bytes, 2 * LIMITS.scriptFileBytes);
  const document = await openDocument(bytes);
  const blocks = blocksOf(document).map((node) => ({ node, text: cleanText(textOf(node)) }));
  // An empty heading is spacing, unless it has a number or its whole level is empty.
  const worded = new Set(blocks.filter(({ text }) => text.trim()).map(({ node }) => levelOf(node)));
  const lines = [];
  const headings = [];

  for (const { node, text } of blocks) {
    const [level, isNumbered] = [levelOf(node), Boolean(node.numbering)];
    if (level && (text.trim() || isNumbered || !worded.has(level))) {
      headings.push({
        at: lines.length,
        level,
        isNumbered,
        text: text.replace(/\s+/g, ' ').trim(),
      });
      lines.push(headings.at(-1).text, '');
    } else if (text.trim()) {
      for (const line of `${text.trimEnd()}\n`.split('\n')) lines.push(line);
    }
  }

  const outline = outlineOf(headings);
  const warnings = [
    restoreNumbers(lines, headings, outline) && RENUMBERED,
    hasNode(document, (node) => node.isStrikethrough) && STRUCK,
    hasNode(document, ({ type }) => type === 'noteReference') && 'Footnotes were left out.',
  ];
  return { lines, outline, warnings: warnings.filter(Boolean) };
}
