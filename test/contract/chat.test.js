import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, describe, it } from 'node:test';
import { chatEvents } from '../standIns/chatEvents.js';
import { createRealtimeStandIn } from '../standIns/realtime.js';
import { createChatCompany } from '../support/chat.js';
import { startTestServer } from '../support/testServer.js';

const SUBJECTS = {
  async 'the stand-in'() {
    function newCompany() {
      const { person, ...standIn } = createRealtimeStandIn(chatEvents);
      return {
        ...standIn,
        admin: person('admin'),
        sound: person('crew', ['sound']),
        cast: person('cast', ['cast']),
        musician: person('musician', ['band']),
      };
    }
    return { newCompany, close() {} };
  },

  async 'the real server'() {
    const server = await startTestServer();
    const newCompany = () => createChatCompany(server, ['sound', 'cast', 'musician']);
    return { newCompany, close: server.close };
  },
};

for (const [name, open] of Object.entries(SUBJECTS)) {
  describe(`chat on ${name}`, () => {
    let subject, roomIds, admin, sound, cast, musician;
    before(async () => (subject = await open()));
    after(() => subject.close());

    beforeEach(async () => {
      const company = await subject.newCompany();
      async function watch(part) {
        const client = await company[part].connect();
        await client.ask({ type: 'watch', productionId: company.productionId });
        return Object.assign(client, { userId: company[part].userId });
      }
      roomIds = company.roomIds;
      [admin, sound, cast, musician] = await Promise.all(
        ['admin', 'sound', 'cast', 'musician'].map(watch)
      );
    });

    const say = (client, text, fields) =>
      client.ask({ type: 'message', id: randomUUID(), roomId: roomIds.company, text, ...fields });

    /** Everything that a socket heard before one last message. */
    async function heardBy(client) {
      const { message } = await say(admin, 'End');
      await client.next('message', ({ id }) => id === message.id);
      const heard = client.frames.filter(({ type }) => type === 'message');
      return heard.map(({ text }) => text).filter((text) => text !== 'End');
    }

    it('delivers a bare message to the room, once however often it is sent', async () => {
      const sent = { id: randomUUID(), roomId: roomIds.company, text: 'Half-hour call' };
      sound.send({ type: 'message', ...sent });
      const { id, roomId, authorId, text } = await cast.next('message');
      assert.deepEqual({ id, roomId, authorId, text }, { ...sent, authorId: sound.userId });
      assert.equal((await say(sound, sent.text, sent)).type, 'ack');
      assert.equal((await say(cast, 'Mine', { id })).code, 'already_exists');
      assert.deepEqual(await heardBy(cast), ['Half-hour call']);
    });

    it("keeps a department's room to its members and admins", async () => {
      await say(sound, 'Pack 4 is flat', { roomId: roomIds.sound });
      assert.equal((await say(cast, 'Hello', { roomId: roomIds.sound })).code, 'not_found');
      assert.deepEqual([await heardBy(admin), await heardBy(cast)], [['Pack 4 is flat'], []]);
    });

    it('refuses an empty or overlong message', async () => {
      for (const text of ['', 'x'.repeat(4001)])
        assert.equal((await say(cast, text)).code, 'invalid');
    });

    it('hides a message once three different people have reported it', async () => {
      const messageId = (await say(sound, 'Unkind')).message.id;
      const report = (client) => client.ask({ type: 'report', messageId, reason: 'abuse' });
      assert.equal((await report(sound)).code, 'invalid');
      for (const client of [cast, cast, musician]) assert.equal((await report(client)).type, 'ack');
      await heardBy(cast);
      assert.ok(!cast.frames.some(({ type }) => type === 'message-changed'));

      await report(admin);
      const { id, state, text } = await cast.next('message-changed');
      assert.deepEqual([id, state, text], [messageId, 'hidden', '']);
    });

    it('stops a blocked person reaching the blocker, and nobody else', async () => {
      assert.equal((await cast.ask({ type: 'block', blockedId: cast.userId })).code, 'invalid');
      cast.send({ type: 'block', blockedId: sound.userId });
      assert.equal((await cast.next('blocks')).blocks[0].blockedId, sound.userId);
      assert.equal((await say(sound, 'Still here')).type, 'ack');
      assert.deepEqual([await heardBy(cast), await heardBy(musician)], [[], ['Still here']]);
    });
  });
}
