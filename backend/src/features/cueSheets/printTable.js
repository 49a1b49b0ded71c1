import { renderPdf } from '../../services/pdfDocument.js';

const SIZE = 10;
const LEADING = 12.5;
const PAD = 4;
const BAND = LEADING + 2 * PAD;

/** Wraps here and not in pdfkit, so that a row's height is known and a long one can cross pages. */
function createWrapper(doc) {
  const widths = new Map();
  function widthOf(font, text) {
    const key = `${font} ${text}`;
    if (!widths.has(key)) widths.set(key, doc.font(font, SIZE).widthOfString(text));
    return widths.get(key);
  }

  // Measuring a word with its space, as pdfkit will draw it, lays each word out only once.
  const inkOf = (font, word) => widthOf(font, word) - (word.endsWith(' ') ? widthOf(font, ' ') : 0);

  return function wrap({ text, font = 'sans', isStruck }, room) {
    const lines = [];
    for (const paragraph of text ? text.trim().split('\n') : []) {
      const pieces = (paragraph.replaceAll('\t', ' ').match(/\S+\s?/g) ?? []).flatMap((word) =>
        inkOf(font, word) > room ? [...word] : word
      );
      const startLine = () => lines.push({ text: '', width: 0, font, isStruck });
      startLine();
      for (const piece of pieces) {
        if (lines.at(-1).width + inkOf(font, piece) > room) startLine();
        lines.at(-1).text += piece;
        lines.at(-1).width += widthOf(font, piece);
      }
    }
    return lines;
  };
}

function drawTable(doc, { title, subtitle, columns, blocks, whenEmpty }) {
  const { margins, width: pageWidth, height: pageHeight } = doc.page;
  const span = pageWidth - margins.left - margins.right;
  const bottom = pageHeight - margins.bottom;
  const widths = columns.map(({ share }) => share * span);
  const lefts = widths.map((_, at) => widths.slice(0, at).reduce((a, b) => a + b, margins.left));
  const wrap = createWrapper(doc);
  let y;
  let section;

  const write = (text, font, x, top) =>
    doc.font(font, SIZE).text(text, x, top, { lineBreak: false });
  const rule = (weight, from = margins.left, to = margins.left + span, at = y) =>
    doc.lineWidth(weight).moveTo(from, at).lineTo(to, at).stroke();
  const oneLine = (height) => ({ width: span - 2 * PAD, height, ellipsis: true });

  function drawHeader() {
    doc.font('bold', 15).text(title, margins.left + PAD, margins.top, oneLine(20));
    doc.font('sans', SIZE).text(subtitle, margins.left + PAD, margins.top + 20, oneLine(14));
    y = margins.top + 40;
    columns.forEach(({ heading }, at) => write(heading, 'bold', lefts[at] + PAD, y + PAD));
    y += BAND;
    rule(1.5);
  }

  function drawSection(heading) {
    doc
      .rect(margins.left, y + 0.75, span, BAND - 0.75)
      .fill('#e4e4e4')
      .fillColor('black');
    doc.font('bold', SIZE).text(heading, margins.left + PAD, y + PAD + 1, oneLine(14));
    y += BAND;
  }

  function turnPage(heading) {
    doc.addPage();
    drawHeader();
    if (heading && heading === section) drawSection(`${heading} (continued)`);
  }

  function drawLines(cells, from, count) {
    cells.forEach((lines, at) =>
      lines.slice(from, from + count).forEach(({ text, font, width, isStruck }, line) => {
        const [x, top] = [lefts[at] + PAD, y + PAD + line * LEADING];
        write(text, font, x, top);
        if (isStruck) rule(0.7, x, x + width, top + SIZE * 0.6);
      })
    );
    y += count * LEADING + 2 * PAD;
  }

  const lineCount = (cells) => Math.max(1, ...cells.map((lines) => lines.length));
  const linesLeft = () => Math.floor((bottom - y - 2 * PAD) / LEADING);

  function drawBlock({ heading, rows }) {
    const wrapped = rows.map((cells) =>
      cells.map((runs, at) => runs.flatMap((run) => wrap(run, widths[at] - 2 * PAD)))
    );
    const height = wrapped.reduce((sum, cells) => sum + lineCount(cells) * LEADING + 2 * PAD, 0);
    const startsSection = Boolean(heading) && heading !== section;
    const needed = (height < pageHeight / 2 ? height : 3 * BAND) + (startsSection ? BAND : 0);
    if (y + needed > bottom) turnPage(heading);
    if (startsSection) drawSection(heading);
    section = heading;

    for (const cells of wrapped) {
      for (let from = 0; from < lineCount(cells);) {
        if (linesLeft() < 1) turnPage(heading);
        const count = Math.min(linesLeft(), lineCount(cells) - from);
        drawLines(cells, from, count);
        from += count;
      }
    }
    rule(0.4);
  }

  drawHeader();
  blocks.forEach(drawBlock);
  if (blocks.length === 0) write(whenEmpty, 'italic', margins.left + PAD, y + BAND);
}

/**
 * Runs in a child process. A block is `{ heading, rows }` and stays on one page if it can. A row is
 * a cell for each column, and a cell is runs of `{ text, font?, isStruck? }`, each on its own lines.
 */
export default function printTable({ footer, paper, ...table }) {
  return renderPdf({ title: table.title, footer, paper }, (doc) => drawTable(doc, table));
}
