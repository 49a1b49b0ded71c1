import assert from 'node:assert/strict';
import { test } from 'node:test';
import { filesToKeep, readChoices } from '@wingcall/rules/music/downloads.js';
import {
  fitStretch,
  SHORTEST_STRETCH_SEC,
  stretchFrom,
  withEnd,
  withStart,
} from '@wingcall/rules/music/stretch.js';
import { neighbouringTrack, sortTracks, trackName } from '@wingcall/rules/music/tracks.js';
import fc from 'fast-check';

const SEEDED = { seed: 8, numRuns: 200 };
const track = (numberId, kind, label = '') => ({ numberId, kind, label });
const tableOf = (rows) => new Map(rows.entries());

test('however A and B are dragged, they stay in order, apart and inside the track', () => {
  const seconds = fc.double({ min: -50, max: 400, noNaN: true });
  const drags = fc.array(fc.tuple(fc.constantFrom(withStart, withEnd), seconds));
  const check = (durationSec, first, moves) => {
    const { startSec, endSec } = moves.reduce(
      (stretch, [move, to]) => move(stretch, to, durationSec),
      stretchFrom(first, durationSec)
    );
    assert.ok(startSec >= 0 && endSec <= durationSec);
    assert.ok(endSec - startSec > Math.min(durationSec, SHORTEST_STRETCH_SEC) - 1e-9);
  };
  fc.assert(
    fc.property(fc.double({ min: 0.1, max: 300, noNaN: true }), seconds, drags, check),
    SEEDED
  );
});

test('playing through keeps to a part where it can, and passes over numbers with no tracks', () => {
  const numbers = [1, 2, 3, 4, 5].map((id) => ({ id }));
  const tracks = [
    track(1, 'vocal', 'Alto'),
    track(3, 'vocal'),
    track(3, 'vocal', 'Alto'),
    track(4, 'vocal', 'Bass'),
    track(4, 'full'),
  ];
  const after = (index, step = 1) => neighbouringTrack(numbers, tracks, tracks[index], step);
  assert.equal(after(0), tracks[2]);
  assert.equal(after(2), tracks[4]);
  assert.equal(after(2, -1), tracks[0]);
  assert.deepEqual([after(4), after(0, -1)], [undefined, undefined]);
});

test('tracks are listed by kind, then by label', () => {
  const tracks = [
    track(1, 'click'),
    track(1, 'vocal', 'Alto 10'),
    track(1, 'vocal', 'Alto 2'),
    track(1, 'full'),
  ];
  assert.deepEqual(sortTracks(tracks).map(trackName), [
    'Full',
    'Vocal only · Alto 2',
    'Vocal only · Alto 10',
    'Click',
  ]);
});

test('the last choice that covers a number decides it, whether or not it has been sent', () => {
  const choice = fc.record({ numberId: fc.constantFrom(null, 'a', 'b'), isWanted: fc.boolean() });
  const check = (sent, unsent) => {
    const stored = sent.map((made, index) => ({ ...made, seq: index + 1 })).reverse();
    const isWanted = readChoices([...stored, ...unsent.map((made) => ({ ...made, seq: 0 }))]);
    for (const id of ['a', 'b', 'added later']) {
      const last = [...sent, ...unsent].findLast(({ numberId }) => [null, id].includes(numberId));
      assert.equal(isWanted(id), last?.isWanted ?? false);
    }
  };
  fc.assert(fc.property(fc.array(choice), fc.array(choice), check), SEEDED);
});

test('a device keeps the Book’s attachments and the chosen numbers, and nothing else', () => {
  const kept = filesToKeep({
    files: tableOf([
      { id: 'script', purpose: 'script' },
      { id: 'photo' },
      { id: 'one' },
      { id: 'two' },
    ]),
    tracks: tableOf([
      { numberId: 1, fileId: 'one' },
      { numberId: 2, fileId: 'two' },
    ]),
    'download-choices': tableOf([{ numberId: 2, isWanted: true, seq: 1 }]),
  });
  assert.deepEqual(
    kept.map(({ id }) => id),
    ['script', 'two']
  );
});

test('a remembered stretch is cut to shorter audio, or forgotten if it starts past the end', () => {
  const kept = { startSec: 30, endSec: 40, isOn: true };
  assert.deepEqual(
    [60, 35, 20].map((seconds) => fitStretch(kept, seconds)),
    [kept, { ...kept, endSec: 35.5 }, null]
  );
});
