export const byOrder = (a, b) => a.order - b.order;

/**
 * Describes a renumbering without naming any row, as sorted `[from, to, by]` ranges of old orders.
 * `moves` is `[oldOrder, newOrder]` for each row that stays, sorted by old order.
 */
export function toRanges(moves) {
  const ranges = [];
  for (const [before, after] of moves) {
    const last = ranges.at(-1);
    if (last?.[1] === before - 1 && last[2] === after - before) last[1] = before;
    else if (after !== before) ranges.push([before, before, after - before]);
  }
  return ranges;
}

/** Where a renumbering puts the row that had this order. */
export function shiftedOrder(order, ranges) {
  let low = 0;
  let high = ranges.length - 1;
  while (low <= high) {
    const middle = (low + high) >> 1;
    const [from, to, by] = ranges[middle];
    if (order < from) high = middle - 1;
    else if (order > to) low = middle + 1;
    else return order + by;
  }
  return order;
}
