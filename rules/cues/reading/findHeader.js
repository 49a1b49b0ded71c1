import { looksLikeNumber, readHeading } from './words.js';

const ROWS_SEARCHED = 50;
const WEIGHTS = { cueNumber: 2, text: 2 };

export const filledCells = ({ cells }) => cells.map((cell) => cell.trim()).filter(Boolean);

export const isWide = (row) => filledCells(row).length > 1;

/** A column's first values, which are enough to tell what it holds. */
export const valuesIn = (rows, column) =>
  rows
    .slice(0, 200)
    .map(({ cells }) => cells[column]?.trim())
    .filter(Boolean);

export const shareOf = (values, test) => values.filter(test).length / (values.length || 1);

const holdsNumber = (row) =>
  filledCells(row).some((cell) => /\d/.test(cell) && looksLikeNumber(cell));

const meaningsIn = (row, kinds) =>
  filledCells(row).flatMap((cell) => readHeading(cell, kinds) ?? []);

/** How much a row reads as a header: 0 unless it names two different things and holds no number. */
function scoreOf(row, kinds) {
  if (holdsNumber(row)) return 0;
  const names = new Set(meaningsIn(row, kinds).map(({ role, kind }) => role ?? kind.department));
  return names.size < 2 ? 0 : [...names].reduce((sum, name) => sum + (WEIGHTS[name] ?? 1), 0);
}

/** A header mostly in words that we do not know: a known one, or words above a column of numbers. */
function plainHeader(rows, kinds) {
  const firstWide = rows.findIndex(isWide);
  const hasKnownWord = (row) =>
    filledCells(row).some(
      (cell) => !/\s.*\s/.test(cell) && WEIGHTS[readHeading(cell, kinds)?.role]
    );
  if (firstWide < 0) return rows.slice(0, 3).find(hasKnownWord);

  const [row, ...below] = rows.slice(firstWide);
  if (holdsNumber(row)) return undefined;
  const headsNumbers = (cell, column) =>
    cell.trim() &&
    !looksLikeNumber(cell.trim()) &&
    shareOf(valuesIn(below, column), looksLikeNumber) >= 0.8;
  const isHeader =
    hasKnownWord(row) || meaningsIn(row, kinds).length > 1 || row.cells.some(headsNumbers);
  return isHeader ? row : undefined;
}

/** `{ number, score }` of the row that names the columns. Its number is 0 if there is none. */
export function findHeader(rows, kinds) {
  const top = rows.slice(0, ROWS_SEARCHED);
  const best = top
    .map((row) => ({ number: row.number, score: scoreOf(row, kinds) }))
    .reduce((a, b) => (b.score > a.score ? b : a), { score: 0 });
  return best.score > 0 ? best : { number: plainHeader(top, kinds)?.number ?? 0, score: 0 };
}
