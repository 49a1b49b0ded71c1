import { pick, sameValue } from '../collections.js';

/** The fields of a patch, in the sets that merge as one. */
function unitsOf(resource, patch) {
  const groupOf = (field) => resource.groups.find((group) => group.includes(field));
  return [...new Set(Object.keys(patch).map((field) => groupOf(field) ?? [field]))];
}

const differs = (row, values, fields) =>
  fields.some((field) => values[field] !== undefined && !sameValue(row[field], values[field]));

/** The part of `values` that differs from the row. A group goes whole if any of it differs. */
export function changedFields(resource, row, values) {
  const fields = unitsOf(resource, values).filter((unit) => differs(row, values, unit));
  return Object.fromEntries(
    fields.flat().map((field) => [field, values[field] === undefined ? row[field] : values[field]])
  );
}

/**
 * Decides, field by field, what a patch changes.
 *
 * @param stamps The last write of each field: `{ seq, at, deviceId, userId }`.
 * @param edit `{ baseSeq, at, deviceId, userId }`. Without `baseSeq` nothing conflicts.
 * @returns The values to write, and each losing `{ values, userId, wasStored }`.
 */
export function mergePatch(resource, { row, stamps, patch, edit }) {
  const accepted = {};
  const lost = [];
  const isRival = (stamp) => stamp?.seq > edit.baseSeq && stamp.deviceId !== edit.deviceId;

  for (const unit of unitsOf(resource, patch)) {
    const rival = unit.map((field) => stamps[field]).find(isRival);
    const wins = !rival || edit.at >= rival.at;
    if (wins) Object.assign(accepted, pick(patch, unit));
    if (!rival || !differs(row, patch, unit)) continue;
    const { userId } = wins ? rival : edit;
    lost.push({ values: pick(wins ? row : patch, unit), userId, wasStored: wins });
  }
  return { accepted, lost };
}
