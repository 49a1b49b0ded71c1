import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { createCompany, createRunsheet } from '../support/company.js';
import { madeOffline, pushedAbout } from '../support/paperwork.js';
import { startTestServer } from '../support/testServer.js';

let server;
let company;
before(async () => {
  server = await startTestServer();
  company = await createCompany(server);
});
after(() => server.close());

async function write(values, { at, stageManager } = company) {
  const note = await stageManager.post(`${at}/notes`, { text: 'SQ 4 is late', ...values });
  return { ...note, path: `${at}/notes/${note.id}` };
}
const toSound = (values, own) => write({ toDepartments: ['sound'], ...values }, own);
const noteMails = (person) =>
  server.mail.to(person.email).filter(({ subject }) => /notes? for you/.test(subject));

test('only the author and recipients see a note, by any route', async () => {
  const { at, productionId, admin, stageManager, sound, soundAssistant, cast } = company;
  const watcher = await admin.connect();
  await watcher.ask({ type: 'watch', productionId });
  const note = await toSound({ toUserIds: [cast.userId] });

  for (const person of [stageManager, sound, cast])
    assert.equal((await person.get(note.path)).status, 'open');
  assert.deepEqual(
    (await pushedAbout(server, note)).sort(),
    [sound, soundAssistant, cast].map(({ userId }) => userId).sort()
  );
  assert.equal((await admin.call('GET', note.path)).status, 404);
  assert.equal((await admin.call('PATCH', note.path, { status: 'done' })).status, 404);
  const seen = [await admin.get(`${at}/notes`), await admin.get(`${at}/changes`)];
  const { headers } = await stageManager.call('DELETE', note.path);
  await watcher.next('changes', ({ cursor }) => cursor === headers.get('change-cursor'));
  seen.push(await admin.get(`${at}/history`), watcher.frames);
  assert.ok(!JSON.stringify(seen).includes(note.id));
  watcher.close();
});

test('a PATCH of status takes a note from open to acknowledged to done', async () => {
  const { stageManager, sound, soundAssistant } = company;
  const note = await toSound();
  for (const status of ['acknowledged', 'done']) {
    assert.equal((await sound.patch(note.path, { status })).status, status);
    assert.equal((await stageManager.get(note.path)).status, status);
  }
  const colleagues = await soundAssistant.get(note.path);
  assert.equal(colleagues.status, 'open');
  assert.equal(colleagues.responses[sound.userId].status, 'done');
});

test('two people acknowledging offline both count, with no conflict', async () => {
  const { at, stageManager, sound, soundAssistant } = company;
  const note = await toSound();
  await sound.patch(note.path, { status: 'acknowledged' }, madeOffline(server, note, 1));
  await soundAssistant.patch(note.path, { status: 'acknowledged' }, madeOffline(server, note, 5));

  const { responses } = await stageManager.get(note.path);
  for (const person of [sound, soundAssistant]) {
    assert.equal(responses[person.userId].status, 'acknowledged');
    assert.deepEqual(await person.get(`${at}/conflicts`), []);
  }
});

test('new wording asks again, and an answer to the old wording does not count', async () => {
  const { stageManager, cast } = company;
  const note = await write({ toUserIds: [cast.userId] });
  await cast.patch(note.path, { status: 'acknowledged' });
  const edited = await stageManager.patch(note.path, { text: 'SQ 4 is early' });
  assert.equal(edited.status, 'open');
  assert.equal(
    (await cast.patch(note.path, { status: 'done' }, madeOffline(server, note))).status,
    'open'
  );
  assert.equal(
    (await cast.patch(note.path, { status: 'done' }, madeOffline(server, edited))).status,
    'done'
  );
  assert.deepEqual(await pushedAbout(server, note), [cast.userId, cast.userId]);
});

test('the author closes and reopens a note for everyone', async () => {
  const { stageManager, sound } = company;
  const note = await toSound();
  await sound.patch(note.path, { status: 'acknowledged' });
  for (const status of ['done', 'open']) {
    await stageManager.patch(note.path, { status });
    assert.equal((await sound.get(note.path)).status, status);
  }
});

test('readdressing tells only the newcomer, and takes it from the one left out', async () => {
  const { at, stageManager, cast, lighting, musician } = company;
  const note = await write({ toUserIds: [cast.userId, lighting.userId] });
  await server.jobsDone();
  const { cursor } = await cast.get(`${at}/changes`);
  await stageManager.patch(note.path, { toUserIds: [lighting.userId, musician.userId] });
  assert.deepEqual((await pushedAbout(server, note)).slice(2), [musician.userId]);
  assert.deepEqual((await cast.get(`${at}/changes?since=${cursor}`)).gone.notes, [note.id]);
});

