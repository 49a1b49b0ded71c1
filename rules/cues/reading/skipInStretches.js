/** One `{ row, lastRow?, reason }` for each unbroken run of rows: a desk's levels run to thousands. */
export function skipInStretches(rows, reason) {
  const stretches = [];
  for (const { number } of rows) {
    const last = stretches.at(-1);
    if (last && (last.lastRow ?? last.row) === number - 1) last.lastRow = number;
    else stretches.push({ row: number, reason });
  }
  return stretches;
}
