import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import { DAY_MS, HOUR_MS } from '../../rules/time.js';
import { createChatCompany, drawPhoto } from '../support/chat.js';
import { startTestServer } from '../support/testServer.js';
import { upload } from '../support/uploads.js';

describe('moderation', () => {
  let server, company;
  let at, admin, stageManager, sound, cast, say, read, ask, report, decide;

  before(async () => (server = await startTestServer()));
  after(() => server.close());
  beforeEach(async () => {
    company = await createChatCompany(server, ['stageManager', 'sound', 'cast']);
    ({ at, admin, stageManager, sound, cast, say, read, ask, report, decide } = company);
  });

  const stateOf = async ({ id }) => (await read(cast)).find((message) => message.id === id).state;
  const reportsFor = (person) => person.get(`${at}/content-reports`);
  const logged = async () => (await admin.get(`${at}/moderation-log`)).map(({ action }) => action);

  async function noticesTo({ userId }) {
    await server.jobsDone();
    const own = server.pushes.filter(
      (push) => push.userId === userId && push.kind === 'moderation'
    );
    return own.map(({ title }) => title).sort();
  }

  async function reportThrice(message) {
    await report(admin, message);
    await report(stageManager, message);
    return report(cast, message);
  }

  it('upholds every open report of a message, removes it, and tells the reporters', async () => {
    const message = await say(sound, 'Unkind');
    const last = await reportThrice(message);
    assert.equal((await decide(stageManager, last, 'upheld')).status, 403);
    assert.equal((await decide(admin, last, 'upheld')).body.status, 'upheld');

    assert.equal(await stateOf(message), 'removed');
    assert.ok((await reportsFor(admin)).every(({ status }) => status === 'upheld'));
    assert.equal((await decide(admin, last, 'dismissed')).body.code, 'already_decided');
    assert.deepEqual(await logged(), ['upheld']);
    assert.deepEqual(await noticesTo(cast), ['Your report was upheld']);
    assert.deepEqual(await noticesTo(sound), []);
    assert.equal((await cast.post(`${at}/content-reports/${last.id}/seen`)).outcomeSeen, true);
  });

  it('restores a dismissed message, and the same people cannot hide it again', async () => {
    const message = await say(sound, 'Blunt');
    const last = await reportThrice(message);
    assert.equal(await stateOf(message), 'hidden');
    await decide(admin, last, 'dismissed');
    assert.equal((await read(cast))[0].text, 'Blunt');

    assert.equal((await reportThrice(message)).status, 'dismissed');
    await ask(sound, { type: 'edit-message', messageId: message.id, text: 'Worse' });
    assert.equal((await reportThrice(message)).status, 'open');
    assert.equal(await stateOf(message), 'visible');
  });

  it('tells only admins who reported', async () => {
    const clients = [await company.watch(sound), await company.watch(stageManager)];
    const { id } = await report(cast, await say(sound, 'Unkind'), { comment: 'Aimed at me' });
    const [{ reporterId, comment }] = await reportsFor(admin);
    assert.deepEqual([reporterId, comment], [cast.userId, 'Aimed at me']);
    assert.deepEqual(await noticesTo(admin), ['A message was reported']);
    for (const person of [sound, stageManager]) {
      assert.deepEqual(await reportsFor(person), []);
      assert.equal((await person.call('GET', `${at}/content-reports/${id}`)).status, 404);
    }
    await company.flush(...clients);
    for (const { frames } of clients) assert.ok(!JSON.stringify(frames).includes(id));
  });

  it('keeps the evidence through an edit, a delete and an attempt on the file', async () => {
    const { id: messageId, fileId } = await company.sayWithPhoto(sound, 'Unkind');
    const made = await report(cast, { id: messageId });
    await ask(sound, { type: 'edit-message', messageId, text: 'Kind' });
    await ask(sound, { type: 'delete-message', messageId });
    assert.equal((await sound.call('DELETE', `${at}/files/${fileId}`)).body.code, 'photo_in_chat');
    await server.jobsDone();

    assert.equal((await reportsFor(admin))[0].text, 'Unkind');
    assert.equal((await admin.call('GET', `/files/${fileId}/content`)).status, 200);
    await decide(admin, made, 'dismissed');
    assert.equal(await stateOf({ id: messageId }), 'deleted');
  });

  it('shows context from a room, and none from a direct conversation', async () => {
    async function contextIn(roomId) {
      await say(cast, 'Before', { roomId });
      const { id } = await report(cast, await say(sound, 'Unkind', { roomId }));
      await say(cast, 'After', { roomId });
      const path = `${at}/content-reports/${id}/context`;
      assert.equal((await cast.call('GET', path)).status, 403);
      const context = await admin.get(path);
      return [...context.before, ...context.after].map(({ text }) => text);
    }
    assert.deepEqual(await contextIn(company.roomIds.company), ['Before', 'After']);
    assert.deepEqual(await contextIn(await company.directRoomId(sound, cast)), []);
  });

  it("leaves an admin's own message to another admin, if there is one", async () => {
    const alone = await report(cast, await say(admin, 'First'));
    assert.equal((await decide(admin, alone, 'dismissed')).status, 200);

    await admin.patch(`${at}/members/${stageManager.userId}`, { role: 'admin' });
    const message = await say(admin, 'Second');
    const made = await report(cast, message);
    assert.equal((await decide(admin, made, 'dismissed')).body.code, 'own_case');
    assert.equal((await admin.call('POST', `${at}/messages/${message.id}/remove`)).status, 403);
    assert.ok(!JSON.stringify(await reportsFor(admin)).includes(cast.userId));
    assert.equal((await decide(stageManager, made, 'upheld')).body.reporterId, cast.userId);
  });

  it('lets only an admin remove a message directly, which settles its reports', async () => {
    const message = await say(sound, 'Unkind');
    await report(cast, message);
    const path = `${at}/messages/${message.id}/remove`;
    assert.equal((await stageManager.call('POST', path)).status, 403);
    await admin.post(path);
    await admin.post(path);
    assert.equal((await reportsFor(cast))[0].status, 'upheld');
    assert.deepEqual(await logged(), ['removed']);
    assert.deepEqual(await stageManager.get(`${at}/moderation-log`), []);
  });

  it('silences a member until the time is up or it is lifted, and they can still report', async () => {
    const [own, other] = [await say(sound, 'Mine'), await say(cast, 'Theirs')];
    const silence = () => admin.post(`${at}/silences`, { userId: sound.userId, minutes: 60 });
    await silence();
    const fields = { roomId: own.roomId, messageId: own.id, text: 'More', reaction: 'like' };
    for (const type of ['message', 'edit-message', 'react'])
      assert.equal((await ask(sound, { type, ...fields })).code, 'silenced');
    await report(sound, other);
    assert.equal((await sound.get(`${at}/silences`)).length, 1);
    assert.deepEqual(await stageManager.get(`${at}/silences`), []);

    server.clock.advance(HOUR_MS);
    await say(sound, 'Sorry');
    await admin.delete(`${at}/silences/${(await silence()).id}`);
    await say(sound, 'Sorry again');
    assert.deepEqual(await logged(), ['silenced', 'silenced', 'lifted']);
  });

  it('frees photos that were never sent, after a month', async () => {
    await upload(cast, company, { bytes: await drawPhoto(), purpose: 'chat' });
    const { fileId } = await company.sayWithPhoto(cast, '');
    server.clock.advance(31 * DAY_MS);
    await server.context.jobs.runNow('discard-unsent-photos');
    const kept = (await cast.get(`${at}/files`)).map(({ id }) => id);
    assert.deepEqual(kept, [fileId]);
  });
});
