import { randomUUID } from 'node:crypto';
import { pick, sameValue } from '@wingcall/rules/collections.js';
import { Refusal } from '@wingcall/rules/errors.js';
import { childResourcesOf, RESOURCES } from '@wingcall/rules/resources.js';
import { shiftedOrder } from '@wingcall/rules/sync/order.js';
import { createOrdering } from './ordering.js';

/**
 * The tools of one write, made under the production's lock. They stamp rows, keep order, cascade,
 * write history and run hooks, but do not authorise: `edits.js` and the features do that.
 *
 * @param scope `{ productionId, seq, transaction, viewer, edit, now }`. Jobs have no viewer.
 */
export function createChange({ database, tables, hooksOf }, scope) {
  const { productionId, seq, transaction, viewer, edit, now } = scope;
  const written = {};
  const shifts = [];
  const departures = [];

  const ordering = createOrdering({ database, tables }, scope, (shift) => {
    shifts.push(shift);
    for (const row of written[shift.kind]?.values() ?? []) {
      if (RESOURCES[shift.kind].parentIdOf(row) === shift.parentId)
        row.order = shiftedOrder(row.order, shift.ranges);
    }
  });

  function insertInto(table, records) {
    if (records.length === 0) return null;
    const stamped = records.map((record) => ({ productionId, seq, ...record }));
    const columns = Object.keys(stamped[0]).map((column) => `"${column}"`);
    return database.prepared(
      `INSERT INTO ${table} (${columns}) SELECT ${columns} FROM jsonb_populate_recordset(NULL::${table}, $1)`,
      [JSON.stringify(stamped)],
      transaction
    );
  }

  function depart({ kind, audience }, rows) {
    const records = rows.map((row) => ({ kind, rowId: row.id, audience: pick(row, audience) }));
    for (const record of records) departures.push(record);
    return insertInto('departures', records);
  }

  async function finishWrite(kind, stored, befores, ids) {
    written[kind] ??= new Map();
    for (const row of stored) written[kind].set(row.id, row);
    const latest = () => ids.map((id) => written[kind].get(id));
    const pairs = latest().map((row, index) => ({ before: befores[index] ?? null, row }));
    for (const hook of hooksOf(kind, 'written')) await hook(change, pairs);
    return latest();
  }

  async function erase(resource, rows, reason) {
    if (rows.length === 0) return;
    const { kind } = resource;
    const ids = rows.map(({ id }) => id);
    for (const hook of hooksOf(kind, 'removing')) await hook(change, rows);
    for (const child of childResourcesOf(kind)) {
      await erase(
        child,
        await change.list(child.kind, { [child.parent.field]: ids }),
        reason && 'cascade'
      );
    }
    await tables[kind].destroy({ productionId, id: ids }, transaction);
    for (const id of ids) written[kind]?.delete(id);
    await depart(resource, rows);
    if (reason)
      await change.remember(
        kind,
        rows.map((row) => ({ row, values: row, reason }))
      );
  }

  async function moveTo(resource, row, { afterId, order }) {
    if (afterId !== undefined) await ordering.moveAfter(resource, row, afterId);
    else if (order !== undefined) await ordering.moveTo(resource, row, order);
  }

  const change = {
    ...scope,

    list: (kind, where) => tables[kind].select({ ...where, productionId }, transaction),
    find: (kind, id) => tables[kind].find({ productionId, id }, transaction),

    /** The row as it was when last deleted, if history has it. */
    async findDeleted(kind, rowId) {
      const deletion = await database.models.HistoryEntry.findOne({
        where: { productionId, kind, rowId, reason: ['deleted', 'cascade'] },
        order: [['seq', 'DESC']],
        transaction,
        raw: true,
      });
      return deletion?.values ?? null;
    },

    /** The row, or a 404 if it is missing or hidden from the viewer. */
    async load(kind, id) {
      const row = await change.find(kind, id);
      if (row && (!viewer || RESOURCES[kind].canSee(viewer, row))) return row;
      throw new Refusal('not_found', {
        message: `That ${RESOURCES[kind].noun} is no longer here.`,
      });
    },

    /** Ordered rows go last in their parents, in the order given. */
    async insertMany(kind, values) {
      if (values.length === 0) return [];
      const stamp = { productionId, seq, updatedAt: now };
      const rows = values.map((row) => ({
        createdAt: now,
        ...row,
        id: row.id ?? randomUUID(),
        ...stamp,
      }));
      await ordering.numberAtEnd(RESOURCES[kind], rows);
      return finishWrite(
        kind,
        await tables[kind].insert(rows, transaction),
        [],
        rows.map(({ id }) => id)
      );
    },

    async insert(kind, values, place = {}) {
      const [row] = await change.insertMany(kind, [values]);
      await moveTo(RESOURCES[kind], row, place);
      return row;
    },

    /**
     * Takes `[row, patch]` pairs. An empty patch only stamps the row, so that clients get it again.
     * A consequence of another write is no edit: nobody's own edit conflicts with it.
     */
    async updateMany(kind, pairs, { isEdit = true } = {}) {
      if (pairs.length === 0) return [];
      const resource = RESOURCES[kind];
      const befores = pairs.map(([row]) => written[kind]?.get(row.id) ?? row);
      const afters = pairs.map(([, patch], index) => ({ ...befores[index], ...patch }));
      const differsIn = (valueOf) => (row, index) =>
        !sameValue(valueOf(befores[index]), valueOf(afters[index]));

      const changesParent = differsIn(resource.parentIdOf);
      const rehomed = afters.filter(changesParent);
      if (rehomed.length > 0) {
        if (resource.ordered) await ordering.takeOut(resource, befores.filter(changesParent));
        await ordering.numberAtEnd(resource, rehomed, { except: rehomed.map(({ id }) => id) });
        const places = rehomed.map(({ id, order }) => ({ id, productionId, order, stamps: {} }));
        if (resource.ordered) await tables[kind].update(places, transaction);
      }
      await depart(resource, befores.filter(differsIn((row) => pick(row, resource.audience))));

      const stamp = {
        seq,
        at: edit.at,
        deviceId: viewer?.deviceId ?? null,
        userId: viewer?.userId ?? null,
      };
      const fields = [...new Set(pairs.flatMap(([, patch]) => Object.keys(patch)))];
      const updates = pairs.map(([{ id }, patch], index) => ({
        ...pick(afters[index], fields),
        ...{ id, productionId, seq, updatedAt: now },
        stamps: Object.fromEntries(Object.keys(isEdit ? patch : {}).map((field) => [field, stamp])),
      }));
      return finishWrite(
        kind,
        await tables[kind].update(updates, transaction),
        befores,
        updates.map(({ id }) => id)
      );
    },

    /** A `place` is an `order`, or an `afterId` (null is the top). A new parent alone puts it last. */
    async update(kind, before, patch, place = {}) {
      const [row] = await change.updateMany(kind, [[before, patch]]);
      await moveTo(RESOURCES[kind], row, place);
      return row;
    },

    /** `ids` is every row of that parent. */
    reorder: (kind, parentId, ids) => ordering.reorder(RESOURCES[kind], parentId, ids),

    async remove(kind, rows, { keepInHistory = true } = {}) {
      if (RESOURCES[kind].ordered) await ordering.takeOut(RESOURCES[kind], rows);
      await erase(RESOURCES[kind], rows, keepInHistory && 'deleted');
    },

    /** Adds `{ row, values, reason, authorId? }` entries to history, for the row's audience. */
    remember: (kind, entries) =>
      insertInto(
        'history_entries',
        entries.map(({ row, values, reason, authorId = viewer?.userId ?? null }) => ({
          ...{ id: randomUUID(), kind, rowId: row.id, reason, values, authorId, at: now },
          parentId: RESOURCES[kind].parentIdOf(row) ?? productionId,
          audience: pick(row, RESOURCES[kind].audience),
        }))
      ),

    /** Keeps in history what `[row, patch]` pairs are about to overwrite. */
    rememberReplaced: (kind, pairs) =>
      change.remember(
        kind,
        pairs.flatMap(([row, patch]) => {
          const fields = Object.keys(patch).filter((field) => !sameValue(row[field], patch[field]));
          const values = pick(row, fields);
          return fields.length > 0 ? { row, values, reason: 'conflict', authorId: null } : [];
        })
      ),
  };

  /** Logs the renumberings, and sums the change up for this process's live feed. */
  async function finish() {
    await insertInto('shifts', shifts);
    const rows = Object.entries(written).map(([kind, byId]) => [kind, [...byId.values()]]);
    return { rows: Object.fromEntries(rows), shifts, departures, vacancies: ordering.vacancies };
  }
  return { change, finish };
}
