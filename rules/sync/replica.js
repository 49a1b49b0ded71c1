import { groupBy } from '../collections.js';
import { RESOURCES } from '../resources.js';
import { shiftedOrder } from './order.js';

/**
 * A device's copy of one production. `tables` holds a Map of rows by id for each kind. `vacated`
 * gives, for each deleted beat, the live beat that it stood after (null at the top).
 */
export const EMPTY_REPLICA = {
  cursor: null,
  tables: Object.fromEntries(Object.keys(RESOURCES).map((kind) => [kind, new Map()])),
  vacated: {},
};

/** Copies a table when it is first written, so that untouched ones keep their identity. */
export function draftTables(original) {
  const tables = { ...original };
  function writable(kind) {
    if (tables[kind] === original[kind]) tables[kind] = new Map(original[kind]);
    return tables[kind];
  }
  return { tables, writable };
}

function applyShifts(table, resource, shifts) {
  const byParent = groupBy(shifts, (shift) => shift.parentId);
  for (const row of table.values()) {
    const steps = byParent.get(resource.parentIdOf(row)) ?? [];
    const order = steps.reduce((current, { ranges }) => shiftedOrder(current, ranges), row.order);
    if (order !== row.order) table.set(row.id, { ...row, order });
  }
}

/** The replica after a pull or live change that starts at its cursor. */
export function applyChanges(replica, { cursor, reset, rows, gone = {}, shifts = [], vacated }) {
  const base = reset ? EMPTY_REPLICA : replica;
  const { tables, writable } = draftTables(base.tables);

  // Shifts go first: the rows that arrive already carry their final order.
  for (const [kind, ofKind] of groupBy(shifts, (shift) => shift.kind)) {
    if (RESOURCES[kind]) applyShifts(writable(kind), RESOURCES[kind], ofKind);
  }
  for (const [kind, ids] of Object.entries(gone)) {
    for (const id of ids) writable(kind).delete(id);
  }
  for (const [kind, changed] of Object.entries(rows)) {
    for (const row of changed) writable(kind).set(row.id, row);
  }
  return { cursor, tables, vacated: vacated ? { ...base.vacated, ...vacated } : base.vacated };
}
