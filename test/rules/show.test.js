import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { outlineRunsheet } from '../../rules/runsheets/outline.js';
import { beats, cards } from '../../rules/runsheets/resources.js';
import { mayTakeCall } from '../../rules/show/calls.js';
import { judgeCalls } from '../../rules/show/judgeCalls.js';
import { closeRun, comingCues, cuesToRestore, placeOf } from '../../rules/show/place.js';
import { isOvertaken } from '../../rules/show/resources.js';
import { applyEvent, newShow } from '../../rules/show/showState.js';
import { plotOf, summariseRun } from '../../rules/show/summary.js';
import { intervalLeftSec, secondsBetween, secondsOverPlan } from '../../rules/show/timing.js';
import { formatDuration, parseDuration } from '../../rules/time.js';

const actor = { userId: 'sam', deviceId: 'phone' };
const at = (seconds) => new Date(Date.UTC(2027, 2, 1, 23, 30, seconds)).toISOString();
const go = (beatId, seconds, kind = 'next') => ({ type: 'next', kind, beatId, at: at(seconds) });
const end = (seconds) => ({ type: 'end', at: at(seconds) });
const after = (...events) => events.reduce(applyEvent, newShow(actor));

const outline = outlineRunsheet(
  [
    { id: 'a', act: 'Act 1', durationSec: 60 },
    { id: 'b', durationSec: 10 },
    { id: 'interval', durationSec: 1200, isInterval: true },
    { id: 'c', act: 'Act 2', durationSec: 60 },
  ].map((beat) => beats.build({ title: beat.id, ...beat })),
  new Map([
    [
      'a',
      [
        cards.build({ type: 'light', cueNumber: '1' }),
        cards.build({ type: 'sound', cueNumber: '1' }),
      ],
    ],
    [
      'b',
      [
        cards.build({ type: 'light', cueNumber: '2' }),
        cards.build({ type: 'sound', cueNumber: '2', isCut: true }),
      ],
    ],
    ['c', [cards.build({ type: 'sound', cueNumber: '3', isFollowOn: true })]],
  ])
);

