import { Refusal } from '@wingcall/rules/errors.js';
import { cleanText } from '@wingcall/rules/schemas.js';
import { readHeading } from '@wingcall/rules/scripts/scenes/readHeading.js';
import { getDocumentProxy } from 'unpdf';

const PAGE_NUMBER = /^[-–— ]*(?:page )?\d{1,4}(?: ?(?:of|\/) ?\d+)?[-–—. ]*$/i;
const PARAGRAPH_GAP = 1.3;
const MARGIN_GAP = 1.8;
const RUNNING_HEAD_PAGES = 3;

/** Lines in the order that they were set. Sorting them by height would shuffle two columns. */
function linesOf(items) {
  const lines = [];
  for (const { str, transform, width, height } of items) {
    const [x, y] = transform.slice(4);
    const line = lines.at(-1);
    const isOnLine = line && Math.abs(line.y - y) < Math.min(line.height, height || Infinity) * 0.7;
    if (isOnLine) {
      const isApart = Math.abs(x - line.end) > height / 2 && /\S\S/.test(line.text.at(-1) + str);
      line.text += isApart ? ` ${str}` : str;
      line.end = x + width;
    } else if (str.trim()) {
      const isDropCapital = line?.text.length === 1 && line.height > height * 1.5 && y > line.y;
      const text = isDropCapital ? lines.pop().text + str : str;
      lines.push({ text, x, y, height, end: x + width });
    }
  }
  return lines.map((line) => ({ ...line, text: cleanText(line.text).trim() }));
}

async function readPages(bytes) {
  try {
    const pdf = await getDocumentProxy(new Uint8Array(bytes), {
      isEvalSupported: false,
      verbosity: 0,
    });
    const pages = [];
    for (let number = 1; number <= pdf.numPages; number += 1) {
      const page = await pdf.getPage(number);
      pages.push(linesOf((await page.getTextContent()).items));
      page.cleanup();
    }
    return pages;
  } catch (error) {
    const message =
      error.name === 'PasswordException'
        ? 'That PDF needs a password. Save a copy without one and try again.'
        : 'That PDF is damaged. Save it again and retry.';
    throw new Refusal('unreadable', { message });
  }
}

/** The step from one line to the next within a paragraph. */
function usualStep(pages) {
  const steps = pages
    .flatMap((lines) => lines.slice(1).map((line, index) => lines[index].y - line.y))
    .filter((step) => step > 0)
    .sort((a, b) => a - b);
  return steps[Math.floor(steps.length / 4)] ?? Infinity;
}

/** A page's top and bottom lines, where they stand clear of the rest. */
function marginLines(lines, step) {
  const sorted = [...lines].sort((a, b) => a.y - b.y);
  return [sorted.slice(0, 2), sorted.slice(-2).reverse()]
    .filter(([edge, next]) => next && Math.abs(edge.y - next.y) > step * MARGIN_GAP)
    .map(([edge]) => edge);
}

/** Page numbers, and every running head after its first. They would otherwise land mid-speech. */
function findFurniture(pages, step) {
  const furniture = new Set();
  const repeats = new Map();
  for (const line of pages.flatMap((lines) => marginLines(lines, step))) {
    const words = readHeading(line.text) ? line.text : line.text.replace(/\d+/g, '#');
    const key = `${Math.round(line.y)} ${words}`;
    if (PAGE_NUMBER.test(line.text)) furniture.add(line);
    else if (repeats.has(key)) repeats.get(key).push(line);
    else repeats.set(key, []);
  }
  for (const lines of repeats.values())
    if (lines.length + 1 >= RUNNING_HEAD_PAGES) lines.forEach((line) => furniture.add(line));
  return furniture;
}

const hasColumns = (lines, step) =>
  lines.some((line, at) => line.y - lines[at - 1]?.y > step * 10 && lines.length - at > 3);

export async function readPdf(bytes) {
  const pages = await readPages(bytes);
  const blankPages = pages.filter((lines) => lines.length === 0).length;
  if (blankPages === pages.length) return { isScan: true };

  const step = usualStep(pages);
  const furniture = findFurniture(pages, step);
  const lines = pages.flatMap((page) =>
    page
      .filter((line) => !furniture.has(line))
      .flatMap(({ text, y }, at, kept) =>
        kept[at - 1]?.y - y > step * PARAGRAPH_GAP ? ['', text] : text
      )
  );
  const warnings = [
    pages.some((page) => hasColumns(page, step)) &&
      'This PDF is set in columns. Check that each scene reads in the right order.',
    blankPages > 0 &&
      `No text was found on ${blankPages} of the ${pages.length} pages, which may be pictures or scans.`,
    furniture.size > 0 && 'Page numbers and running heads were left out.',
  ];
  return { lines, warnings: warnings.filter(Boolean) };
}
