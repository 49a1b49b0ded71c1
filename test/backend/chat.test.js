import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { CHAT_LIMITS } from '../../rules/chat/limits.js';
import { createChatCompany } from '../support/chat.js';
import { personOn } from '../support/company.js';
import { fillRoom } from '../support/fillRoom.js';
import { startServerOn, startTestServer } from '../support/testServer.js';
import { upload } from '../support/uploads.js';

const textsOf = (messages) => messages.map(({ text }) => text);

describe('chat', () => {
  let server;
  before(async () => (server = await startTestServer()));
  after(() => server.close());

  const open = (...parts) => createChatCompany(server, parts);

  it('gives each person the company room and their departments, as they change', async () => {
    const { at, admin, stageManager, sound } = await open('stageManager', 'sound');
    const roomsOf = async (person) =>
      (await person.get(`${at}/rooms`)).map(({ name }) => name).sort();
    assert.deepEqual(await roomsOf(sound), ['Company', 'Sound']);
    assert.equal((await roomsOf(stageManager)).length, 8);
    await admin.patch(`${at}/members/${sound.userId}`, { departments: ['video'] });
    assert.deepEqual(await roomsOf(sound), ['Company', 'Video']);
  });

  it('follows added, renamed and removed departments, and loses no message', async () => {
    const { at, admin, roomIds, say, read, messagesPath } = await open();
    await say(admin, 'Hems by Friday', { roomId: roomIds.wardrobe });
    const departments = [
      { key: 'cast', name: 'Ensemble' },
      { key: 'flys', name: 'Flys' },
    ];
    await admin.patch(at, { departments });
    const rooms = await admin.get(`${at}/rooms`);
    assert.deepEqual(rooms.map(({ name, closed }) => (closed ? `${name}, closed` : name)).sort(), [
      'Company',
      'Ensemble',
      'Flys',
      'Wardrobe, closed',
    ]);
    assert.deepEqual(textsOf(await read(admin, roomIds.wardrobe)), ['Hems by Friday']);
    const late = await admin.call('POST', messagesPath(roomIds.wardrobe), { text: 'Anyone?' });
    assert.equal(late.body.code, 'room_closed');

    await admin.patch(at, { departments: departments.slice(1) });
    assert.equal((await admin.get(`${at}/rooms/${roomIds.cast}`)).closed, true);
  });

  it('gives two people one direct conversation, which closes when one leaves', async () => {
    const { at, admin, sound, cast, directRoomId, ask } = await open('sound', 'cast');
    const [roomId, same] = await Promise.all([
      directRoomId(sound, cast),
      directRoomId(cast, sound),
    ]);
    assert.equal(roomId, same);
    assert.equal((await cast.call('POST', `${at}/rooms`, { userId: cast.userId })).status, 400);
    assert.equal((await cast.call('POST', `${at}/rooms`, { userId: randomUUID() })).status, 404);
    await admin.delete(`${at}/members/${sound.userId}`);
    assert.equal(
      (await ask(cast, { type: 'message', roomId, text: 'Hello?' })).code,
      'room_closed'
    );
  });

  it('delivers a rush from two processes once each, in the stored order', async (context) => {
    const { admin, sound, cast, roomIds, watch, read, flush } = await open('sound', 'cast');
    const second = await startServerOn(server.site);
    context.after(() => server.jobsDone().then(second.close));
    const clients = await Promise.all([sound, personOn(second, cast)].map(watch));
    await flush(...clients);

    const frames = Array.from({ length: 16 }, (_, index) => ({
      ...{ type: 'message', id: randomUUID(), roomId: roomIds.company, text: `Line ${index}` },
    }));
    const twice = [...frames, ...frames].map((frame, index) => clients[index % 2].ask(frame));
    for (const { type } of await Promise.all(twice)) assert.equal(type, 'ack');
    await flush(...clients);

    const stored = textsOf(await read(admin));
    assert.equal(stored.length, 18);
    for (const client of clients)
      assert.deepEqual(textsOf(client.frames.filter(({ type }) => type === 'message')), stored);
  });

  it('pages backwards and forwards by id or position, with no gap or repeat', async () => {
    const company = await open();
    const { admin, messagesPath, read } = company;
    await fillRoom(server.context, company, 120);
    const latest = await read(admin);
    const middle = await admin.get(`${messagesPath()}?before=${latest[0].id}`);
    const oldest = await admin.get(`${messagesPath()}?before=${middle[0].position}`);
    assert.deepEqual(
      [...oldest, ...middle, ...latest].map(({ position }) => position),
      Array.from({ length: 120 }, (_, index) => index + 1)
    );
    assert.deepEqual(await admin.get(`${messagesPath()}?after=${oldest.at(-1).id}`), middle);
    for (const place of ['-1', 'soon', '99999999999'])
      assert.equal((await admin.call('GET', `${messagesPath()}?before=${place}`)).status, 400);
  });

  it('catches a returning device up on edits, reactions, deletions and quotes', async () => {
    const { at, admin, cast, say, ask } = await open('cast');
    const [first, second] = [await say(admin, 'Call is 6'), await say(admin, 'Wrong room')];
    await say(cast, 'Thanks', { replyToId: first.id });
    await say(cast, 'Unchanged');
    const { cursor, reset } = await cast.get(`${at}/chat`);
    assert.equal(reset, true);

    await ask(admin, { type: 'edit-message', messageId: first.id, text: 'Call is 7' });
    await ask(admin, { type: 'delete-message', messageId: second.id });
    await ask(cast, { type: 'react', messageId: first.id, reaction: 'like' });
    await ask(cast, { type: 'react', messageId: first.id, reaction: 'like' });
    const since = await cast.get(`${at}/chat?since=${cursor}`);
    const [edited, deleted, reply] = since.messages.sort((a, b) => a.position - b.position);
    assert.deepEqual([since.reset, since.messages.length], [false, 3]);
    assert.deepEqual(edited.reactions, [{ userId: cast.userId, reaction: 'like' }]);
    assert.ok(edited.editedAt);
    assert.deepEqual([deleted.state, deleted.text], ['deleted', '']);
    assert.equal(reply.quote.text, 'Call is 7');
    assert.deepEqual((await cast.get(`${at}/chat?since=${since.cursor}`)).messages, []);
  });

  it('starts a device afresh after a long absence', async () => {
    const company = await open();
    const { cursor } = await company.admin.get(`${company.at}/chat`);
    await fillRoom(server.context, company, CHAT_LIMITS.catchUpChanges + 1);
    const { reset, messages } = await company.admin.get(`${company.at}/chat?since=${cursor}`);
    assert.deepEqual([reset, messages.length], [true, CHAT_LIMITS.keptPerRoom]);
  });

  it("lets nobody edit or delete another's message", async () => {
    const { admin, cast, say, ask } = await open('cast');
    const messageId = (await say(cast, 'Mine')).id;
    for (const type of ['edit-message', 'delete-message'])
      assert.equal((await ask(admin, { type, messageId, text: 'Ours' })).code, 'forbidden');
  });

  it("shares a person's place between their devices, and never moves it back", async () => {
    const { at, admin, cast, roomIds, say, ask } = await open('cast');
    const roomId = roomIds.company;
    const { position } = await say(admin, 'Notes at five');
    const tablet = await cast.connect();
    await ask(cast, { type: 'read', roomId, readPosition: position + 1000 });
    assert.equal((await tablet.next('room-mark')).readPosition, position);
    await ask(cast, { type: 'mute', roomId, isMuted: true });
    await ask(cast, { type: 'read', roomId, readPosition: 0 });
    assert.deepEqual((await cast.get(`${at}/chat`)).marks, [
      { roomId, readPosition: position, isMuted: true },
    ]);
  });

  it('pushes to the room, names a mention, and spares the sender and the muted', async () => {
    const company = await open('sound', 'cast', 'musician');
    const { admin, sound, cast, musician, roomIds, say, ask, link } = company;
    await ask(musician, { type: 'mute', roomId: roomIds.company, isMuted: true });
    const { id, mentionIds } = await say(admin, '@Cat and @Mo Music, to the stage');
    assert.deepEqual(mentionIds, [cast.userId, musician.userId]);
    await server.jobsDone();
    const pushes = server.pushes.filter((push) => push.id === id);
    assert.deepEqual(Object.fromEntries(pushes.map(({ userId, title }) => [userId, title])), {
      [cast.userId]: 'Ada Admin mentioned you in Company',
      [sound.userId]: 'Ada Admin in Company',
    });
    assert.equal(pushes[0].link, `${link}/chat/${roomIds.company}`);
  });

  it('searches every word, whatever its case or accents, and takes wildcards literally', async () => {
    const { admin, say, search } = await open();
    for (const text of ['Meet at the Café Rouge', 'Haze at 50%', 'Haze at 505', '舞台袖で待機'])
      await say(admin, text);
    assert.deepEqual(textsOf(await search(admin, 'rouge CAFE')), ['Meet at the Café Rouge']);
    assert.deepEqual(textsOf(await search(admin, 'haze')), ['Haze at 505', 'Haze at 50%']);
    assert.deepEqual(textsOf(await search(admin, '50%')), ['Haze at 50%']);
    assert.deepEqual(textsOf(await search(admin, '袖')), ['舞台袖で待機']);
    assert.deepEqual(await search(admin, '\\ _'), []);
  });

  it('refuses overlong, empty and malformed messages, and says why', async () => {
    const company = await open();
    const { admin, roomIds, ask, read } = company;
    const send = (fields) => ask(admin, { type: 'message', roomId: roomIds.company, ...fields });
    assert.match((await send({ text: 'x'.repeat(4001) })).message, /at most 4,000 characters/);
    const notAPhoto = await upload(admin, company, { purpose: 'chat' });
    const malformed = [
      { text: ' \n' },
      { text: 7 },
      { text: 'Hi', id: 'one' },
      { text: 'Hi', replyToId: randomUUID() },
      { fileId: randomUUID() },
      { fileId: notAPhoto.id },
    ];
    for (const fields of malformed) assert.equal((await send(fields)).code, 'invalid');
    assert.equal((await send({ text: 'Hi', roomId: randomUUID() })).code, 'not_found');
    await send({ text: 'a\0b\ud800 $1' });
    assert.deepEqual(textsOf(await read(admin)), ['ab\ufffd $1']);
  });

  it('refuses a flood with the limit and the wait, and lets others speak', async () => {
    const { admin, cast, messagesPath, say } = await open('cast');
    const flood = Array.from({ length: CHAT_LIMITS.flood.points + 5 }, () =>
      cast.call('POST', messagesPath(), { text: 'Again' })
    );
    const { body } = (await Promise.all(flood)).find(({ status }) => status === 429);
    assert.match(body.message, /60 messages or changes in 30 seconds/);
    assert.ok(body.retryAfterSec >= 0);
    await say(admin, 'Thank you, Cat');
  });

  it('is read-only once archived', async () => {
    const { at, admin, roomIds, say, ask, read } = await open();
    const messageId = (await say(admin, 'Last night')).id;
    await admin.patch(at, { archived: true });
    const fields = { roomId: roomIds.company, text: 'More', reaction: 'like', reason: 'spam' };
    for (const type of ['message', 'edit-message', 'delete-message', 'react', 'report'])
      assert.equal((await ask(admin, { type, messageId, ...fields })).code, 'archived');
    assert.deepEqual(textsOf(await read(admin)), ['Last night']);
  });
});
