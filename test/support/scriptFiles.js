import { buffer } from 'node:stream/consumers';
import JSZip from 'jszip';
import PdfDocument from 'pdfkit';

const WORD = 'xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"';

/** A PDF from pages of `[text, x, y]` pieces. */
export function pdfOf(pages) {
  const document = new PdfDocument({ autoFirstPage: false });
  for (const pieces of pages) {
    document.addPage({ margin: 0 });
    for (const piece of pieces) document.text(...piece);
  }
  document.end();
  return buffer(document);
}

/** A Word paragraph. A line end in its text becomes a line break. */
export const wordParagraph = (text, { style, runStyle = '' } = {}) =>
  `<w:p>${style ? `<w:pPr><w:pStyle w:val="${style}"/></w:pPr>` : ''}<w:r><w:rPr>${runStyle}</w:rPr>` +
  `<w:t>${text.replaceAll('\n', '</w:t><w:br/><w:t>')}</w:t></w:r></w:p>`;

export const wordRow = (...cells) =>
  `<w:tbl><w:tr>${cells.map((cell) => `<w:tc>${wordParagraph(cell)}</w:tc>`).join('')}</w:tr></w:tbl>`;

export const wordOf = (blocks) =>
  new JSZip()
    .file(
      'word/document.xml',
      `<w:document ${WORD}><w:body>${blocks.join('')}</w:body></w:document>`
    )
    .generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });

export function scriptForm(name, content) {
  const form = new FormData();
  form.set('file', new Blob([content]), name);
  return form;
}
