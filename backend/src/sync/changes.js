import { groupBy } from '@wingcall/rules/collections.js';
import { Refusal } from '@wingcall/rules/errors.js';
import { RESOURCES } from '@wingcall/rules/resources.js';
import { formatCursor, parseCursor } from '@wingcall/rules/sync/cursor.js';
import { Op, Transaction } from 'sequelize';

/** An operator renews `epoch` after a restore. The table's id catches most that they forget. */
export const EPOCH_SQL = 'epoch || production_counters.tableoid::text AS epoch';

/** The one visibility rule: the rows that this viewer may see, as they may see them. */
export function visibleRows(viewer, kind, rows) {
  const { isSameForEveryone, canSee, redact } = RESOURCES[kind];
  if (isSameForEveryone) return rows;
  return rows.filter((row) => canSee(viewer, row)).map((row) => redact(viewer, row));
}

/** One viewer's share of a stretch of changes. Rows that they never could see leave no trace. */
export function changesFor(viewer, { rows, departures, shifts, vacancies }) {
  const share = { rows: {}, gone: {} };
  for (const [kind, changed] of Object.entries(rows)) {
    const visible = visibleRows(viewer, kind, changed);
    if (visible.length > 0) share.rows[kind] = visible;
  }
  for (const [kind, ofKind] of groupBy(departures, (departure) => departure.kind)) {
    const seen = ofKind.filter(({ audience }) => RESOURCES[kind].canSee(viewer, audience));
    const ids = new Set(seen.map(({ rowId }) => rowId));
    for (const { id } of share.rows[kind] ?? []) ids.delete(id);
    if (ids.size > 0) share.gone[kind] = [...ids];
  }
  if (shifts.length > 0) share.shifts = shifts;
  if (vacancies.length > 0)
    share.vacated = Object.fromEntries(vacancies.map(({ id, afterId }) => [id, afterId]));
  return share;
}

export function createChangeReader({ database, tables, identity }) {
  const { Departure, Shift, Vacancy } = database.models;
  const changedKindsSql = Object.entries(tables)
    .map(
      ([kind, { name }]) =>
        `SELECT '${kind}' AS kind WHERE EXISTS (SELECT FROM ${name} WHERE "productionId" = $1 AND seq > $2)`
    )
    .join(' UNION ALL ');

  function inSnapshot(productionId, read) {
    const isolationLevel = Transaction.ISOLATION_LEVELS.REPEATABLE_READ;
    return database.transaction(
      async (transaction) => read(await positionOf(productionId, transaction), transaction),
      { isolationLevel }
    );
  }

  async function positionOf(productionId, transaction) {
    const statement = `SELECT seq, ${EPOCH_SQL} FROM production_counters WHERE id = $1`;
    const [position] = await database.prepared(statement, [productionId], transaction);
    if (!position) throw new Refusal('not_found');
    return position;
  }

  async function readSince(productionId, since, transaction) {
    const where = { productionId, seq: { [Op.gt]: since } };
    const log = (model, attributes) =>
      model.findAll({ where, attributes, order: ['id'], transaction, raw: true });
    const rows = {};
    for (const { kind } of await database.sql(
      changedKindsSql,
      [productionId, since],
      transaction
    )) {
      rows[kind] = await tables[kind].select(where, transaction);
    }
    return {
      rows,
      departures: since ? await log(Departure, ['kind', 'rowId', 'audience']) : [],
      shifts: since ? await log(Shift, ['kind', 'parentId', 'ranges']) : [],
      vacancies: await log(Vacancy, ['id', 'afterId']),
    };
  }

  return {
    positionOf,

    /** Unfiltered, for the live feed to share out. */
    load: (productionId, since) =>
      inSnapshot(productionId, async (position, transaction) => ({
        position,
        summary: await readSince(productionId, since, transaction),
      })),

    pull: (actor, productionId, cursor) =>
      inSnapshot(productionId, async (position, transaction) => {
        const viewer = await identity.viewerOf(actor, productionId, transaction);
        const since = parseCursor(cursor);
        const reset =
          since?.epoch !== position.epoch ||
          since.seq > position.seq ||
          since.seq < viewer.accessSeq;
        const summary = await readSince(productionId, reset ? 0 : since.seq, transaction);
        return { cursor: formatCursor(position), reset, ...changesFor(viewer, summary) };
      }),
  };
}