test('a note handed on is no longer done by the person who was taken off it', async () => {
  const { stageManager, sound, cast } = company;
  const note = await toSound({ toUserIds: [cast.userId] });
  await sound.patch(note.path, { status: 'done' });
  await cast.patch(note.path, { status: 'acknowledged' });
  const { status, responses } = await stageManager.patch(note.path, {
    toDepartments: ['lighting'],
  });
  assert.deepEqual([status, Object.keys(responses)], ['acknowledged', [cast.userId]]);
});

test('recipients only answer, and a note needs words and someone real to go to', async () => {
  const { at, sound, cast } = company;
  const note = await toSound({ status: 'done', authorId: cast.userId });
  assert.deepEqual([note.status, note.authorId], ['open', company.stageManager.userId]);
  assert.equal((await sound.call('PATCH', note.path, { text: 'Mine' })).status, 403);
  assert.equal((await sound.call('DELETE', note.path)).status, 403);

  const refused = [
    ['text', { text: ' ', toDepartments: ['sound'] }],
    ['text', { text: 'x'.repeat(4001), toDepartments: ['sound'] }],
    ['toUserIds', { text: 'Hello' }],
    ['toUserIds', { text: 'Hello', toUserIds: [randomUUID()] }],
    ['toDepartments', { text: 'Hello', toDepartments: ['catering'] }],
  ];
  for (const [field, values] of refused) {
    const { status, body } = await cast.call('POST', `${at}/notes`, values);
    assert.deepEqual([status, Object.keys(body.fields)], [400, [field]]);
  }
});

test('notes left unread for a quarter of an hour go in one mail, as text', async () => {
  const own = await createCompany(server, ['stageManager', 'sound', 'soundAssistant', 'cast']);
  const { at, admin, stageManager, sound, soundAssistant, cast } = own;
  const { cards } = await createRunsheet(own, [
    { title: 'Cast off', cards: [{ type: 'sound', cueNumber: '5' }] },
  ]);
  const send = (values) => toSound(values, own);
  const first = await send({ text: '<b>Horn</b>\nBcc: x@wingcall.test', cardId: cards[0].id });
  const second = await send({ text: 'Gulls too loud', toUserIds: [cast.userId] });
  const withdrawn = await send({ text: 'Withdrawn' });
  await stageManager.delete(withdrawn.path);
  await stageManager.patch(second.path, { toUserIds: [] });
  await admin.patch(`${at}/cards/${cards[0].id}`, { cueNumber: '50' });
  await soundAssistant.patch(first.path, { isRead: true });
  await soundAssistant.patch(second.path, { status: 'acknowledged' });

  await server.jobsDone();
  assert.equal(noteMails(sound).length, 0);
  const [{ minutes }] = await server.context.database.sql(
    `SELECT DISTINCT round(extract(epoch FROM run_at - created_at) / 60)::int AS minutes
     FROM graphile_worker.jobs WHERE task_identifier = 'remind-of-notes'`
  );
  assert.equal(minutes, 15);
  await server.hurryJobs();

  const [mail, ...others] = noteMails(sound);
  assert.deepEqual(others, []);
  assert.equal(mail.subject, 'The Test Piece: 2 notes for you');
  assert.deepEqual(mail.recipients, [sound.email]);
  assert.match(mail.text, /From Sam Stage · SQ 50\n<b>Horn<\/b>\nBcc:[^]*Gulls too loud/);
  assert.match(mail.html, /&lt;b&gt;Horn&lt;\/b&gt;<br \/>Bcc:/);
  for (const person of [admin, stageManager, soundAssistant, cast])
    assert.deepEqual(noteMails(person), []);
});

test('erasing a person removes their notes to themselves, and leaves the company’s', async () => {
  const { at, productionId, musician, cast } = company;
  const post = (text, { userId }) => musician.post(`${at}/notes`, { text, toUserIds: [userId] });
  await post('Buy reeds', musician);
  await musician.delete(`${at}/notes/${(await post('Ring home', musician)).id}`);
  const shared = await post('Breathe at bar 12', cast);

  const { sync } = server.context;
  await sync.write({ productionId }, async (change) => {
    for (const erase of sync.hooksOf('members', 'erasing')) await erase(change, musician.userId);
  });
  const left = await server.context.database.sql(
    `SELECT id FROM notes WHERE "authorId" = $1
     UNION SELECT "rowId" FROM history_entries WHERE kind = 'notes' AND "authorId" = $1`,
    [musician.userId]
  );
  assert.deepEqual(left, [{ id: shared.id }]);
});
