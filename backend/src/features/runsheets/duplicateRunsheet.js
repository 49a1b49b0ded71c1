import { randomUUID } from 'node:crypto';
import { copyTitle } from '@wingcall/rules/runsheets/resources.js';

/** Copies a runsheet whole. `duplicated` hooks copy what hangs on it, given old ids to new. */
export async function duplicateRunsheet(sync, change, runsheetId, values) {
  const original = await change.load('runsheets', runsheetId);
  const copy = await change.insert('runsheets', { title: copyTitle(original.title), ...values });
  const beats = await change.list('beats', { runsheetId });
  const cards = await change.list('cards', { beatId: beats.map(({ id }) => id) });

  const newIds = new Map([...beats, ...cards].map(({ id }) => [id, randomUUID()]));
  newIds.set(original.id, copy.id);
  const renewed = (row) => ({ ...row, id: newIds.get(row.id), createdAt: change.now });
  await change.insertMany(
    'beats',
    beats.map((beat) => ({ ...renewed(beat), runsheetId: copy.id, bookAnchorId: null }))
  );
  await change.insertMany(
    'cards',
    cards.map((card) => ({ ...renewed(card), beatId: newIds.get(card.beatId) }))
  );

  for (const hook of sync.hooksOf('runsheets', 'duplicated'))
    await hook(change, { beats, cards, newIds });
  return copy;
}
