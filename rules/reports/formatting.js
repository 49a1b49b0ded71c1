// What the editor's buttons do to Markdown. Each takes and returns `{ text, start, end }`.

const LIST_MARKER = /^\s*(?:[-*+]|\d+[.)]) +/;

function lineRange({ text, start, end }) {
  const lineEnd = text.indexOf('\n', end > start ? end - 1 : end);
  return [text.slice(0, start).lastIndexOf('\n') + 1, lineEnd < 0 ? text.length : lineEnd];
}

/** A caret stands for its word, and a selection takes in the stars that touch it. */
function emphasisRange({ text, start, end }) {
  const joins = start === end ? /\S/ : /\*/;
  let [from, to] = [start, end];
  while (joins.test(text.charAt(from - 1))) from -= 1;
  while (joins.test(text.charAt(to))) to += 1;
  return [from, to];
}

function splitLine(line) {
  const lead = LIST_MARKER.exec(line)?.[0] ?? /^\s*/.exec(line)[0];
  const words = line.slice(lead.length).trimEnd();
  return { lead, words, trail: line.slice(lead.length + words.length) };
}

function hasEmphasis(words, stars) {
  let count = 0;
  while (count < 3 && count * 2 + 1 < words.length && words[count] + words.at(-1 - count) === '**')
    count += 1;
  return count === 3 || count === stars.length;
}

function toggleEmphasis(field, stars) {
  const [from, to] = emphasisRange(field);
  const [before, after] = [field.text.slice(0, from), field.text.slice(to)];
  const placed = (middle, caret) => ({ text: before + middle + after, start: caret, end: caret });
  if (from === to) return placed(stars + stars, from + stars.length);

  const lines = field.text.slice(from, to).split('\n').map(splitLine);
  const isOn = lines.every(({ words }) => !words || hasEmphasis(words, stars));
  const toggled = (words) =>
    isOn ? words.slice(stars.length, -stars.length) : stars + words + stars;
  const needsChange = (words) => words && (isOn || !hasEmphasis(words, stars));
  const middle = lines
    .map(({ lead, words, trail }) => lead + (needsChange(words) ? toggled(words) : words) + trail)
    .join('\n');
  return placed(middle, from + middle.length);
}

function toggleList(field, pattern, markerAt) {
  const [from, to] = lineRange(field);
  const lines = field.text.slice(from, to).split('\n');
  const isListed = (line) => lines.length === 1 || line.trim() !== '';
  const isOn = lines.filter(isListed).every((line) => pattern.test(line));
  let count = 0;
  const relisted = (line) => (isOn ? '' : markerAt(++count)) + line.replace(LIST_MARKER, '');
  const middle = lines.map((line) => (isListed(line) ? relisted(line) : line)).join('\n');
  const caret = from + middle.length;
  const text = field.text.slice(0, from) + middle + field.text.slice(to);
  return { text, start: caret, end: caret };
}

export const toggleBold = (field) => toggleEmphasis(field, '**');
export const toggleItalic = (field) => toggleEmphasis(field, '*');
export const toggleBullets = (field) => toggleList(field, /^\s*[-*+] /, () => '- ');
export const toggleNumbers = (field) => toggleList(field, /^\s*\d+[.)] /, (count) => `${count}. `);

/** Return at the end of a list starts its next item. On an empty item it ends the list. */
export function continueList(before, typed) {
  const lastLine = before.slice(before.lastIndexOf('\n') + 1);
  const marker = typed === `${before}\n` && LIST_MARKER.exec(lastLine)?.[0];
  if (!marker) return typed;
  if (marker === lastLine) return `${before.slice(0, -marker.length)}\n`;
  return typed + marker.replace(/\d+/, (number) => Number(number) + 1);
}
