import { randomUUID } from 'node:crypto';
import { groupBy } from '@wingcall/rules/collections.js';
import { versionOf } from '@wingcall/rules/cues/schemas.js';
import { withDepartmentKey } from '@wingcall/rules/departments.js';
import { Refusal } from '@wingcall/rules/errors.js';
import { beats, cards } from '@wingcall/rules/runsheets/resources.js';

/** Looks rows up among the runsheet's own, so that an import can reach no other's. */
function finderOf({ noun }, rows) {
  const byId = new Map(rows.map((row) => [row.id, row]));
  return (id) => {
    if (byId.has(id)) return byId.get(id);
    throw new Refusal('not_found', { message: `That ${noun} is not in this runsheet.` });
  };
}

/** Old and new rows in their final order. New ones with the same `afterId` keep the order given. */
function interleave(resource, existing, added) {
  const find = finderOf(resource, existing);
  const following = groupBy(added, ({ afterId }) => afterId && find(afterId).id);
  const after = (id) => following.get(id) ?? [];
  return [
    ...after(null),
    ...existing.flatMap((row) => [row, ...after(row.id)]),
    ...after(undefined),
  ];
}

function patchPairs(resource, rows, patches) {
  const find = finderOf(resource, rows);
  return [...groupBy(patches, ({ id }) => id).values()].map((same) => {
    const { id, ...patch } = Object.assign({}, ...same);
    return [find(id), patch];
  });
}

/** Numbers the cards of many beats in one statement, where `change.reorder` takes one beat. */
async function orderCards(change, families) {
  const beatId = families.map(([first]) => first.beatId);
  const stored = new Map((await change.list('cards', { beatId })).map((row) => [row.id, row]));
  const pairs = families.flatMap((family) =>
    family.flatMap(({ id }) => stored.get(id) ?? []).map((row, order) => [row, { order }])
  );
  await change.updateMany(
    'cards',
    pairs.filter(([row, { order }]) => row.order !== order),
    { isEdit: false }
  );
}

/** Applies an import inside one write, so that all of it happens or none. */
export async function applyImport(change, runsheetId, plan) {
  await change.load('runsheets', runsheetId);
  const oldBeats = await change.list('beats', { runsheetId });
  const oldCards = await change.list('cards', { beatId: oldBeats.map(({ id }) => id) });
  if (plan.baseVersion && plan.baseVersion !== versionOf([...oldBeats, ...oldCards]))
    throw new Refusal('runsheet_changed');

  const { departments } = await change.find('productions', change.productionId);
  const keyed = (card) => withDepartmentKey(departments, card);
  const newBeats = plan.beats.map((beat) => beats.build({ ...beat, runsheetId, id: randomUUID() }));
  const joining = plan.cards.map((card) => cards.build({ ...card, id: randomUUID() }));
  const newCards = newBeats
    .flatMap((beat) => beat.cards.map((card) => cards.build({ ...card, beatId: beat.id })))
    .concat(joining);
  const removedBeats = new Set(plan.removedBeatIds.map(finderOf(beats, oldBeats)));
  const beatOrder = interleave(beats, oldBeats, newBeats)
    .filter((beat) => !removedBeats.has(beat))
    .map(({ id }) => id);
  const cardsByBeat = groupBy(oldCards, ({ beatId }) => beatId);
  const findKept = finderOf(
    beats,
    oldBeats.filter((beat) => !removedBeats.has(beat))
  );
  const families = [...groupBy(joining, ({ beatId }) => findKept(beatId).id)].map(([id, added]) =>
    interleave(cards, cardsByBeat.get(id) ?? [], added)
  );
  const removed = [...new Set(plan.removedCardIds)].map(finderOf(cards, oldCards));
  const changedCards = patchPairs(cards, oldCards, plan.changedCards.map(keyed));
  const changedBeats = patchPairs(beats, oldBeats, plan.changedBeats);

  for (const [kind, pairs] of Object.entries({ beats: changedBeats, cards: changedCards })) {
    await change.rememberReplaced(kind, pairs);
    await change.updateMany(kind, pairs);
  }
  await change.remove('cards', removed);
  await change.remove('beats', [...removedBeats]);
  await change.insertMany(
    'beats',
    newBeats.map((beat) => ({ ...beat, cards: undefined }))
  );
  await change.reorder('beats', runsheetId, beatOrder);
  await change.insertMany('cards', newCards.map(keyed));
  await orderCards(change, families);

  return {
    beats: newBeats.length,
    cards: newCards.length,
    changedCards: changedCards.length,
    removedCards: removed.length,
  };
}