describe('places and times', () => {
  it('goes on from a deleted beat to its successor, and nowhere from the last', () => {
    assert.equal(placeOf(outline, { gone: 'a' }, 'gone').next.beat.id, 'b');
    assert.equal(placeOf(outline, { gone: null }, 'gone').next.beat.id, 'a');
    assert.equal(placeOf(outline, {}, 'c').next, undefined);
  });

  it('finds close beats, coming cues and the cues to restore to, passing over cut ones', () => {
    assert.deepEqual(
      closeRun(outline, outline.steps[1]).map(({ index }) => index),
      [1, 2]
    );
    assert.deepEqual(
      comingCues(outline, { index: 0 }, ['sound'], 4).map(({ card, away }) => [
        card.cueNumber,
        away,
      ]),
      [['3', 3]]
    );
    assert.deepEqual(
      cuesToRestore(outline, { index: 2 }).map(({ type, cueNumber }) => type + cueNumber),
      ['light2', 'sound1']
    );
  });

  it('does not restart an interval after a slip and Back', () => {
    const show = after(go('interval', 0), go('c', 100), go('interval', 102, 'back'));
    assert.equal(intervalLeftSec(show, outline.steps[2].beat, at(420)), 780);
  });

  it('counts time over plan on entering a beat and while it overstays', () => {
    const overAt = (seconds) =>
      secondsOverPlan({
        show: after(go('a', 0), go('b', 50)),
        kind: 'performance',
        outline,
        now: at(seconds),
      });
    assert.deepEqual([overAt(55), overAt(95)], [-10, 25]);
  });

  it('sums a run across midnight by act, interval and hold', () => {
    const log = [
      go('a', 0),
      { type: 'hold', reason: '', at: at(600) },
      { type: 'hold', reason: 'Revolve', at: at(610) },
      { type: 'mark', text: '', markedAt: at(620), at: at(620) },
      { type: 'resume', at: at(720) },
      go('interval', 1800),
      { type: 'mark', text: 'Stuck', markedAt: at(620), at: at(1900) },
      { ...go('a', 2000), ignored: true },
      go('c', 2700),
    ];
    const { totalSec, playingSec, acts, intervals, holds, marks } = summariseRun(
      log,
      plotOf(outline),
      at(4500)
    );
    assert.deepEqual([formatDuration(totalSec), playingSec], ['1:15:00', 3480]);
    assert.deepEqual(
      [...acts, ...intervals, ...holds].map((span) => [
        span.title ?? span.reason,
        span.durationSec,
      ]),
      [
        ['Act 1', 1800],
        ['Act 2', 1800],
        ['interval', 900],
        ['Revolve', 120],
      ]
    );
    assert.deepEqual(marks, [{ at: at(620), beatId: 'a', beatTitle: 'a', text: 'Stuck' }]);
  });

  it('keeps the marks of a caller who lost the call while offline', () => {
    const mark = (seconds, text) => ({
      type: 'mark',
      text,
      markedAt: at(seconds),
      at: at(seconds),
    });
    const late = [mark(10, 'Slip'), go('b', 20), mark(30, ''), mark(30, 'Fall')];
    const log = [
      go('a', 0),
      go('c', 40),
      mark(50, 'Took over'),
      ...late.map((call) => ({ ...call, ignored: true })),
    ];
    const { marks } = summariseRun(log, plotOf(outline), at(60));
    assert.deepEqual(
      marks.map(({ text, beatId }) => `${text} on ${beatId}`),
      ['Slip on a', 'Fall on b', 'Took over on c']
    );
  });

  it('lets the interval’s five-minute call stand until the next act goes up', () => {
    const call = { text: 'Five minutes', createdAt: at(100) };
    const interval = after(go('a', 0), go('interval', 50));
    assert.equal(isOvertaken(call, [interval]), false);
    assert.equal(isOvertaken(call, [applyEvent(interval, go('c', 400))]), true);
  });

  it('lets the half stand while a band call on another runsheet moves and ends', () => {
    const half = { text: 'Half hour', createdAt: at(100), authorId: 'sam' };
    const bandCall = { ...after(go('a', 110), end(120)), callerId: 'dee' };
    const idle = { ...after(), callerId: 'dee' };
    assert.equal(isOvertaken(half, [after(), bandCall]), false);
    assert.equal(isOvertaken(half, [after(go('a', 200)), idle]), true);
  });

  it('leaves the interval out of its act’s planned length', () => {
    assert.deepEqual([outline.steps[0].section.durationSec, outline.durationSec], [70, 1330]);
  });

  it('reads back every duration that it writes', () => {
    fc.assert(
      fc.property(fc.nat(86_400), (seconds) => parseDuration(formatDuration(seconds)) === seconds),
      { seed: 7 }
    );
    assert.deepEqual(['1m 30s', '2 min', ' ', '1:75', 'soon'].map(parseDuration), [
      90,
      120,
      null,
      NaN,
      NaN,
    ]);
  });
});

