import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { pick } from '@wingcall/rules/collections.js';
import { formatInZone } from '@wingcall/rules/zones.js';
import fc from 'fast-check';
import Papa from 'papaparse';
import { extractText, getDocumentProxy } from 'unpdf';
import { createCompany, createRunsheet, signIn } from '../support/company.js';
import { cueDesk } from '../support/cueSheets.js';
import { startTestServer } from '../support/testServer.js';

let server;
let company;
before(async () => {
  server = await startTestServer();
  company = await createCompany(server, ['cast']);
});
after(() => server.close());

const light = (cueNumber, text = '', fields) => ({ type: 'light', cueNumber, text, ...fields });

async function deskWith(beats) {
  const desk = cueDesk(company, (await createRunsheet(company, [], 'Full/show “Ω”')).runsheetId);
  await company.admin.post(`${desk.path}/import`, { beats });
  return desk;
}

async function printed(path) {
  const pdf = await getDocumentProxy(new Uint8Array(await company.cast.get(path)));
  return { pages: (await extractText(pdf)).text, width: (await pdf.getPage(1)).view[2] };
}

/** A cue with a place in the Book and a note about it. */
async function tieUp(card) {
  const { admin, at } = company;
  const page = await admin.post(`${at}/pages`, { scene: 'One', text: 'Put out the light.' });
  const tie = { beatId: card.beatId, cardId: card.id };
  const place = { pageId: page.id, startOffset: 8, endOffset: 17, quote: 'the light' };
  const anchor = await admin.post(`${at}/anchors`, {
    ...tie,
    ...place,
    kind: 'cue',
    visibility: 'company',
  });
  const note = await admin.post(`${at}/notes`, {
    ...tie,
    text: 'Late',
    toDepartments: ['lighting'],
  });
  const tieOf = async (path) => pick(await admin.get(`${at}/${path}`), ['beatId', 'cardId']);
  return {
    anchor,
    ties: () => Promise.all([`anchors/${anchor.id}`, `notes/${note.id}`].map(tieOf)),
  };
}

test('an exported CSV imports back unchanged, and no cell runs as a formula', async () => {
  const numbers = ['20', '10.1', '10.10', '007', '12A', 'AA', 'SQ 4', '-1', '', 'Interval'];
  const texts = [
    '=1+1',
    '+x',
    '-6 dB',
    '@a',
    "'=b",
    ' =c',
    '\td',
    '"',
    '-',
    'Act 2',
    'a;b,"c"\nd',
    "'tis",
  ];
  const random = fc.sample(fc.string({ unit: 'grapheme' }), { seed: 4, numRuns: 40 });
  const original = await deskWith([
    ...numbers.map((number) => ({ title: 'Same', cards: [light(number)] })),
    {
      title: '=Interval',
      act: '2',
      scene: '1',
      durationSec: 1200,
      isInterval: true,
      trigger: 'Auto',
    },
    { title: 'Texts', durationSec: 0, cards: texts.map((text) => light('1', text)) },
    { title: 'Random', cards: random.map((text) => ({ type: 'blocking', text })) },
    {
      title: 'States',
      cards: [
        light('2', '', { isFollowOn: true }),
        { type: 'preset', department: 'wardrobe', isCut: true },
      ],
    },
  ]);
  const file = await company.cast.get(`${original.path}/cue-sheet.csv`);
  assert.deepEqual(
    Papa.parse(String(file))
      .data.flat()
      .filter((cell) => /^\s*[=+\-@]|^\t/.test(cell)),
    []
  );

  const copy = await deskWith([]);
  await copy.import(file);
  const contentOf = async (desk) =>
    (await desk.outline()).steps.map(({ beat, cards }) => [
      pick(beat, ['title', 'act', 'scene', 'trigger', 'durationSec', 'isInterval']),
      cards.map((card) =>
        pick(card, ['type', 'department', 'cueNumber', 'text', 'isFollowOn', 'isCut'])
      ),
    ]);
  assert.deepEqual(await contentOf(copy), await contentOf(original));
  const { added, changed, missing } = (await original.plan(file)).comparison;
  assert.deepEqual([added, changed, missing], [[], [], []]);
});

test('sound, then light, then a preset keep that order on paper, and filters apply', async () => {
  const cards = [{ type: 'sound', cueNumber: '9' }, light('8'), { type: 'preset', cueNumber: '7' }];
  const { path, plot } = await deskWith([{ title: 'Storm', cards }]);
  assert.deepEqual(await plot(), ['SQ 9 + LX 8 + PRE 7']);
  for (const file of ['cue-sheet.pdf', 'runsheet.pdf'])
    assert.match((await printed(`${path}/${file}`)).pages[0], /SQ 9.*LX 8.*PRE 7/s);

  const numbersIn = async (query) =>
    String(await company.cast.get(`${path}/cue-sheet.csv?${query}`)).match(/^\d/gm);
  assert.deepEqual(await numbersIn(''), ['9', '8', '7']);
  assert.deepEqual(await numbersIn('department=lighting&type='), ['8']);
  assert.deepEqual(await numbersIn('type=preset'), ['7']);
  assert.equal((await company.cast.call('GET', `${path}/cue-sheet.pdf?paper=A0`)).status, 400);
  assert.equal(
    (await (await signIn(server, 'Out Sider')).call('GET', `${path}/cue-sheet.csv`)).status,
    404
  );
});

