import assert from 'node:assert/strict';
import { it } from 'node:test';
import PDFDocument from 'pdfkit';
import { extractText } from 'unpdf';
import { renderPdf } from '../../backend/src/services/pdfDocument.js';

const print = (text) =>
  renderPdf({ title: 'Test', footer: '' }, (doc) => doc.text(text).heightOfString(text));

it('a PDF holds all of an unbreakable text, for work that grows no faster than it', async (t) => {
  const { mock } = t.mock.method(PDFDocument.prototype, 'widthOfString');

  async function lettersMeasured(unit, count) {
    mock.resetCalls();
    const { text } = await extractText(new Uint8Array(await print(unit.repeat(count))));
    assert.equal(text.join('').split(unit.trim()).length - 1, count);
    return mock.calls.reduce((sum, call) => sum + call.arguments[0].length, 0);
  }
  for (const unit of ['w', '! ', 'w\u00a0'])
    assert.ok((await lettersMeasured(unit, 8_000)) < 5 * (await lettersMeasured(unit, 2_000)));
});