describe('a run that does not go to plan', () => {
  const hold = (seconds) => ({ type: 'hold', reason: 'Hold', at: at(seconds) });
  const resume = (seconds) => ({ type: 'resume', at: at(seconds) });
  const unheard = (...calls) =>
    calls.map((call) => ({ ...call, deviceId: 'phone', ignored: true }));
  const taken = (seconds) => ({ type: 'handover', callerDeviceId: 'spare', at: at(seconds) });

  function spansOf(log, until) {
    const { acts, intervals, holds } = summariseRun(log, plotOf(outline), at(until));
    return [...acts, ...intervals, ...holds].map(
      ({ title, reason, startedAt, endedAt }) =>
        `${title ?? reason} ${secondsBetween(at(0), startedAt)}-${secondsBetween(at(0), endedAt)}`
    );
  }

  it('does not take an act up on a slip in the interval', () => {
    const log = [go('interval', 0), go('c', 100), go('interval', 102, 'back'), go('c', 900)];
    assert.deepEqual(spansOf(log, 1000), ['Act 2 900-1000', 'interval 0-900']);
  });

  it('times what an offline caller called until the call was taken', () => {
    const log = [
      ...[go('a', 0), hold(10), taken(500), resume(501), go('b', 502), go('interval', 503)],
      ...unheard(resume(20), go('b', 100), go('interval', 200), hold(450), go('c', 600)),
      go('c', 900),
    ];
    assert.deepEqual(spansOf(log, 1000), [
      'Act 1 0-200',
      'Act 2 900-1000',
      'interval 200-900',
      'Hold 10-20',
      'Hold 450-500',
    ]);
  });

  it('keeps the clock for a jump to the top, and resets it for Back', () => {
    for (const [kind, start] of [
      ['jump', 0],
      ['back', 600],
    ]) {
      const log = [go('a', 0), go(null, 500, kind), go('a', 600)];
      assert.deepEqual(
        [after(...log).startedAt, spansOf(log, 700)],
        [at(start), [`Act 1 ${start}-700`]]
      );
    }
  });

  it('ends a show that was left running overnight at its last call', () => {
    const endedAt = (seconds) => after(go('a', 0), go('c', 50), end(seconds)).endedAt;
    assert.deepEqual([endedAt(9000), endedAt(80_000)], [at(9000), at(50)]);
  });

  it('takes last night’s calls after someone took the call only to end the show', () => {
    const show = after(go('a', 0), taken(80_000), end(80_005));
    const calls = [
      { ...go('c', 100), n: 2 },
      { ...end(200), n: 3 },
    ];
    const judged = judgeCalls(
      { show, numbers: { phone: 1 } },
      { actor, calls, now: at(90_000), isBatch: true }
    );
    assert.deepEqual([judged.show.state, judged.show.endedAt], ['ended', at(200)]);
  });

  it('lets any stage manager take a call that is unclaimed or left running', () => {
    const mayTake = (show, seconds) =>
      mayTakeCall({ userId: 'dee', role: 'stageManager' }, show, at(seconds));
    const show = after(go('a', 0));
    assert.deepEqual(
      [mayTake(show, 60), mayTake({ ...show, callerDeviceId: null }, 60), mayTake(show, 80_000)],
      [false, true, true]
    );
  });

  it('keeps the gaps between offline calls from a clock that is fast, or is set back', () => {
    function timesOf(...seconds) {
      const calls = seconds.map((second, index) => ({ ...go('abc'[index], second), n: index + 1 }));
      const { log } = judgeCalls(
        { show: after(), numbers: {} },
        { actor, calls, now: at(1000), isBatch: true }
      );
      return log.map((call) => secondsBetween(at(0), call.at));
    }
    assert.deepEqual(timesOf(3600, 3700, 3900), [700, 800, 1000]);
    assert.deepEqual(timesOf(100, -3000, -2800), [100, 100, 300]);
  });
});

it('gives the same show and log however numbered calls are batched or repeated', () => {
  const call = fc.oneof(
    fc.constantFrom('a', 'b', 'c').map((id) => go(id, 0)),
    fc.constantFrom('hold', 'resume', 'mark').map((type) => ({ type, at: at(0) }))
  );
  const deliver = (batches) =>
    batches.reduce(
      ({ log, ...session }, calls) => {
        const judged = judgeCalls(session, { actor, calls, now: at(9) });
        return { ...judged, log: [...log, ...judged.log] };
      },
      { show: newShow(actor), numbers: {}, log: [] }
    );

  const property = fc.property(
    fc.array(call, { maxLength: 20 }),
    fc.array(fc.nat(20)),
    (made, cuts) => {
      const calls = made.map((fields, index) => ({ ...fields, n: index + 1 }));
      assert.deepEqual(
        deliver([...cuts.map((cut) => calls.slice(0, cut)), calls]),
        deliver([calls])
      );
    }
  );
  fc.assert(property, { seed: 11 });
});
