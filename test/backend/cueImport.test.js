import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { createCompany, createRunsheet } from '../support/company.js';
import { cueDesk, workbookOf } from '../support/cueSheets.js';
import { startTestServer } from '../support/testServer.js';
import { uploadForm } from '../support/uploads.js';

let server;
let company;
before(async () => {
  server = await startTestServer();
  company = await createCompany(server, ['lighting']);
});
after(() => server.close());

const newDesk = async (plot = []) =>
  cueDesk(company, (await createRunsheet(company, plot)).runsheetId);
const sheet = (...rows) => ['Cue,Description', ...rows].join('\n');
const counts = ({ added, changed, missing }) => [added.length, changed.length, missing.length];
const pairs = ({ cues }) => cues.map(({ cueNumber, text }) => [cueNumber, text]);

test('semicolons, a title, other letter case, empty rows and Windows line ends read alike', async () => {
  const desk = await newDesk();
  for (const file of [
    'Cue,Description\n10.10,"Warm, slow"\n007,Café',
    '\ufeffThe Orchard, plot 2\r\n\r\nCUE;DESCRIPTION\r\n10.10;Warm, slow\r\n;\r\n007;Café\r\n',
    'sep=;\n10.10;Warm, slow\n007;Café',
  ]) {
    assert.deepEqual(pairs((await desk.read(file)).body), [
      ['10.10', 'Warm, slow'],
      ['007', 'Café'],
    ]);
  }
  const pasted = await desk.read('1\t"Go," she says\n2\t"\n3\t"\n4\t"Two\nlines"');
  assert.deepEqual(
    pasted.body.cues.map(({ text }) => text),
    [...Array(3).fill('"Go," she says'), 'Two\nlines']
  );
});

test('a workbook’s cells read as the spreadsheet shows them', async () => {
  const rows = [
    ['Cue', 'Description', 'Duration', 'Dept'],
    [
      [10.1, '0.00'],
      { richText: [{ text: 'Red ' }, { text: 'dawn' }] },
      [90 / 86_400, 'mm:ss'],
      'Sound',
    ],
    [[7, '000'], 'Owl', [1.5 / 24, 'h:mm']],
    [{ formula: 'A3+0.1', result: 7.1000000000000005 }, 'Struck out', 60],
  ];
  const file = await workbookOf({ Cover: [['The Orchard']], Plot: rows }, (workbook) => {
    workbook.getWorksheet('Plot').mergeCells('D2:D4');
    workbook.getWorksheet('Plot').getCell('A4').font = { strike: true };
  });
  const desk = await newDesk();
  const { body } = await desk.read(file);
  assert.deepEqual(pairs(body), [
    ['10.10', 'Red dawn'],
    ['007', 'Owl'],
    ['7.1', 'Struck out'],
  ]);
  assert.deepEqual(
    body.cues.map((cue) => [cue.durationSec, cue.department, Boolean(cue.isCut)]),
    [
      [90, 'sound', false],
      [5400, 'sound', false],
      [60, 'sound', true],
    ]
  );
  assert.match(body.warnings[0].message, /1:30 as hours and minutes/);
  assert.deepEqual(pairs((await desk.read(file, { mapping: { worksheet: 0 } })).body), [
    ['', 'The Orchard'],
  ]);
});

test('a broken file names its row and changes nothing; a good one then imports', async () => {
  const desk = await newDesk();
  const broken = await desk.read(sheet('1,Dawn', '2,"Dusk', '3,Night'));
  assert.equal(broken.status, 422);
  assert.match(broken.body.message, /^Row 3 /);
  assert.deepEqual(await desk.plot(), []);
  await desk.import(sheet('1,Dawn', '2,Dusk'));
  assert.deepEqual(await desk.plot(), ['LX 1', 'LX 2']);
});

