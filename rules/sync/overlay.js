import { groupBy } from '../collections.js';
import { childResourcesOf, RESOURCES } from '../resources.js';
import { byOrder } from './order.js';
import { draftTables } from './replica.js';

/**
 * The replica as it will be once the queued edits apply. An edit is `{ verb, kind, rowId, body }`;
 * a create also has the `row` to show meanwhile.
 */
export function overlayEdits(replica, edits) {
  if (edits.length === 0) return replica;
  const { tables, writable } = draftTables(replica.tables);
  let { vacated } = replica;
  const startingFamilies = {};
  const reordered = new Map();

  function siblingIds(resource, row) {
    const { kind, parentIdOf } = resource;
    const key = `${kind}/${parentIdOf(row)}`;
    if (!reordered.has(key)) {
      startingFamilies[kind] ??= groupBy(replica.tables[kind].values(), parentIdOf);
      const family = startingFamilies[kind].get(parentIdOf(row)) ?? [];
      reordered.set(key, { kind, ids: family.sort(byOrder).map(({ id }) => id) });
    }
    return reordered.get(key).ids;
  }

  function putIn(resource, row, afterId) {
    const ids = siblingIds(resource, row);
    const neighbour = ids.includes(afterId) || !(afterId in vacated) ? afterId : vacated[afterId];
    ids.splice(neighbour === null ? 0 : ids.indexOf(neighbour) + 1 || ids.length, 0, row.id);
  }

  function takeOut(resource, row) {
    const ids = siblingIds(resource, row);
    const index = ids.indexOf(row.id);
    const previousId = ids[index - 1] ?? null;
    ids.splice(index, 1);
    for (const [deletedId, afterId] of Object.entries(resource.keepsPlace ? vacated : {})) {
      if (afterId === row.id) vacated = { ...vacated, [deletedId]: previousId };
    }
    return previousId;
  }

  function remove(resource, row) {
    const previousId = resource.ordered && takeOut(resource, row);
    if (resource.keepsPlace) vacated = { ...vacated, [row.id]: previousId };
    dropWithChildren(resource.kind, new Set([row.id]));
  }

  function dropWithChildren(kind, ids) {
    for (const id of ids) writable(kind).delete(id);
    for (const child of ids.size > 0 ? childResourcesOf(kind) : []) {
      const orphans = [...tables[child.kind].values()].filter((row) =>
        ids.has(child.parentIdOf(row))
      );
      dropWithChildren(child.kind, new Set(orphans.map(({ id }) => id)));
    }
  }

  function put(resource, before, row, afterId) {
    const { kind, parent, ordered, parentIdOf } = resource;
    if (parent && !tables[parent.kind].has(parentIdOf(row))) return;
    const stays =
      before && parentIdOf(before) === parentIdOf(row) && [undefined, row.id].includes(afterId);
    if (ordered && !stays) {
      if (before) takeOut(resource, before);
      putIn(resource, row, afterId);
    }
    writable(kind).set(row.id, row);
  }

  for (const { verb, kind, rowId, row, body: { afterId, ...values } = {} } of edits) {
    const resource = RESOURCES[kind];
    const current = tables[kind].get(rowId);
    if (verb === 'create') {
      if (!current) put(resource, null, row, afterId);
    } else if (current && verb === 'delete') remove(resource, current);
    else if (current) put(resource, current, { ...current, ...values }, afterId);
  }

  for (const { kind, ids } of reordered.values()) {
    ids.forEach((id, order) => {
      const row = tables[kind].get(id);
      if (row && row.order !== order) writable(kind).set(id, { ...row, order });
    });
  }
  return { ...replica, tables, vacated };
}
