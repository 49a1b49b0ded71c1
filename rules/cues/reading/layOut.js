import { groupBy } from '../../collections.js';
import { Refusal } from '../../errors.js';
import { formatCount, LIMITS } from '../../limits.js';
import { usualType } from '../../runsheets/cardTypes.js';
import { shortened } from '../cueSheet.js';
import { EXPORT_COLUMNS, isExportHeader } from '../exportTable.js';
import { MOST_COLUMNS } from '../schemas.js';
import { filledCells, findHeader, isWide, shareOf, valuesIn } from './findHeader.js';
import { guessColumns } from './guessColumns.js';
import { looksLikeNumber } from './words.js';

const LIGHTING = { department: 'lighting', type: 'light' };

function checkSize(count, most, noun) {
  if (count <= most) return;
  throw new Refusal('over_limit', {
    message: `A cue sheet can have ${formatCount(most)} ${noun} at most, and this has ${formatCount(count)}.`,
  });
}

/** The kind that most rows name, else what the title or the worksheet's or file's name suggests. */
function impliedKind({ rows, columns, titles }, kinds) {
  const kindsIn = (role, find) => {
    const values = valuesIn(rows, columns.indexOf(role));
    const found = values.flatMap((value) => find(value) ?? []);
    return found.length >= values.length / 2 ? found : [];
  };
  const named = [
    ...kindsIn('department', kinds.named),
    ...kindsIn('type', kinds.named),
    ...kindsIn('cueNumber', kinds.ofNumber),
  ];
  const [commonest] = [...groupBy(named, ({ department }) => department).values()].sort(
    (a, b) => b.length - a.length
  );
  return commonest?.[0] ?? titles.map(kinds.inTitle).find(Boolean) ?? LIGHTING;
}

/** A cue is worse lost than a heading, so every unnumbered row must look like a title over cues. */
function unnumberedLookLikeHeadings(rows, columns) {
  const [numberColumn, textColumn] = [columns.indexOf('cueNumber'), columns.indexOf('text')];
  const isNumbered = (row) => Boolean(row?.cells[numberColumn]?.trim());
  const unnumbered = rows
    .map((row, index) => ({ row, text: row.cells[textColumn]?.trim(), next: rows[index + 1] }))
    .filter(({ row, text }) => text && !isNumbered(row));
  const isTitle = ({ text, next }) => isNumbered(next) && !/^\p{Ll}|\s\p{Ll}{4}/u.test(text);
  return (
    !columns.includes('scene') &&
    new Set(unnumbered.map(({ text }) => text)).size > 1 &&
    unnumbered.length < rows.length / 3 &&
    unnumbered.every(isTitle)
  );
}

/** Where the cues start: under the header, or with none, under any title. */
function firstRowIndex(rows, headerRow) {
  if (headerRow) return rows.filter(({ number }) => number <= headerRow).length;
  const isCue = (row) => isWide(row) || looksLikeNumber(filledCells(row)[0]);
  const first = rows.findIndex(isCue);
  return first > 0 && rows.filter(isWide).length >= first ? first : 0;
}

/** A worksheet's column `names`, its `rows` of cues, those `above` them, and the whole `mapping`. */
export function layOut(sheet, given, { kinds, fileName }) {
  const { known = {} } = sheet;
  const headerRow = given.headerRow ?? known.headerRow ?? findHeader(sheet.rows, kinds).number;
  const header = sheet.rows.find(({ number }) => number === headerRow)?.cells ?? [];
  const start = firstRowIndex(sheet.rows, headerRow);
  const above = sheet.rows.slice(0, start).filter(({ number }) => number !== headerRow);
  const rows = sheet.rows.slice(start);
  const widthOf = (cells) => cells.findLastIndex((cell) => cell.trim()) + 1;
  const width = rows.reduce((most, { cells }) => Math.max(most, widthOf(cells)), widthOf(header));
  checkSize(rows.length, LIMITS.cueSheetRows, 'rows');
  checkSize(width, MOST_COLUMNS, 'columns');

  const names = Array.from({ length: width }, (_, index) => shortened(header[index] ?? '', 60));
  const isLiteral = isExportHeader(header);
  // Headings such as "Act 2" stand alone in a row, and say nothing about their column.
  const guessed = guessColumns(
    names,
    shareOf(rows, isWide) > 0.4 ? rows.filter(isWide) : rows,
    kinds
  );
  const exported = isLiteral ? EXPORT_COLUMNS.map(({ role }) => role) : undefined;
  const roles = given.columns ?? known.columns ?? exported ?? guessed.roles;
  const columns = names.map((name, index) => roles[index] ?? 'ignore');

  const titles = [filledCells(above[0] ?? { cells: [] }).join(' '), sheet.name, fileName];
  const kind = known.kind ?? guessed.kind ?? impliedKind({ rows, columns, titles }, kinds);
  const department = given.department ?? kind.department;
  const mapping = {
    ...{ headerRow, columns, department },
    type: given.type ?? (department === kind.department ? kind.type : usualType(department)),
    unnumberedAreHeadings:
      columns.includes('cueNumber') &&
      (given.unnumberedAreHeadings ?? unnumberedLookLikeHeadings(rows, columns)),
  };
  return { names, above, rows, mapping, isLiteral };
}
