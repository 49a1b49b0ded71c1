import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { createRealtimeStandIn } from '../standIns/realtime.js';
import { showEvents } from '../standIns/showEvents.js';
import { createCompany, createRunsheet } from '../support/company.js';
import { eventually } from '../support/eventually.js';
import { startTestServer } from '../support/testServer.js';

const SUBJECTS = {
  async 'the stand-in'() {
    const { person, startSession, passTime } = createRealtimeStandIn(showEvents);
    const stageManager = person('stageManager');
    const start = () => ({
      sessionId: startSession(stageManager),
      beatIds: [1, 2, 3].map(() => randomUUID()),
    });
    return { stageManager, sound: person('crew'), start, passTime, close() {} };
  },

  async 'the real server'() {
    const server = await startTestServer();
    const company = await createCompany(server, ['stageManager', 'sound']);
    async function start() {
      const { runsheetId, beats } = await createRunsheet(company, ['A', 'B', 'C']);
      const session = await company.stageManager.post(`${company.at}/sessions`, { runsheetId });
      return { sessionId: session.id, beatIds: beats.map(({ id }) => id) };
    }
    return { ...company, start, passTime: server.clock.advance, close: server.close };
  },
};

for (const [name, open] of Object.entries(SUBJECTS)) {
  describe(`a performance on ${name}`, () => {
    let subject;
    before(async () => (subject = await open()));
    after(() => subject.close());

    async function join(person, sessionId) {
      const client = await person.connect();
      client.send({ type: 'join', sessionId });
      return Object.assign(client, { first: await client.next('beat') });
    }

    async function begin() {
      const { sessionId, beatIds } = await subject.start();
      return {
        sessionId,
        beatIds,
        caller: await join(subject.stageManager, sessionId),
        follower: await join(subject.sound, sessionId),
      };
    }

    const gist = ({ currentBeatId, revision, state }) => [currentBeatId, revision, state];

    it('starts ready, and each Next raises the revision for every follower', async () => {
      const { caller, follower, beatIds } = await begin();
      assert.deepEqual(gist(follower.first), [null, 0, 'ready']);
      for (const [index, beatId] of beatIds.entries()) {
        caller.send({ type: 'next', beatId });
        assert.deepEqual(gist(await follower.next('beat')), [beatId, index + 1, 'running']);
      }
    });

    it('counts the same move delivered twice as one move and one revision', async () => {
      const { caller, beatIds } = await begin();
      const move = { type: 'next', beatId: beatIds[0], fromBeatId: null };
      assert.deepEqual(
        [(await caller.ask(move)).type, (await caller.ask(move)).type],
        ['ack', 'ack']
      );
      await caller.ask({ type: 'sync' });
      assert.equal(caller.frames.findLast(({ type }) => type === 'beat').revision, 1);
    });

    it('refuses a move from the wrong place, with the true state', async () => {
      const { caller, beatIds } = await begin();
      const refusal = await caller.ask({
        type: 'next',
        beatId: beatIds[2],
        fromBeatId: beatIds[1],
      });
      assert.equal(refusal.code, 'wrong_place');
      assert.deepEqual(gist(await caller.next('beat')), [null, 0, 'ready']);
    });

    it('gives the current state to a follower who reconnects and sends only sync', async () => {
      const { caller, follower, beatIds } = await begin();
      follower.close();
      await caller.ask({ type: 'next', beatId: beatIds[1] });
      const returned = await subject.sound.connect();
      returned.send({ type: 'sync' });
      assert.deepEqual(gist(await returned.next('beat')), [beatIds[1], 1, 'running']);
    });

    it('lets no follower move the show', async () => {
      const { follower, beatIds } = await begin();
      follower.send({ type: 'next', beatId: beatIds[0] });
      assert.equal((await follower.next('error')).code, 'forbidden');
    });

    it('pauses without the caller, and carries on when they return', async () => {
      const { sessionId, caller, follower, beatIds } = await begin();
      await caller.ask({ type: 'next', beatId: beatIds[0] });
      caller.close();
      await eventually(
        () => subject.passTime(10_000) || follower.frames.some(({ state }) => state === 'paused')
      );
      assert.deepEqual(gist((await join(subject.stageManager, sessionId)).first), [
        beatIds[0],
        3,
        'running',
      ]);
    });

    it('ends for everyone, and moves no more', async () => {
      const { caller, follower, beatIds } = await begin();
      caller.send({ type: 'end' });
      assert.equal((await follower.next('beat')).state, 'ended');
      assert.equal((await caller.ask({ type: 'next', beatId: beatIds[0] })).code, 'show_ended');
    });
  });
}
