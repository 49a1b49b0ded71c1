import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, describe, it } from 'node:test';
import sharp from 'sharp';
import { createApiClient } from '../support/apiClient.js';
import { createChatCompany } from '../support/chat.js';
import { personOn, signIn } from '../support/company.js';
import { pictureOf } from '../support/media.js';
import { startServerOn, startTestServer } from '../support/testServer.js';
import { upload } from '../support/uploads.js';

const EVERY_ROUTE = ['socket', 'page', 'catchUp', 'search', 'push', 'photo', 'address'];

describe('what chat keeps from people', () => {
  let server, company, secret;
  let at, admin, sound, cast, musician, say, sayWithPhoto, watch;

  before(async () => (server = await startTestServer()));
  after(() => server.close());
  beforeEach(async () => {
    company = await createChatCompany(server, ['sound', 'cast', 'musician']);
    ({ at, admin, sound, cast, musician, say, sayWithPhoto, watch } = company);
    secret = `secret-${randomUUID()}`;
  });

  /** Starts listening as a person, and returns the way to list the routes that gave them the secret. */
  async function observe(person) {
    const client = await watch(person);
    const { cursor } = await person.get(`${at}/chat`);
    await company.flush(client);
    await server.jobsDone();
    const [framesBefore, pushesBefore] = [client.frames.length, server.pushes.length];
    const ask = async (path) => (await person.call('GET', path)).body;
    const serves = async (api, path) => (await api.call('GET', path)).status !== 404 && secret;

    return async ({ id, roomId, fileId }) => {
      // As if the gateway had failed at first, and the push were tried again now.
      await server.context.jobs.runNow('push-message', { messageId: id });
      await company.flush(client);
      await server.jobsDone();
      const [address] = await person.post('/files/addresses', { fileIds: [fileId] });
      const answers = {
        socket: client.frames.slice(framesBefore),
        page: await ask(company.messagesPath(roomId)),
        catchUp: [await ask(`${at}/chat`), await ask(`${at}/chat?since=${cursor}`)],
        search: [await ask(`${at}/messages?q=secret`), await ask(`${at}/messages?q=quoting`)],
        pull: [await ask(`${at}/changes`), await ask(`${at}/history`)],
        push: server.pushes.slice(pushesBefore).filter(({ userId }) => userId === person.userId),
        photo: await serves(person, `/files/${fileId}/content`),
        address: await serves(createApiClient(server.url), address.thumbnail),
      };
      return Object.keys(answers).filter((route) =>
        JSON.stringify(answers[route]).includes(secret)
      );
    };
  }

  const quote = (person, { id, roomId }) => say(person, 'Quoting', { replyToId: id, roomId });

  it("keeps a department's room from other departments", async () => {
    const [outsider, insider] = [await observe(cast), await observe(admin)];
    const message = await sayWithPhoto(sound, secret, { roomId: company.roomIds.sound });
    const fields = { text: 'Quoting', reaction: 'like', reason: 'spam', isMuted: true };
    for (const type of ['message', 'edit-message', 'delete-message', 'react', 'report', 'mute']) {
      const frame = { type, messageId: message.id, roomId: message.roomId, ...fields };
      assert.equal((await company.ask(cast, frame)).code, 'not_found');
    }
    for (const field of ['id', 'replyToId', 'fileId']) {
      const borrowed = { text: 'Quoting', [field]: message[field] ?? message.id };
      assert.ok((await cast.call('POST', company.messagesPath(), borrowed)).status >= 400);
    }
    assert.deepEqual(await outsider(message), []);
    assert.deepEqual(await insider(message), EVERY_ROUTE);
  });

  it('keeps a direct conversation from everyone else, admins included', async () => {
    const [outsider, insider] = [await observe(admin), await observe(cast)];
    const roomId = await company.directRoomId(sound, cast);
    const message = await sayWithPhoto(sound, secret, { roomId });
    assert.deepEqual(await outsider(message), []);
    assert.deepEqual(await insider(message), EVERY_ROUTE);
    assert.equal((await admin.call('GET', `${at}/rooms/${roomId}`)).status, 404);
    assert.equal((await admin.call('POST', `${at}/messages/${message.id}/remove`)).status, 404);
  });

  it('keeps a blocked person from the blocker alone, until they are unblocked', async () => {
    await cast.post('/blocks', { blockedId: sound.userId });
    const [blocker, bystander] = [await observe(cast), await observe(musician)];
    const message = await sayWithPhoto(sound, `@Cat ${secret}`);
    const reply = await quote(musician, message);
    await company.ask(sound, { type: 'react', messageId: reply.id, reaction: 'laugh' });
    const roomId = await company.directRoomId(sound, cast);
    const direct = await sayWithPhoto(sound, secret, { roomId });

    assert.deepEqual([await blocker(message), await blocker(direct)], [[], []]);
    assert.ok(!JSON.stringify(await company.read(cast)).includes(sound.userId));
    assert.deepEqual(await bystander(message), EVERY_ROUTE);
    const answer = await company.ask(cast, { type: 'message', roomId, text: 'Go away' });
    assert.equal(answer.code, 'you_blocked');

    await cast.delete(`/blocks/${sound.userId}`);
    assert.deepEqual(await blocker(direct), EVERY_ROUTE.slice(1));
  });

  it("tells the blocker's other devices of a block, and the blocked person nothing", async () => {
    const [tablet, blocked] = [await watch(cast), await watch(sound)];
    await company.ask(cast, { type: 'block', blockedId: sound.userId });
    assert.equal((await tablet.next('blocks')).blocks[0].displayName, 'Sol Sound');
    await company.flush(blocked);
    assert.ok(!JSON.stringify(blocked.frames).includes('block'));
    assert.deepEqual(await sound.get('/blocks'), []);

    const stranger = await signIn(server, 'Stan Stranger');
    assert.equal((await cast.call('POST', '/blocks', { blockedId: stranger.userId })).status, 404);
  });

  it('stops sending a hidden message, except to admins as evidence', async () => {
    const message = await sayWithPhoto(sound, secret);
    await quote(musician, message);
    const [reporter, moderator] = [await observe(cast), await observe(admin)];
    const sender = await observe(sound);
    for (const person of [cast, musician, admin]) await company.report(person, message);
    await quote(cast, message);
    assert.deepEqual([await reporter(message), await sender(message)], [[], []]);
    assert.deepEqual(await moderator(message), ['socket', 'pull', 'photo', 'address']);
  });

  it('sends a removed or deleted message to nobody', async () => {
    const [removed, deleted] = [
      await sayWithPhoto(sound, secret),
      await sayWithPhoto(sound, secret),
    ];
    for (const message of [removed, deleted]) await quote(musician, message);
    const observers = [await observe(cast), await observe(admin), await observe(sound)];
    await admin.post(`${at}/messages/${removed.id}/remove`);
    await company.ask(sound, { type: 'delete-message', messageId: deleted.id });
    for (const routesTo of observers)
      assert.deepEqual([await routesTo(removed), await routesTo(deleted)], [[], []]);
  });

  it('stops a moved or removed member hearing at once, on any process', async (context) => {
    const second = await startServerOn(server.site);
    context.after(() => server.jobsDone().then(second.close));
    const [moved, removed] = await Promise.all(
      [sound, cast].map((person) => watch(personOn(second, person)))
    );
    await admin.patch(`${at}/members/${sound.userId}`, { departments: ['video'] });
    await say(admin, secret, { roomId: company.roomIds.sound });
    await admin.delete(`${at}/members/${cast.userId}`);
    await say(admin, secret, { roomId: company.roomIds.cast });
    await say(admin, 'Welcome', { roomId: company.roomIds.video });
    await company.flush(moved);

    const refused = await removed.ask({
      type: 'message',
      roomId: company.roomIds.cast,
      text: 'Hi',
    });
    assert.equal(refused.code, 'not_found');
    assert.equal((await moved.next('message')).text, 'Welcome');
    assert.ok(!removed.frames.some(({ type }) => type === 'message'));
  });

  it("erases a person's messages, photos, reactions, quotes and the evidence against them", async () => {
    const message = await sayWithPhoto(sound, secret);
    const reply = await say(cast, 'Quoting @Sol', { replyToId: message.id });
    await company.ask(sound, { type: 'react', messageId: reply.id, reaction: 'like' });
    await company.ask(admin, { type: 'react', messageId: reply.id, reaction: 'love' });
    await company.report(cast, message);
    await company.report(sound, reply, { comment: secret });
    const [moderator, device] = [await observe(admin), await watch(cast)];
    const { cursor } = await cast.get(`${at}/chat`);

    const { sync } = server.context;
    await sync.write({ productionId: company.productionId }, async (change) => {
      for (const erase of sync.hooksOf('members', 'erasing')) await erase(change, sound.userId);
    });

    await device.next('chat-reset');
    const { reset, messages } = await cast.get(`${at}/chat?since=${cursor}`);
    assert.equal(reset, true);
    assert.ok(!JSON.stringify(messages).includes(sound.userId));
    assert.deepEqual(messages[0].reactions, [{ userId: admin.userId, reaction: 'love' }]);
    assert.deepEqual(await moderator(message), []);
    const [left, ...others] = await admin.get(`${at}/content-reports`);
    assert.deepEqual([left.messageId, left.reporterId, others], [reply.id, null, []]);
    assert.equal((await company.decide(admin, left, 'dismissed')).status, 200);
  });

  it('refuses a photo that it cannot clean, such as a HEIC', async () => {
    const bytes = Buffer.from(`\0\0\0\x18ftypheic\0\0\0\0mif1heic${secret}`);
    const file = await upload(cast, company, { bytes, purpose: 'chat' });
    assert.equal(file.mime, 'image/heic');
    const sent = await cast.call('POST', company.messagesPath(), { fileId: file.id });
    assert.equal(sent.body.code, 'photo_not_cleaned');
    assert.equal((await admin.call('GET', `/files/${file.id}/content`)).status, 404);
  });

  it('passes on nothing of a photo but its pixels, and keeps it moving', async () => {
    const frames = [pictureOf(8, 6), pictureOf(8, 6).negate()].map((one) => one.png().toBuffer());
    const moving = sharp(await Promise.all(frames), { join: { animated: true } }).gif();
    const cases = [
      [pictureOf(8, 6).tiff(), 'jpeg', 1],
      [pictureOf(8, 6).png(), 'png', 1],
      [moving, 'gif', 2],
    ];
    for (const [picture, ...expected] of cases) {
      const bytes = Buffer.concat([await picture.toBuffer(), Buffer.from(secret)]);
      const file = await upload(cast, company, { bytes, purpose: 'chat' });
      await say(cast, '', { fileId: file.id });
      const served = await sound.get(`/files/${file.id}/content`);
      const { format, pages = 1 } = await sharp(served).metadata();
      assert.deepEqual(
        [format, pages, file.height, served.includes(secret)],
        [...expected, 6, false]
      );
    }
  });
});