test('files that cannot be read, or are over a limit, are refused in words', async () => {
  const desk = await newDesk();
  const workbook = await workbookOf({ Plot: [[1, 'Dawn']] });
  for (const [bytes, fields, status, words] of [
    ['', {}, 422, /no cues/],
    [Buffer.from('1,Café', 'latin1'), {}, 422, /CSV UTF-8/],
    [workbook.subarray(0, 900), {}, 422, /damaged/],
    ['1,a\n'.repeat(10_001), {}, 422, /10,000 rows/],
    [Buffer.alloc(10 * 1024 * 1024 + 1), {}, 413, /10 MB/],
    ['1,a', { mapping: '{' }, 400, /JSON/],
    ['1,a', { mapping: { columns: ['toString'] } }, 400, /column/],
    ['1,a', { mapping: { worksheet: 3 } }, 400, /worksheet/],
  ]) {
    const answer = await desk.read(bytes, fields);
    assert.match(answer.body.message, words);
    assert.equal(answer.status, status);
  }
});

test('a revised sheet is compared, and only what is chosen applies', async () => {
  const desk = await newDesk();
  await desk.import(sheet('1,Dawn', '2,Noon', '3,Dusk', '4,Night', '5,Stars'));
  await desk.import('SQ,Description\n1,Owl');
  const revised = sheet(
    '0.5,Preset',
    'LX 1,Dawn',
    '2,High noon',
    '2.5,Cloud',
    '3,Late dusk',
    '6,Bows'
  );
  const comparison = await desk.import(revised, ({ changed, missing }) => ({
    changed: changed.slice(0, 1),
    missing: missing.slice(0, 1),
  }));
  assert.deepEqual(counts(comparison), [3, 2, 2]);
  const cards = (await desk.outline()).steps.flatMap((step) => step.cards);
  assert.deepEqual(
    cards.map(({ text, isCut }) => (isCut ? 'cut' : text)),
    ['Preset', 'Dawn', 'High noon', 'Cloud', 'Dusk', 'cut', 'Stars', 'Bows', 'Owl']
  );

  await desk.import(revised, ({ missing }) => ({ missing, deletesMissing: true }));
  await desk.import(sheet('2.7,Only this one'));
  assert.deepEqual(await desk.plot(), [
    'LX 0.5',
    'LX 1',
    'LX 2',
    'LX 2.5',
    'LX 2.7',
    'LX 3',
    'LX 4',
    'LX 6',
    'SQ 1',
  ]);
});

test('words that an import replaces can be restored', async () => {
  const { at, admin } = company;
  const desk = await newDesk();
  const firstCard = async () => (await desk.outline()).steps[0].cards[0];
  await desk.import(sheet('1,House to half'));
  await desk.import(sheet('1,Preset'));
  const entries = await admin.get(`${at}/history?rowId=${(await firstCard()).id}`);
  assert.deepEqual(
    entries.map(({ values }) => values),
    [{ text: 'House to half' }]
  );
  await admin.post(`${at}/history/${entries[0].id}/restore`);
  assert.equal((await firstCard()).text, 'House to half');
});

test('repeated and missing numbers are matched by occurrence and text', async () => {
  const desk = await newDesk();
  await desk.import(
    sheet('1,Dawn', ',Blackout', '2,Rain', '2,Hail', ',Blackout', ',Nell exits', '3,Bows')
  );
  const comparison = await desk.import(
    sheet(',Blackout', '1,Dawn', ',Blackout', '2,Hail', ',Blackout', ',Nell runs off', '3,Bows')
  );
  assert.deepEqual(
    comparison.added.map(({ cue }) => cue.row),
    [2]
  );
  assert.deepEqual(
    comparison.changed.map(({ card }) => card.text),
    ['Nell exits']
  );
  assert.deepEqual(
    comparison.missing.map(({ card }) => card.text),
    ['Rain']
  );
});

