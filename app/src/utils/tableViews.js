import { groupBy } from '@wingcall/rules/collections.js';

/** Caches by the identity of the first argument, which for a table changes only with its rows. */
export function memoByIdentity(compute) {
  const cache = new WeakMap();
  return (source, key) => {
    if (!cache.has(source)) cache.set(source, new Map());
    const results = cache.get(source);
    if (!results.has(key)) results.set(key, compute(source, key));
    return results.get(key);
  };
}

const compareText = (a, b) => Number(a > b) - Number(a < b);
const inListOrder = (a, b) =>
  a.order - b.order || compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

export const NO_ROWS = Object.freeze([]);
export const sortedRows = memoByIdentity((table) => [...table.values()].sort(inListOrder));

/** A Map from each value of a field to its rows, in list order. */
export const rowsBy = memoByIdentity((table, field) => {
  const groups = groupBy(table.values(), (row) => row[field]);
  for (const rows of groups.values()) rows.sort(inListOrder);
  return groups;
});
