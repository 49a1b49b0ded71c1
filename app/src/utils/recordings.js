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

export const findNeighbour = (tables, id, step) =>
  tables.tracks.has(id)
    ? neighbouringTrack(
        sortedRows(tables.numbers),
        tables.tracks.values(),
        tables.tracks.get(id),
        step
      )
    : undefined;

/** The key in `drafts` under which a recording's A–B is remembered. */
export const stretchKey = (productionId, id) => `${productionId}:stretch:${id}`;
