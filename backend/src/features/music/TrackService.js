import { pick, sameValue } from '@wingcall/rules/collections.js';
import { Refusal, refuseField } from '@wingcall/rules/errors.js';
import { FILE_AUDIENCE } from '@wingcall/rules/files/access.js';
import { mediaKindOf } from '@wingcall/rules/files/media.js';
import { TRACKS_PER_NUMBER } from '@wingcall/rules/music/tracks.js';

const inheritedFrom = (file) => pick(file, ['durationSec', ...FILE_AUDIENCE]);

// A track and its audio each take the other with them, so a write notes which are already going.
const leavingIn = new WeakMap();

export function noteLeaving(change, kind, rows) {
  if (!leavingIn.has(change)) leavingIn.set(change, new Set());
  for (const { id } of rows) leavingIn.get(change).add(`${kind}/${id}`);
}

const listStaying = async (change, kind, where) =>
  (await change.list(kind, where)).filter(({ id }) => !leavingIn.get(change)?.has(`${kind}/${id}`));

/** Removes rows that history could not bring back, or has no use for. */
export const removeForGood = async (change, kind, where) =>
  change.remove(kind, await listStaying(change, kind, where), { keepInHistory: false });

/** Checks a person's new or changed track. A new one takes its file's duration and audience. */
export async function prepareTrack(change, { row, values }) {
  if (!values.fileId) return values;
  const file = await change.load('files', values.fileId);
  if (file.purpose === 'chat') throw refuseField('fileId', 'A file from chat cannot be a track.');
  if (mediaKindOf(file) !== 'audio') throw new Refusal('unplayable');
  if (row) return values;

  const siblings = await change.list('tracks', { numberId: values.numberId });
  if (siblings.length >= TRACKS_PER_NUMBER) {
    const message = `A number can have ${TRACKS_PER_NUMBER} tracks at most.`;
    throw new Refusal('over_limit', { message });
  }
  return { ...values, ...inheritedFrom(file) };
}

/** Brings the tracks of these files into line with them. */
export async function followFiles(change, files) {
  if (files.length === 0) return;
  const inherited = new Map(files.map((file) => [file.id, inheritedFrom(file)]));
  const tracks = await change.list('tracks', { fileId: [...inherited.keys()] });
  await change.updateMany(
    'tracks',
    tracks
      .map((track) => [track, inherited.get(track.fileId)])
      .filter(([track, values]) => !sameValue(inheritedFrom(track), values))
  );
}

/** Removes audio that was uploaded for a track and is behind none. Anything in Files stays. */
export async function removeUnusedAudio(change, fileIds) {
  const tracks = await listStaying(change, 'tracks', { fileId: fileIds });
  const used = new Set(tracks.map(({ fileId }) => fileId));
  const unused = fileIds.filter((fileId) => !used.has(fileId));
  await removeForGood(change, 'files', { id: unused, purpose: 'track' });
}

export async function followReplacedAudio(change, pairs) {
  const replaced = pairs.filter(({ before, row }) => before && before.fileId !== row.fileId);
  if (replaced.length === 0) return;
  await followFiles(
    change,
    await change.list('files', { id: replaced.map(({ row }) => row.fileId) })
  );
  await removeUnusedAudio(
    change,
    replaced.map(({ before }) => before.fileId)
  );
}