test('a cue reaches a department that is given by its name', async () => {
  const { admin, at } = company;
  const { path } = await deskWith([
    { title: 'Dawn', cards: [light('1', '', { department: 'LIGHTING' })] },
  ]);
  const [beat] = await admin.get(`${at}/beats?runsheetId=${path.split('/').at(-1)}`);
  const add = (number, department) =>
    admin.post(`${at}/cards`, light(number, '', { beatId: beat.id, department }));
  await add('2', 'Lighting');
  await admin.patch(`${at}/cards/${(await add('3', 'sound')).id}`, { department: 'Wardrobe' });
  await add('4', 'Puppets');

  assert.deepEqual(
    (await admin.get(`${at}/cards?beatId=${beat.id}`)).map(({ department }) => department),
    ['lighting', 'lighting', 'wardrobe', 'Puppets']
  );
  const sheet = await admin.get(`${path}/cue-sheet.csv?department=Lighting`);
  assert.deepEqual(String(sheet).match(/^\d/gm), ['1', '2']);
});

test('whatever is addressed to a department refuses anything but its key', async () => {
  const { admin, at, cast } = company;
  const attempts = [
    ['POST', 'notes', 'toDepartments', { text: 'Refocus.' }],
    ['POST', 'reports', 'toDepartments', { template: 'rehearsal' }],
    ['POST', 'call-times', 'departments', { at: '2030-01-01T10:00:00Z', place: 'Stage' }],
    ['POST', 'members', 'departments', { email: 'new@example.com' }],
    ['PATCH', `members/${cast.userId}`, 'departments', {}],
  ];
  for (const [method, path, field, values] of attempts) {
    const { body } = await admin.call(method, `${at}/${path}`, {
      ...values,
      [field]: ['Lighting'],
    });
    assert.match(body.fields[field], /departments that this production has/, path);
  }
});

test('every printed page has the header, its number and the time, and no text is lost', async () => {
  const long = Array.from({ length: 500 }, (_, word) => `w${word}`);
  const { path } = await deskWith([
    { title: 'Scripts', act: 'Act 1', cards: [light('1', 'Café Ελένη Чайка', { isCut: true })] },
    { title: 'Long', cards: [light('2', long.join('\n'))] },
  ]);
  const times = [formatInZone(server.clock.now(), 'Europe/London', 'D MMM YYYY')];
  const { pages, width } = await printed(`${path}/cue-sheet.pdf?department=lighting&paper=Letter`);
  times.push(formatInZone(server.clock.now(), 'Europe/London', 'D MMM YYYY'));

  assert.equal(width, 612);
  assert.match(pages[0], /CUT.*Café Ελένη Чайка/s);
  assert.deepEqual(pages.join(' ').match(/w\d+/g), long);
  pages.forEach((page, index) => {
    assert.match(page, /Lighting cues.*What happens.*Act 1/s);
    assert.match(
      page,
      new RegExp(`Printed \\w+ (${times.join('|')}).*Page ${index + 1} of ${pages.length}`, 's')
    );
  });
});

test('changing LX 5 to LX 50 keeps its place in the Book and its notes', async () => {
  const { admin, at } = company;
  const {
    runsheetId,
    cards: [card],
  } = await createRunsheet(company, [{ title: 'Dark', cards: [light('5')] }]);
  const { ties } = await tieUp(card);
  await admin.patch(`${at}/cards/${card.id}`, { cueNumber: '50' });
  assert.deepEqual(await ties(), Array(2).fill({ beatId: card.beatId, cardId: card.id }));
  assert.match(
    (await printed(`${at}/runsheets/${runsheetId}/cue-sheet.pdf`)).pages[0],
    /LX 50 “Put out the light\.”/
  );
});

test('a merged beat brings its cues, Book line and notes, and leaves its scene standing', async () => {
  const { admin, cast, at } = company;
  const { runsheetId, beats, cards } = await createRunsheet(company, [
    { title: 'Flash', durationSec: 10, cards: [light('1')] },
    {
      title: 'Thunder',
      durationSec: 5,
      scene: 'Scene 2',
      trigger: 'Door',
      cards: [{ type: 'sound', cueNumber: '1' }],
    },
    'Rain',
  ]);
  const { anchor, ties } = await tieUp(cards[1]);
  const merge = (person, intoId) =>
    person.call('POST', `${at}/beats/${beats[1].id}/merge`, { intoId });
  const [foreign] = (await createRunsheet(company, ['Elsewhere'])).beats;
  assert.equal((await merge(cast, beats[0].id)).status, 403);
  for (const { id } of [beats[1], foreign]) assert.equal((await merge(admin, id)).status, 400);

  const { body } = await merge(admin, beats[0].id);
  assert.deepEqual([body.trigger, body.durationSec, body.bookAnchorId], ['Door', 15, anchor.id]);
  assert.deepEqual(await ties(), Array(2).fill({ beatId: beats[0].id, cardId: cards[1].id }));
  const desk = cueDesk(company, runsheetId);
  assert.deepEqual(await desk.plot(), ['LX 1 + SQ 1', 'Rain']);
  assert.equal((await desk.outline()).steps[1].section.scene, 'Scene 2');
});
