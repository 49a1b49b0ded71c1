import { drawLine, drawOneLine, wrapText } from '../../services/pdf/lines.js';
import { renderPdf } from '../../services/pdf/renderPdf.js';

const SIZE = 10;
const LEADING = 12.5;
const PAD = 4;
const BAND = LEADING + 2 * PAD;

function wrapRun(doc, { text, font = 'sans', isStruck }, width) {
  const lines = text ? wrapText(doc, text.trim(), { font, size: SIZE, width }) : [];
  return lines.map((line) => ({ ...line, isStruck }));
}

function drawTable(doc, { title, subtitle, columns, blocks, whenEmpty }) {
  const { margins, width: pageWidth, height: pageHeight } = doc.page;
  const span = pageWidth - margins.left - margins.right;
  const bottom = pageHeight - margins.bottom;
  const widths = columns.map(({ share }) => share * span);
  const lefts = widths.map((_, at) => widths.slice(0, at).reduce((a, b) => a + b, margins.left));
  let y;
  let section;

  const write = (text, font, x, top, size = SIZE) =>
    drawOneLine(doc, text, x, top, { font, size, width: span - 2 * PAD });
  const rule = (weight, from = margins.left, to = margins.left + span, at = y) =>
    doc.lineWidth(weight).moveTo(from, at).lineTo(to, at).stroke('black');

  function drawHeader() {
    write(title, 'bold', margins.left + PAD, margins.top, 15);
    write(subtitle, 'sans', margins.left + PAD, margins.top + 20);
    y = margins.top + 40;
    columns.forEach(({ heading }, at) => write(heading, 'bold', lefts[at] + PAD, y + PAD));
    y += BAND;
    rule(1.5);
  }

  function drawSection(heading) {
    doc.rect(margins.left, y + 0.75, span, BAND - 0.75).fill('#e4e4e4');
    write(heading, 'bold', margins.left + PAD, y + PAD + 1);
    y += BAND;
  }

  function turnPage(heading) {
    doc.addPage();
    drawHeader();
    if (heading && heading === section) drawSection(`${heading} (continued)`);
  }

  function drawLines(cells, from, count) {
    cells.forEach((lines, at) =>
      lines.slice(from, from + count).forEach((line, index) => {
        const [left, top] = [lefts[at] + PAD, y + PAD + index * LEADING];
        drawLine(doc, line, left, top);
        for (const { x, width } of line.isStruck ? line.parts : [])
          rule(0.7, left + x, left + x + width, top + SIZE * 0.6);
      })
    );
    y += count * LEADING + 2 * PAD;
  }

  const lineCount = (cells) => Math.max(1, ...cells.map((lines) => lines.length));
  const linesLeft = () => Math.floor((bottom - y - 2 * PAD) / LEADING);

  function drawBlock({ heading, rows }) {
    const wrapped = rows.map((cells) =>
      cells.map((runs, at) => runs.flatMap((run) => wrapRun(doc, run, widths[at] - 2 * PAD)))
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
