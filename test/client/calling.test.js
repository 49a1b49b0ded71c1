import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, describe, it, mock } from 'node:test';
import { intervalLeftSec } from '../../rules/show/timing.js';
import { DAY_MS, MINUTE_MS } from '../../rules/time.js';
import { createCompany, createRunsheet } from '../support/company.js';
import { eventually } from '../support/eventually.js';
import { startTestServer } from '../support/testServer.js';
import { startDevice } from './headlessDevice.js';

describe('calling a show', () => {
  let server, company, beats, session, caller, follower;

  before(async () => {
    server = await startTestServer();
    company = await createCompany(server, ['stageManager', 'deputy']);
  });
  after(() => server.close());

  beforeEach(async () => {
    const { productionId } = company;
    const sheet = await createRunsheet(company, [
      ...'ABCDEFGHIJKLM',
      { title: 'Interval', isInterval: true, durationSec: 1200 },
    ]);
    beats = sheet.beats;
    caller = await startDevice(server, company.stageManager, productionId);
    follower = await startDevice(server, company.deputy, productionId, {
      clockErrorMs: -5_000_000,
    });
    ({ session } = caller.run(
      caller
        .state('runs')
        .begin({ productionId, runsheetId: sheet.runsheetId, kind: 'performance' })
    ));
    await caller.sit(session);
    await follower.sit(session);
  });
  afterEach(() => [caller, follower].forEach((device) => device.close()));

  const placeOn = (device, id = session.id) =>
    beats.findIndex((beat) => beat.id === device.run(id).show.currentBeatId);
  const move = (kind, index, device = caller, id = session.id) =>
    device.state('runs').call(id, {
      type: 'next',
      kind,
      beatId: beats[index].id,
      fromBeatId: device.run(id).show.currentBeatId,
    });
  const logOf = (id = session.id) => company.admin.get(`${company.at}/sessions/${id}/log`);
  const summaryOf = (id) => company.admin.get(`${company.at}/sessions/${id}/summary`);
  const delivered = (device, id = session.id) =>
    eventually(() => device.run(id).unsent.length === 0);

  const gosShown = () => follower.run(session.id).heard.gos.filter(({ isOver }) => !isOver);

  let thumbMs = 0;
  function tap(afterMs, kind = 'next') {
    thumbMs += afterMs;
    const stopwatch = mock.method(performance, 'now', () => thumbMs);
    move(kind, placeOn(caller) + (kind === 'next' ? 1 : -1));
    stopwatch.mock.restore();
  }

  it('takes two taps 80 ms apart as one, and five taps 400 ms apart as five', async () => {
    for (const gap of [1000, 80]) tap(gap);
    assert.equal(placeOn(caller), 0);
    for (const gap of Array(5).fill(400)) tap(gap);
    assert.equal(placeOn(caller), 5);
    await eventually(() => placeOn(follower) === 5);
  });

  it('does not let a bounce on Standby cancel it, or one on Hold resume', () => {
    const stopwatch = mock.method(performance, 'now', () => 0);
    for (const call of [
      { type: 'standby', beatIds: [beats[0].id] },
      { type: 'standby', beatIds: [] },
      { type: 'hold', reason: '' },
      { type: 'resume' },
    ])
      caller.state('runs').call(session.id, call);
    stopwatch.mock.restore();
    const { standby, state } = caller.run(session.id).show;
    assert.deepEqual([standby.beatIds, state], [[beats[0].id], 'paused']);
  });

  it('tells followers that the caller is away while a batch is stuck beside a live socket', async () => {
    const stuck = mock.method(caller.services.api, 'post', () => Promise.reject(new Error('Lost')));
    caller.link.cut();
    move('jump', 5);
    await eventually(() => caller.run(session.id).isStalled);
    await caller.reconnect();
    // A socket's frames are answered in order, so any join has been by now.
    await caller.services.socket.request({ type: 'watch', productionId: session.productionId });
    assert.equal(caller.state('seat').sessionId, null);
    await eventually(() => !follower.state('seat').callerHere);

    stuck.mock.restore();
    await eventually(() => follower.state('seat').callerHere);
    assert.equal(placeOn(follower), 5);
  });

  it('raises the revision for Back and for a jump, with no GO', async () => {
    for (const gap of [400, 400]) tap(gap);
    for (const [act, index, revision] of [
      [() => tap(400, 'back'), 0, 3],
      [() => move('jump', 8), 8, 4],
    ]) {
      act();
      await eventually(() => follower.run(session.id).show.revision === revision);
      assert.deepEqual([placeOn(follower), gosShown()], [index, []]);
    }
  });

  it('lands a follower who missed 12 moves on the current beat, with none replayed', async () => {
    follower.link.cut();
    for (const gap of Array(12).fill(400)) tap(gap);
    await delivered(caller);
    const heard = [];
    follower.services.socket.on('beat', (frame) => heard.push(frame.currentBeatId));
    await follower.reconnect();
    await eventually(() => placeOn(follower) === 11);
    assert.deepEqual([heard, gosShown()], [[beats[11].id], []]);
  });

  it('moves the caller at once through 1,000 cues on a link with 3 s of delay', async () => {
    caller.link.delay(1_500);
    for (let cue = 0; cue < 1000; cue += 1) {
      move('jump', cue % 13);
      assert.equal(placeOn(caller), cue % 13);
    }
    await eventually(() => follower.run(session.id).show.revision === 1000, { withinMs: 120_000 });
    assert.deepEqual(
      (await logOf()).map(({ n }) => n),
      Array.from({ length: 1000 }, (_, index) => index + 1)
    );
  });

  it('shows 13:00 left to a phone with a wrong clock, 7 minutes into a 20-minute interval', async () => {
    move('jump', 13);
    await eventually(() => placeOn(follower) === 13);
    const { show } = follower.run(session.id);
    const sevenMinutesIn = Date.parse(show.movedAt) + 420_000;
    server.clock.set(sevenMinutesIn);
    await follower.restart();
    await eventually(() => Math.abs(follower.services.clock.now() - server.clock.now()) < 500);
    assert.equal(intervalLeftSec(show, beats[13], sevenMinutesIn), 13 * 60);
  });

  it('keeps the late moves of a former caller in the log, moving nobody', async () => {
    move('jump', 1);
    await delivered(caller);
    caller.link.cut();
    move('jump', 7);
    await company.admin.patch(`${company.at}/sessions/${session.id}`, {
      callerId: company.deputy.userId,
    });
    await eventually(() => follower.run(session.id).holdsCall);
    move('jump', 2, follower);
    await delivered(follower);

    await caller.reconnect();
    await delivered(caller);
    assert.deepEqual([placeOn(caller), placeOn(follower)], [2, 2]);
    assert.equal(caller.run(session.id).lostCall.beatId, beats[7].id);
    const moves = (await logOf()).filter(({ type }) => type === 'next');
    assert.deepEqual(
      moves.map(({ beatTitle, ignored }) => [beatTitle, ignored]),
      [
        ['B', undefined],
        ['C', undefined],
        ['H', true],
      ]
    );
  });

  it('keeps the timings of a show started offline while another was live', async () => {
    follower.link.cut();
    const { id: liveId, ...sameRunsheet } = session;
    const rivalId = follower.state('runs').begin(sameRunsheet);
    move('jump', 4, follower, rivalId);
    await follower.reconnect();
    await delivered(follower, rivalId);
    assert.deepEqual([follower.run(rivalId).show.state, placeOn(caller, liveId)], ['ended', -1]);
    assert.equal((await summaryOf(rivalId)).acts.length, 1);
    assert.equal(follower.run(rivalId).lostCall.beatId, beats[4].id);
  });

  it('times an offline caller’s show by their calls, though someone else ended it', async () => {
    caller.link.cut();
    const added = await caller.editor.create('beats', {
      runsheetId: session.runsheetId,
      title: 'Second interval',
      isInterval: true,
    });
    const { call } = caller.state('runs');
    call(session.id, { type: 'next', kind: 'jump', beatId: added.id });
    const { at } = call(session.id, { type: 'end' });
    server.clock.advance(MINUTE_MS);
    await company.admin.patch(`${company.at}/sessions/${session.id}`, { state: 'ended' });
    await caller.reconnect();
    await delivered(caller);
    const { endedAt, intervals } = await summaryOf(session.id);
    assert.deepEqual([endedAt, intervals[0].title], [at, added.title]);
  });

  it('lets a show begun offline replace one that was left running', async () => {
    move('jump', 12);
    await delivered(caller);
    server.clock.advance(DAY_MS);
    const tonight = follower.state('runs').begin(session);
    await eventually(
      () => !follower.run(tonight).needsStart && caller.run(session.id).show.endedAt
    );
    assert.equal(follower.run(tonight).show.state, 'ready');
  });

  it('keeps an offline show whose runsheet was deleted and production archived', async () => {
    const { admin, at } = company;
    for (const { id } of await admin.get(`${at}/sessions`))
      await admin.patch(`${at}/sessions/${id}`, { state: 'ended' });
    caller.link.cut();
    const id = caller.state('runs').begin(session);
    caller.state('runs').call(id, { type: 'mark', text: 'Sprained ankle' });
    await admin.delete(`${at}/runsheets/${session.runsheetId}`);
    await admin.patch(at, { archived: true });
    await caller.reconnect();
    await caller.state('runs').catchUp();
    await admin.patch(at, { archived: false });
    await delivered(caller, id);
    assert.equal((await summaryOf(id)).marks[0].text, 'Sprained ankle');
  });

  it('sends last night’s End before tonight’s start', async () => {
    caller.link.cut();
    caller.state('runs').call(session.id, { type: 'end' });
    const { id, ...sameRunsheet } = session;
    const tonight = caller.state('runs').begin(sameRunsheet);
    move('jump', 3, caller, tonight);
    await caller.restart();
    await caller.reconnect();
    await delivered(caller, tonight);
    const sessions = await company.admin.get(
      `${company.at}/sessions?runsheetId=${session.runsheetId}`
    );
    assert.deepEqual(
      sessions.map(({ state, currentBeatId }) => [state, currentBeatId]),
      [
        ['ended', null],
        ['running', beats[3].id],
      ]
    );
  });

  it('keeps a hold through a lost link', async () => {
    caller.state('runs').call(session.id, { type: 'hold', reason: 'Revolve' });
    await delivered(caller);
    caller.link.cut();
    await eventually(() => server.clock.advance(10_000) || follower.run(session.id).show.linkLost);
    await caller.reconnect();
    await eventually(() => !follower.run(session.id).show.linkLost);
    const { state, hold } = follower.run(session.id).show;
    assert.deepEqual([state, hold.reason], ['paused', 'Revolve']);
  });
});
