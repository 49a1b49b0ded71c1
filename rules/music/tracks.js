import { groupBy } from '../collections.js';
import { sortedByName } from '../files/folders.js';

export const TRACK_KINDS = {
  full: 'Full',
  vocal: 'Vocal only',
  backing: 'Backing',
  click: 'Click',
};

export const TRACKS_PER_NUMBER = 100;

export const trackName = ({ kind, label }) =>
  [TRACK_KINDS[kind], label].filter(Boolean).join(' · ');

/** By kind, then by label. */
export function sortTracks(tracks) {
  const kinds = Object.keys(TRACK_KINDS);
  const named = tracks.map((track) => ({
    track,
    name: `${kinds.indexOf(track.kind)} ${track.label}`,
  }));
  return sortedByName(named).map(({ track }) => track);
}

/** Of a number's tracks, the one most like this: an alto stays with the alto line where there is one. */
export function closestTrack(tracks, like = {}) {
  const sorted = sortTracks(tracks);
  const sameKind = sorted.filter(({ kind }) => kind === like.kind);
  return (
    sameKind.find(({ label }) => label === like.label) ??
    sameKind.find(({ label }) => !label) ??
    sorted[0]
  );
}

/** The track to play in the next number that has any, or with a `step` of -1 in the one before. */
export function neighbouringTrack(numbers, tracks, current, step) {
  const tracksOf = groupBy(tracks, ({ numberId }) => numberId);
  const playable = numbers.filter(({ id }) => tracksOf.has(id));
  const neighbour = playable[playable.findIndex(({ id }) => id === current.numberId) + step];
  return neighbour && closestTrack(tracksOf.get(neighbour.id), current);
}
