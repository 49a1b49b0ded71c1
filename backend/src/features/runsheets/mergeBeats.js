import { refuseField } from '@wingcall/rules/errors.js';
import { inheritedHeading, mergedFields } from '@wingcall/rules/runsheets/mergeBeats.js';
import { beats } from '@wingcall/rules/runsheets/resources.js';
import { changedFields } from '@wingcall/rules/sync/merge.js';

const KINDS_ON_A_BEAT = ['cards', 'anchors', 'notes'];

/** Moves all that hangs on one beat to another, which keeps its own title, place and line. */
export async function mergeBeats(change, beatId, intoId) {
  const merged = await change.load('beats', beatId);
  const kept = await change.load('beats', intoId);
  if (kept.id === merged.id || kept.runsheetId !== merged.runsheetId)
    throw refuseField('intoId', 'Choose another beat of the same runsheet.');

  await change.update('beats', kept, changedFields(beats, kept, mergedFields(kept, merged)));
  for (const kind of KINDS_ON_A_BEAT) {
    const rows = await change.list(kind, { beatId });
    await change.updateMany(
      kind,
      rows.map((row) => [row, { beatId: intoId }]),
      { isEdit: false }
    );
  }
  await change.remove('beats', [merged]);
  if (kept.bookAnchorId) await change.update('beats', kept, { bookAnchorId: kept.bookAnchorId });
  return change.find('beats', intoId);
}

/** A scene outlives its first beat. The gap has closed by now, so the next beat has that order. */
export async function passOnHeading(change, [gone, ...others]) {
  if (others.length > 0 || !(gone.act || gone.scene)) return;
  const inItsPlace = await change.list('beats', { runsheetId: gone.runsheetId, order: gone.order });
  const next = inItsPlace.find(({ id }) => id !== gone.id);
  if (next)
    await change.update('beats', next, changedFields(beats, next, inheritedHeading(next, gone)));
}
