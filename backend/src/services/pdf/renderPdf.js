import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { drawOneLine } from './lines.js';

const MARGINS = { top: 40, left: 40, right: 40, bottom: 52 };

function drawFooters(doc, footer) {
  const { count } = doc.bufferedPageRange();
  for (let index = 0; index < count; index += 1) {
    const { width, height } = doc.switchToPage(index);
    const span = width - MARGINS.left - MARGINS.right;
    const write = (text, setting) =>
      drawOneLine(doc, text, MARGINS.left, height - 36, { font: 'sans', size: 8, ...setting });
    write(footer, { width: span - 90 });
    write(`Page ${index + 1} of ${count}`, { width: span, align: 'right' });
  }
}

/**
 * Resolves to the PDF that `draw(doc)` makes with pdfkit and `lines.js`. Every page gets
 * `footer` and its number. `paper` is A4 or Letter. Call it from a module that `runIsolated` runs.
 */
export function renderPdf({ title, footer, paper = 'A4', layout = 'portrait' }, draw) {
  const doc = new PDFDocument({
    size: paper.toUpperCase(),
    layout,
    margins: MARGINS,
    bufferPages: true,
    info: { Title: title, Creator: 'Wingcall' },
  });
  draw(doc);
  drawFooters(doc, footer);
  doc.end();
  return buffer(doc);
}
