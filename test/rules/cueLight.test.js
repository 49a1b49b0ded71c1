import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { groupBy } from '../../rules/collections.js';
import { outlineRunsheet } from '../../rules/runsheets/outline.js';
import { beats, cards } from '../../rules/runsheets/resources.js';
import { cueLightOf } from '../../rules/show/cueLight.js';
import { hearBeat, NOTHING_HEARD } from '../../rules/show/following.js';
import { applyEvent, beatFrame, newShow } from '../../rules/show/showState.js';

const BEATS = [...'abcd'].map((id) => beats.build({ id, title: id }));
const cue = (id, beatId, type) => cards.build({ id, beatId, type });
const CARDS = [cue('SQ1', 'a', 'sound'), cue('SQ2', 'b', 'sound'), cue('LX1', 'c', 'light')];

const next = (beatId, delivery) => ({ type: 'next', kind: 'next', beatId, ...delivery });
const standby = (...beatIds) => ({ type: 'standby', beatIds });
const edit = (cardId, values) => ({ cardId, values });
const LATE = { lateMs: 2_000 };

/** What a sound operator's cue light says after each call or edit, as card ids by word. */
function lightsAfter(events) {
  let [now, plot, stoodBy, givenAt] = [0, CARDS, [], null];
  let show = newShow({ userId: 'sam', deviceId: 'phone' });
  let heard = hearBeat(NOTHING_HEARD, beatFrame('s', show), now);

  return events.map(({ cardId, values, order = BEATS, lateMs = 0, caughtUp, ...call }) => {
    const before = show;
    now += 300;
    if (call.type) show = applyEvent(show, { ...call, at: new Date(now - lateMs).toISOString() });
    heard = hearBeat(heard, { ...beatFrame('s', show, before), caughtUp }, now);
    plot = plot.map((card) => (card.id === cardId ? { ...card, ...values } : card));

    const outline = outlineRunsheet(
      order,
      groupBy(plot, ({ beatId }) => beatId)
    );
    const { gos, ...light } = cueLightOf({ outline, vacated: {}, heard, stoodBy, givenAt }, [
      'sound',
    ]);
    givenAt = gos[0]?.at;
    stoodBy = [...light.standing, ...light.cancelled];
    return Object.fromEntries(
      Object.entries({ ...light, go: gos.flatMap((go) => go.cards) })
        .filter(([, shown]) => shown.length > 0)
        .map(([word, shown]) => [word, shown.map(({ id }) => id)])
    );
  });
}

describe('a cue light', () => {
  const CASES = [
    ['gives GO for a fresh Next', [standby('a'), next('a')], { go: ['SQ1'] }],
    [
      'stays dark for other departments',
      [next('b', { kind: 'jump' }), standby('c'), next('c')],
      {},
    ],
    ['never gives GO for a late frame', [standby('a'), next('a', LATE)], { passed: ['SQ1'] }],
    ['never gives GO on catching up', [next('a', { caughtUp: true })], { passed: ['SQ1'] }],
    [
      'says that a jump passed the cue',
      [standby('a'), next('c', { kind: 'jump' })],
      { passed: ['SQ1'] },
    ],
    ['gives no GO for a Next that skips', [standby('b'), next('b')], { passed: ['SQ2'] }],
    ['says that a standby is withdrawn', [standby('a'), standby()], { cancelled: ['SQ1'] }],
    [
      'says that its cue was cut',
      [standby('a'), edit('SQ1', { isCut: true })],
      { cancelled: ['SQ1'] },
    ],
    [
      'cancels a cue that is moved onto a beat that has gone',
      [next('a'), standby('b'), edit('SQ2', { beatId: 'a' })],
      { cancelled: ['SQ2'], go: ['SQ1', 'SQ2'] },
    ],
    [
      'does not cancel a moved cue as it goes on its new beat',
      [standby('a'), edit('SQ1', { beatId: 'b' }), next('a'), next('b')],
      { go: ['SQ1', 'SQ2'] },
    ],
    [
      'does not call a GO passed because the beats were reordered since',
      [standby('a'), next('a'), { order: BEATS.toReversed() }],
      { go: ['SQ1'] },
    ],
    [
      'says that a GO was taken back',
      [standby('a'), next('a'), next(null, { kind: 'back' })],
      { cancelled: ['SQ1'] },
    ],
    [
      'names a missed cue while the rest of a run stands',
      [standby('a', 'b'), next('a', LATE)],
      { passed: ['SQ1'], standing: ['SQ2'] },
    ],
    [
      'keeps GOs that another Next follows at once',
      [next('a'), next('b'), next('c')],
      { go: ['SQ2', 'SQ1'] },
    ],
  ];
  for (const [name, events, expected] of CASES)
    it(name, () => assert.deepEqual(lightsAfter(events).at(-1), expected));

  it('never lets a standby go out without a word', () => {
    const beatId = fc.constantFrom(...'abcd');
    const delivery = fc.constantFrom({}, LATE, { kind: 'back' }, { kind: 'jump' });
    const change = fc.constantFrom(
      { isCut: true },
      { isCut: false },
      { isFollowOn: true },
      { department: 'video' },
      { beatId: 'a' },
      { beatId: 'd' }
    );
    const event = fc.oneof(
      fc.tuple(beatId, delivery).map((given) => next(...given)),
      fc.subarray([...'abcd']).map((beatIds) => standby(...beatIds)),
      fc.tuple(fc.constantFrom('SQ1', 'SQ2'), change).map((given) => edit(...given))
    );
    const property = fc.property(fc.array(event, { maxLength: 12 }), (events) =>
      lightsAfter(events).every((light, index, lights) =>
        (lights[index - 1]?.standing ?? []).every((id) => Object.values(light).flat().includes(id))
      )
    );
    fc.assert(property, { seed: 3, numRuns: 1000 });
  });
});

it('applies only a higher revision', () => {
  const show = newShow({ userId: 'sam', deviceId: 'phone' });
  const heard = hearBeat(NOTHING_HEARD, beatFrame('s', applyEvent(show, next('a'))), 0);
  assert.equal(hearBeat(heard, beatFrame('s', show), 0), heard);
});
