// The app, the mail and the PDF all draw the blocks that this one parse gives.
import MarkdownIt from 'markdown-it';

const MOST_NESTING = 20;

// With no rule for HTML, links or images, they stay the characters that were typed.
const markdown = new MarkdownIt('zero', { maxNesting: MOST_NESTING }).enable([
  'emphasis',
  'escape',
  'heading',
  'list',
  'newline',
]);

const plainSpan = (text) => ({ text, bold: false, italic: false });

function spansOf(tokens, isHeading) {
  const open = { strong: Number(isHeading), em: 0 };
  const spans = [];
  for (const { tag, nesting, content } of tokens) {
    if (tag in open) open[tag] += nesting;
    const text = tag === 'br' ? '\n' : content;
    if (text) spans.push({ text, bold: open.strong > 0, italic: open.em > 0 });
  }
  return spans;
}

/**
 * Markdown as blocks. A paragraph is `{ spans: [{ text, bold, italic }] }`, and a heading is a bold
 * one. A list is `{ start, items }`, where each item is blocks and `start` is null for bullets.
 */
export function parseRichText(source) {
  const tokens = markdown.parse(source, {});
  // Past its nesting limit the parser drops text.
  if (tokens.some(({ type, level }) => type === 'list_item_open' && level >= MOST_NESTING - 1))
    return [{ spans: [plainSpan(source)] }];

  const blocks = [];
  const holders = [blocks];
  function enter(added, holder) {
    holders.at(-1).push(added);
    holders.push(holder);
  }
  tokens.forEach((token, index) => {
    if (token.type === 'inline') {
      const isHeading = tokens[index - 1].type === 'heading_open';
      holders.at(-1).push({ spans: spansOf(token.children, isHeading) });
    } else if (token.type.endsWith('list_open')) {
      const start = token.tag === 'ol' ? Number(token.attrGet('start') ?? 1) : null;
      const list = { start, items: [] };
      enter(list, list.items);
    } else if (token.type === 'list_item_open') {
      const item = [];
      enter(item, item);
    } else if (/list.*_close/.test(token.type)) holders.pop();
  });
  return blocks;
}

/** Blocks as a flat run of `{ depth, marker, spans }`. Only an item's first paragraph has a marker. */
export function paragraphsOf(blocks, depth = 0) {
  return blocks.flatMap(({ spans, start, items }) => {
    if (spans) return { depth, marker: '', spans };
    return items.flatMap((item, index) => {
      const startsWithWords = Boolean(item[0]?.spans);
      const marker = start === null ? '•' : `${start + index}.`;
      return [
        { depth: depth + 1, marker, spans: startsWithWords ? item[0].spans : [] },
        ...paragraphsOf(item.slice(Number(startsWithWords)), depth + 1),
      ];
    });
  });
}

export function plainText(blocks) {
  function lineOf({ depth, marker, spans }) {
    const lead = marker ? `${'  '.repeat(depth - 1)}${marker} ` : '  '.repeat(depth);
    const words = spans.map(({ text }) => text).join('');
    return lead + words.replaceAll('\n', `\n${' '.repeat(lead.length)}`);
  }
  return blocks.map((block) => paragraphsOf([block]).map(lineOf).join('\n')).join('\n\n');
}

/** Each paragraph and outer list item as plain text, to send on as notes. */
export function pointsOf(source) {
  const points = parseRichText(source).flatMap((block) => block.items ?? [[block]]);
  return [...new Set(points.map(plainText))].filter((point) => point.trim());
}
