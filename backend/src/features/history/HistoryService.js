import { groupBy } from '@wingcall/rules/collections.js';
import { parseOrRefuse, Refusal } from '@wingcall/rules/errors.js';
import { childResourcesOf, RESOURCES } from '@wingcall/rules/resources.js';
import { byOrder } from '@wingcall/rules/sync/order.js';
import { Op } from 'sequelize';

const PAGE_SIZE = 500;
const LATEST_FIRST = [['seq', 'DESC']];

/** Lost and deleted values, for those who could see them then and can see their row now. */
export function createHistoryService({ database, sync }) {
  const { HistoryEntry } = database.models;

  /** Each row as it stands, or as it was when last deleted, with that entry as `deletionId`. */
  async function latestRows(productionId, entries, transaction) {
    const latest = new Map();
    for (const [kind, ofKind] of groupBy(entries, (entry) => entry.kind)) {
      const ids = [...new Set(ofKind.map(({ rowId }) => rowId))];
      const where = { productionId, kind, rowId: ids, reason: ['deleted', 'cascade'] };
      const deletions = await HistoryEntry.findAll({
        where,
        order: ['seq'],
        transaction,
        raw: true,
      });
      for (const { id, rowId, values } of deletions)
        latest.set(kind + rowId, { row: values, deletionId: id });
      const rows = await sync.tables[kind].select({ productionId, id: ids }, transaction);
      for (const row of rows) latest.set(kind + row.id, { row });
    }
    return latest;
  }

  async function read(viewer, where, transaction) {
    const { productionId } = viewer;
    const entries = await HistoryEntry.findAll({
      where: { ...where, productionId },
      order: LATEST_FIRST,
      transaction,
      raw: true,
    });
    const latest = await latestRows(productionId, entries, transaction);

    return entries.flatMap(({ audience, values, ...entry }) => {
      const { canSee, redact, canCreate, canUpdate, canDelete } = RESOURCES[entry.kind];
      const { row, deletionId } = latest.get(entry.kind + entry.rowId) ?? {};
      if (!row || !canSee(viewer, audience) || !canSee(viewer, row)) return [];
      const canRestore =
        entry.reason === 'conflict'
          ? !deletionId && canUpdate?.(viewer, row, values)
          : entry.id === deletionId && canCreate?.(viewer, values) && canDelete?.(viewer, values);
      return { ...entry, values: redact(viewer, values), canRestore: Boolean(canRestore) };
    });
  }

  async function restoreChildren(change, kind, parentIds, seq) {
    const { productionId, transaction } = change;
    for (const child of parentIds.length > 0 ? childResourcesOf(kind) : []) {
      if (!child.canCreate) continue;
      const where = { productionId, seq, kind: child.kind, parentId: parentIds, reason: 'cascade' };
      const entries = await HistoryEntry.findAll({ where, transaction, raw: true });
      const rows = await change.insertMany(
        child.kind,
        entries.map(({ values }) => values).sort(byOrder)
      );
      await restoreChildren(
        change,
        child.kind,
        rows.map(({ id }) => id),
        seq
      );
    }
  }

  async function undelete(change, { kind, values, seq }) {
    const { parent, parentIdOf } = RESOURCES[kind];
    if (parent) await change.load(parent.kind, parentIdOf(values));
    await change.insert(kind, values, { order: values.order });
    await restoreChildren(change, kind, [values.id], seq);
  }

  return {
    /** A page counts only what the viewer sees, and ends between changes, where the next begins. */
    async list(viewer, { beforeSeq = Number.MAX_SAFE_INTEGER, ...ids }) {
      const matches = Object.entries(ids).map(([column, id]) => ({ [column]: id }));
      const between = (from, before) => ({
        ...(matches.length > 0 && { [Op.or]: matches }),
        productionId: viewer.productionId,
        seq: { [Op.gte]: from, [Op.lt]: before },
      });
      let page = [];
      for (let before = beforeSeq; before > 0 && page.length < PAGE_SIZE;) {
        const last = await HistoryEntry.findOne({
          where: between(0, before),
          attributes: ['seq'],
          order: LATEST_FIRST,
          offset: PAGE_SIZE - 1,
        });
        const from = last?.seq ?? 0;
        page = page.concat(await read(viewer, between(from, before)));
        before = from;
      }
      return page;
    },

    async restore(change, id) {
      const [entry] = await read(change.viewer, { id }, change.transaction);
      if (!entry) throw new Refusal('not_found');
      if (!entry.canRestore)
        throw new Refusal('forbidden', { message: 'You cannot restore that now.' });
      if (entry.reason !== 'conflict') return undelete(change, entry);

      const { kind, rowId, values } = entry;
      const patch = parseOrRefuse(RESOURCES[kind].patchSchema, values);
      // What a restore replaces can be restored in turn.
      await change.rememberReplaced(kind, [[await change.load(kind, rowId), patch]]);
      await sync.edits.update(change, kind, rowId, patch);
    },
  };
}
