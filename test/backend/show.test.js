import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { createCompany, createRunsheet, personOn, signIn } from '../support/company.js';
import { eventually } from '../support/eventually.js';
import { startServerOn, startTestServer } from '../support/testServer.js';

describe('the live show', () => {
  let server, company, at, admin, stageManager;

  before(async () => {
    server = await startTestServer();
    company = await createCompany(server);
    ({ at, admin, stageManager } = company);
  });
  after(() => server.close());

  async function begin() {
    const { runsheetId, beats } = await createRunsheet(company, ['A', 'B', 'C']);
    const { id: sessionId } = await stageManager.post(`${at}/sessions`, { runsheetId });
    async function join(person) {
      const client = await person.connect();
      await client.ask({ type: 'join', sessionId });
      return client;
    }
    const next = (client, index) => client.ask({ type: 'next', beatId: beats[index].id });
    return {
      runsheetId,
      beats,
      path: `${at}/sessions/${sessionId}`,
      join,
      next,
      caller: await join(stageManager),
    };
  }

  it('allows one live session for a runsheet, which cannot be deleted meanwhile', async () => {
    const { runsheetId, caller, next, path } = await begin();
    assert.equal((await admin.call('POST', `${at}/sessions`, { runsheetId })).status, 409);
    assert.equal((await admin.call('DELETE', `${at}/runsheets/${runsheetId}`)).status, 409);
    await next(caller, 0);
    await caller.ask({ type: 'mark', text: 'Sprained ankle' });
    await caller.ask({ type: 'end' });
    await admin.delete(`${at}/runsheets/${runsheetId}`);

    assert.deepEqual(
      (await admin.get(`${path}/summary`)).marks.map(({ text, beatTitle }) => [text, beatTitle]),
      [['Sprained ankle', 'A']]
    );
    assert.deepEqual(
      (await company.cast.get(`${path}/log`)).map(({ type }) => type),
      ['next', 'end']
    );
  });

  it('takes a deleted beat as a place, but no beat of another runsheet', async () => {
    const { beats, caller, next } = await begin();
    await admin.delete(`${at}/beats/${beats[1].id}`);
    assert.equal((await next(caller, 1)).type, 'ack');
    const other = await createRunsheet(company, ['Elsewhere']);
    assert.equal((await caller.ask({ type: 'next', beatId: other.beats[0].id })).code, 'not_found');
  });

  it('moves while a long write holds the production’s lock', async () => {
    const { caller, next } = await begin();
    const answer = await server.context.sync.write({ productionId: company.productionId }, () =>
      next(caller, 0)
    );
    assert.equal(answer.type, 'ack');
  });

  it('ties the call to one device, which its owner can swap for a spare', async () => {
    const { caller, next, join, path } = await begin();
    const spare = await signIn(server, 'Sam Stage', { email: stageManager.email });
    const spareSocket = await join(spare);
    assert.equal((await next(spareSocket, 0)).code, 'not_caller');
    await spare.patch(path, { callerId: spare.userId });
    assert.deepEqual(
      [(await next(spareSocket, 0)).type, (await next(caller, 1)).code],
      ['ack', 'not_caller']
    );
  });

  it('hands the call only to an editor, who claims it on arriving', async () => {
    const { next, join, path } = await begin();
    assert.equal((await admin.call('PATCH', path, { callerId: company.sound.userId })).status, 400);
    assert.equal((await admin.patch(path, { callerId: company.deputy.userId })).revision, 1);
    assert.equal((await next(await join(company.deputy), 0)).type, 'ack');
  });

  it('lets another stage manager take the call only once the link is lost', async () => {
    const { caller, path } = await begin();
    const take = () => company.deputy.call('PATCH', path, { callerId: company.deputy.userId });
    assert.equal((await take()).status, 403);
    caller.close();
    await eventually(
      async () => server.clock.advance(10_000) || (await admin.get(path)).state === 'paused'
    );
    assert.equal((await take()).body.callerId, company.deputy.userId);
  });

  it('carries moves, standbys and presence between two server processes', async () => {
    const other = await startServerOn(server.site);
    const { beats, caller, join, next } = await begin();
    const follower = await join(personOn(other, company.sound));
    await follower.next('presence', ({ callerHere }) => callerHere);
    await caller.next('presence', ({ following }) =>
      following?.[company.sound.userId]?.includes('sound')
    );

    await caller.ask({ type: 'standby', beatIds: [beats[0].id] });
    const { standby } = await follower.next('beat', (frame) => frame.standby);
    await follower.ask({ type: 'ready', standbyAt: standby.at, departments: ['sound'] });
    await caller.next('beat', (frame) => frame.standby?.ready.includes('sound'));
    await next(caller, 0);
    const frame = await follower.next('beat', ({ currentBeatId }) => currentBeatId);
    assert.deepEqual(
      [frame.revision, frame.since, frame.caughtUp, frame.standby],
      [3, 2, undefined, null]
    );

    follower.frames.length = 0;
    caller.close();
    await follower.next('presence', ({ callerHere }) => callerHere === false);
    await other.close();
  });

  it('lets an actor answer for no other department, and stops telling a removed member', async () => {
    const { caller, join, next } = await begin();
    const follower = await join(company.musician);
    const answer = await follower.ask({
      type: 'ready',
      standbyAt: new Date().toISOString(),
      departments: ['lighting'],
    });
    assert.equal(answer.code, 'forbidden');

    await admin.delete(`${at}/members/${company.musician.userId}`);
    await next(caller, 0);
    assert.equal((await follower.ask({ type: 'sync' })).type, 'error');
    assert.ok(!follower.frames.some(({ currentBeatId }) => currentBeatId));
  });

  it('sends a company call to every other member, keeping only the latest', async () => {
    for (const text of ['Half hour', 'Quarter'])
      await stageManager.post(`${at}/company-calls`, { text });
    await server.jobsDone();
    assert.deepEqual(
      (await company.cast.get(`${at}/company-calls`)).map(({ text }) => text),
      ['Quarter']
    );
    const told = server.pushes
      .filter(({ title }) => title === 'Quarter')
      .map(({ userId }) => userId);
    assert.ok(told.includes(company.cast.userId) && !told.includes(stageManager.userId));
  });
});