test('new cues join the beat that they follow on from, or that the sheet names', async () => {
  const desk = await newDesk();
  const header = 'Cue,Description,Beat,Follow-on,Scene';
  await desk.import(`${header}\n7,Bump,Button,,1\n7.5,Restore,,x,1\n8,Dawn,Morning,,2`);
  await desk.import(
    `${header}\n7,Bump,Button,,1\n7.2,Hold,,x,1\n7.5,Restore,,x,1\n7.9,Shift,,,2\n8,Dawn,Morning,,2`
  );
  await desk.import('SQ,Description,Beat\n1,Cockerel,Morning');
  assert.deepEqual(await desk.plot(), ['LX 7 + LX 7.2 + LX 7.5', 'LX 7.9', 'LX 8 + SQ 1']);
  const scenes = (await desk.outline()).steps.map(({ section }) => section.scene);
  assert.deepEqual(scenes, ['Scene 1', 'Scene 2', 'Scene 2']);
});

test('the same file twice changes nothing, whatever was there before', async () => {
  const row = fc.tuple(
    fc.constantFrom('', '1', '2', '2.5', 'SQ 1'),
    fc.constantFrom('Dawn', 'Dusk', 'Out')
  );
  const file = fc.array(row, { minLength: 2 }).map((rows) => sheet(...rows));
  const property = fc.asyncProperty(file, file, async (first, second) => {
    const desk = await newDesk();
    await desk.import(first);
    await desk.import(second);
    assert.deepEqual(counts((await desk.plan(second)).comparison).slice(0, 2), [0, 0]);
  });
  await fc.assert(property, { seed: 4, numRuns: 4 });
});

test('an import is all or nothing, applies once, and reaches other devices in order', async () => {
  const { admin, lighting, productionId } = company;
  const other = await createRunsheet(company, [{ title: 'Elsewhere', cards: [{ type: 'light' }] }]);
  const desk = await newDesk(['Preset']);
  const send = async (body, headers) =>
    (await admin.call('POST', `${desk.path}/import`, body, headers)).status;
  const beats = [{ title: 'Storm', cards: [{ type: 'sound', cueNumber: '1' }] }];

  assert.equal(
    await send({ beats: [...beats, { title: 'Odd', cards: [{ type: 'smoke' }] }] }),
    400
  );
  assert.equal(
    await send({ beats: [...beats, { title: 'Full', cards: Array(51).fill({ type: 'light' }) }] }),
    422
  );
  assert.equal(await send({ beats: Array(5000).fill({ title: 'Many' }) }), 422);
  assert.equal(await send({ beats: [{ cards: Array(25_000).fill(null) }] }), 422);
  assert.equal(await send({ beats, removedCardIds: [other.cards[0].id] }), 404);
  assert.equal(await send({ beats: [{ title: 'Lost', afterId: other.beats[0].id }] }), 404);
  assert.deepEqual(await desk.plot(), ['Preset']);

  const stale = await desk.plan(sheet('1,Dawn'));
  const watcher = await lighting.connect();
  await watcher.ask({ type: 'watch', productionId });
  const once = { 'Idempotency-Key': randomUUID() };
  const onTop = { beats: [{ ...beats[0], afterId: null }] };
  assert.deepEqual(
    [await send(onTop, once), await send(onTop, once), await send(stale.body)],
    [200, 204, 409]
  );
  assert.deepEqual(await desk.plot(), ['SQ 1', 'Preset']);
  const { rows } = await watcher.next('changes', (frame) => frame.rows.beats);
  assert.deepEqual(
    rows.beats.map(({ title, order }) => [title, order]),
    [['Storm', 0]]
  );
  watcher.close();
});

test('only editors import, and not into an archived production', async () => {
  const own = await createCompany(server, ['lighting']);
  const { path } = cueDesk(own, (await createRunsheet(own, [])).runsheetId);
  const statusFor = async (person) =>
    (await person.call('POST', `${path}/import`, { beats: [] })).status;
  assert.equal(
    (await own.lighting.call('POST', `${own.at}/cue-sheets/read`, uploadForm({}))).status,
    403
  );
  assert.deepEqual([await statusFor(own.lighting), await statusFor(company.admin)], [403, 404]);
  await own.admin.patch(own.at, { archived: true });
  assert.equal(await statusFor(own.admin), 409);
});
