import { neighbouringTrack, trackName } from '@wingcall/rules/music/tracks.js';
import { sortedRows } from './tableViews.js';

/** What the player plays: a track, or audio from Files. Null once it is deleted or hidden. */
export function findRecording(tables, id) {
  const track = tables.tracks.get(id);
  const file = tables.files.get(track?.fileId ?? id);
  if (!file) return null;
  return {
    track,
    file,
    title: track ? tables.numbers.get(track.numberId).title : file.name,
    subtitle: track ? trackName(track) : 'From Files',
  };
}

/** The track after or before this one. Numbers that fail `isAtHand` give way to one that passes. */
export function findNeighbour({ numbers, tracks }, id, step, isAtHand = () => true) {
  if (!tracks.has(id)) return undefined;
  const among = (some) => neighbouringTrack(sortedRows(numbers), some, tracks.get(id), step);
  const all = [...tracks.values()];
  return among(all.filter((track) => track.id === id || isAtHand(track))) ?? among(all);
}

/** The key in `drafts` under which a recording's A–B is remembered. */
export const stretchKey = (productionId, id) => `${productionId}:stretch:${id}`;
