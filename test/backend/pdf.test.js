import assert from 'node:assert/strict';
import { it } from 'node:test';
import PDFDocument from 'pdfkit';
import { extractText } from 'unpdf';
import { drawLine, drawOneLine, wrapText } from '../../backend/src/services/pdf/lines.js';
import { renderPdf } from '../../backend/src/services/pdf/renderPdf.js';

const SETTING = { font: 'sans', size: 10, width: 400 };

const linesOf = (text, setting) => wrapText(new PDFDocument(), text, { ...SETTING, ...setting });
const textsOf = ({ parts }) => parts.map(({ text }) => text);
const familiesOf = (text) => [
  ...new Set(linesOf(text)[0].parts.map(({ face }) => face.typeface.postscriptName.split('-')[0])),
];

async function printed(draw) {
  const bytes = await renderPdf({ title: 'Test', footer: '' }, draw);
  const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
  return text.replace('Page 1 of 1', '').replace(/\s/g, '');
}

it('has a glyph for every letter of these scripts, in every font', () => {
  const text = [
    '灯光渐暗 臺灣燈光 照明が消える 암전 الأَضواء שָׁלוֹם क्षत्रिय น้ำที่นี่ 🎭👏🏽❤️ ♪ Свет Việt',
    'দৃশ্য கொடி ٹھیک ہے۔ స్త్రీ કાર્ય ਰੌਸ਼ਨੀ ಯಕ್ಷಗಾನ കഥകളി ආලෝකය ល្ខោន መብራቱ ပြဇာတ် ଆଲୋକ',
  ].join(' ');
  for (const font of ['sans', 'bold', 'italic', 'boldItalic', 'serif', 'serifItalic']) {
    const parts = linesOf(text, { font }).flatMap((line) => line.parts);
    const lacksOne = (part) => part.face.typeface.layout(part.text).glyphs.some(({ id }) => !id);
    assert.deepEqual(textsOf({ parts: parts.filter(lacksOne) }), [], font);
  }
});

it('prints Chinese, Japanese and Korean as text that can be found again', async () => {
  const text = 'LX12灯光渐暗照明が消える암전';
  const draw = (doc) => drawLine(doc, wrapText(doc, text, SETTING)[0], 40, 40);
  assert.equal(await printed(draw), text);
});

it('shapes a shared character as its neighbours’ language does', () => {
  assert.deepEqual(['骨', '骨の', '骨이', 'Bone'].map(familiesOf), [
    ['NotoSansSC'],
    ['NotoSansJP'],
    ['NotoSansKR'],
    ['DejaVuSansCondensed'],
  ]);
});

it('sets Arabic and Hebrew from the right, with numbers and brackets the right way round', () => {
  const [line] = linesOf('אור (חזק) LX 12 عند ٣٤');
  assert.deepEqual(
    textsOf(line).filter((text) => text !== ' '),
    ['٣', '٤', 'عند', 'LX 12', '(', 'חזק', ')', 'אור']
  );
  assert.equal(Math.round(line.parts[0].x + line.width), SETTING.width);
});

it('sets an Urdu word in one face, so that its letters join', () => {
  assert.deepEqual(textsOf(linesOf('پہلے')[0]), ['پہلے']);
});

it('breaks a line with no spaces between its words, and not before a full stop', () => {
  const lines = linesOf('灯光。舞台。音乐。', { width: 55 });
  assert.deepEqual(
    lines.map((line) => textsOf(line).join('')),
    ['灯光。', '舞台。', '音乐。']
  );
});

it('ends a heading that is too long with an ellipsis', async () => {
  const draw = (doc) => drawOneLine(doc, '舞台'.repeat(9), 40, 40, { ...SETTING, width: 55 });
  assert.equal(await printed(draw), '舞台舞台…');
});

it('keeps all of an unbreakable text within its lines', () => {
  for (const unit of ['w', '! ', 'w\u00a0', '暗']) {
    const lines = linesOf(unit.repeat(4_000));
    assert.equal(lines.flatMap(textsOf).join(''), unit.repeat(4_000));
    assert.ok(lines.every(({ width }) => width < SETTING.width + SETTING.size / 2));
  }
});
