import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

const { resolve } = createRequire(import.meta.url);

// DejaVu has accented Latin, Greek, Cyrillic and music signs.
const FONTS = {
  sans: 'DejaVuSansCondensed',
  bold: 'DejaVuSansCondensed-Bold',
  italic: 'DejaVuSansCondensed-Oblique',
  boldItalic: 'DejaVuSansCondensed-BoldOblique',
  serif: 'DejaVuSerifCondensed',
  serifItalic: 'DejaVuSerifCondensed-Italic',
};
const MARGINS = { top: 40, left: 40, right: 40, bottom: 52 };

const withBreaks = (line) => line.match(/.{1,200} |.{1,50}/gu).join('\u200b');

// The fonts have no tab. And pdfkit's time and memory grow with the square of a stretch that it
// cannot break, which may even have spaces in it ("! ! !"), so long lines get invisible breaks.
const printable = (text) =>
  String(text ?? '')
    .replaceAll('\t', '  ')
    .replace(/^.{201,}/gm, withBreaks);

class PrintableDocument extends PDFDocument {
  text(text, ...rest) {
    return super.text(printable(text), ...rest);
  }

  widthOfString(text, options) {
    return super.widthOfString(printable(text), options);
  }

  heightOfString(text, options) {
    return super.heightOfString(printable(text), options);
  }
}

function drawFooters(doc, footer) {
  const { count } = doc.bufferedPageRange();
  for (let index = 0; index < count; index += 1) {
    const { width, height, margins } = doc.switchToPage(index);
    // Text below the bottom margin would start a new page.
    margins.bottom = 0;
    const span = width - MARGINS.left - MARGINS.right;
    doc.font('sans').fontSize(8).fillColor('black');
    doc.text(footer, MARGINS.left, height - 36, { width: span - 90, height: 10, ellipsis: true });
    doc.text(`Page ${index + 1} of ${count}`, MARGINS.left, height - 36, {
      width: span,
      align: 'right',
    });
  }
}

/**
 * Resolves to the PDF that `draw(doc)` makes with pdfkit, in the fonts named above. Every page gets
 * `footer` and its number. `paper` is A4 or Letter. Call it from a module that `runIsolated` runs.
 */
export function renderPdf({ title, footer, paper = 'A4', layout = 'portrait' }, draw) {
  const doc = new PrintableDocument({
    size: paper.toUpperCase(),
    layout,
    margins: MARGINS,
    bufferPages: true,
    info: { Title: title, Creator: 'Wingcall' },
  });
  for (const [name, file] of Object.entries(FONTS))
    doc.registerFont(name, resolve(`dejavu-fonts-ttf/ttf/${file}.ttf`));
  draw(doc.font('sans'));
  drawFooters(doc, footer);
  doc.end();
  return buffer(doc);
}
