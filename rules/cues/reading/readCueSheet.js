import { groupBy } from '../../collections.js';
import { Refusal, refuseField } from '../../errors.js';
import { formatCount, LIMITS } from '../../limits.js';
import { usualType } from '../../runsheets/cardTypes.js';
import { columnLetter } from '../columnRoles.js';
import { shortened } from '../cueSheet.js';
import { EXPORT_COLUMNS, isExportHeader } from '../exportTable.js';
import { MOST_COLUMNS } from '../schemas.js';
import { eosCueLists } from './eos.js';
import { filledCells, findHeader, shareOf, valuesIn } from './findHeader.js';
import { gatherBeats } from './gatherBeats.js';
import { guessColumns } from './guessColumns.js';
import { createKindFinder } from './words.js';

const LIGHTING = { department: 'lighting', type: 'light' };
const CLEAR_HEADER = 4;

function checkSize(count, most, noun) {
  if (count <= most) return;
  throw new Refusal('over_limit', {
    message: `A cue sheet can have ${formatCount(most)} ${noun} at most, and this has ${formatCount(count)}.`,
  });
}

/** The first worksheet that is plainly a cue sheet, else the likeliest: covers come first too. */
function likeliestWorksheet(worksheets, kinds) {
  const scores = worksheets.map(
    ({ rows }) =>
      Math.min(findHeader(rows, kinds).score, CLEAR_HEADER) + Math.min(rows.length, 2) / 3
  );
  return scores.indexOf(scores.reduce((a, b) => Math.max(a, b), 0));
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

function layOut(sheet, given, { kinds, fileName }) {
  const { known = {} } = sheet;
  const headerRow = given.headerRow ?? known.headerRow ?? findHeader(sheet.rows, kinds).number;
  const header = sheet.rows.find(({ number }) => number === headerRow)?.cells ?? [];
  const above = sheet.rows.filter(({ number }) => number < headerRow);
  const rows = sheet.rows.filter(({ number }) => number > headerRow);
  const widthOf = (cells) => cells.findLastIndex((cell) => cell.trim()) + 1;
  const width = rows.reduce((most, { cells }) => Math.max(most, widthOf(cells)), widthOf(header));
  checkSize(rows.length, LIMITS.cueSheetRows, 'rows');
  checkSize(above.length, LIMITS.cueSheetRows, 'rows');
  checkSize(width, MOST_COLUMNS, 'columns');

  const names = Array.from({ length: width }, (_, index) => shortened(header[index] ?? '', 60));
  const isLiteral = isExportHeader(header);
  const guessed = guessColumns(names, rows, kinds);
  const exported = isLiteral ? EXPORT_COLUMNS.map(({ role }) => role) : undefined;
  const roles = given.columns ?? known.columns ?? exported ?? guessed.roles;
  const columns = names.map((name, index) => roles[index] ?? 'ignore');

  const numberColumn = columns.indexOf('cueNumber');
  const titles = [filledCells(above[0] ?? { cells: [] }).join(' '), sheet.name, fileName];
  const kind = known.kind ?? guessed.kind ?? impliedKind({ rows, columns, titles }, kinds);
  const department = given.department ?? kind.department;
  const isMostlyNumbered = shareOf(rows, ({ cells }) => cells[numberColumn]?.trim()) > 0.7;
  const mapping = {
    ...{ headerRow, columns, department },
    type: given.type ?? (department === kind.department ? kind.type : usualType(department)),
    unnumberedAreHeadings:
      numberColumn >= 0 &&
      (given.unnumberedAreHeadings ?? (isMostlyNumbered && !columns.includes('scene'))),
  };
  return { names, above, rows, mapping, isLiteral };
}

function whyNoCues({ rows, mapping }, skipped, isEos) {
  if (rows.length === 0 && isEos) return 'Export it from the desk again with Cues selected.';
  if (rows.length === 0)
    return mapping.headerRow
      ? `Nothing follows its header in row ${mapping.headerRow}.`
      : 'It is empty.';
  if (skipped.length === 0) return 'None of its columns holds a cue.';
  return `Row ${skipped[0].row} was skipped: ${skipped[0].reason}`;
}

/**
 * Reads cues from worksheets of the form `{ name, rows: [{ number, cells, days?, struck? }] }`, where
 * cells are text as shown. `given` is as much of the mapping as the person has chosen.
 */
export function readCueSheet(tables, { given = {}, departments, fileName = '' }) {
  const kinds = createKindFinder(departments);
  const worksheets = tables.flatMap(({ name, rows }) => {
    const filled = rows.filter((row) => filledCells(row).length > 0);
    return eosCueLists(filled) ?? { name, rows: filled };
  });
  const worksheet = given.worksheet ?? likeliestWorksheet(worksheets, kinds);
  const sheet = worksheets[worksheet];
  if (!sheet) throw refuseField('worksheet', 'That file has no such worksheet.');

  const table = layOut(sheet, given, { kinds, fileName });
  const { skipped, ...read } = gatherBeats(table, { departments, kinds });
  const reading = {
    worksheets: worksheets.map(({ name }) => name),
    topRows: sheet.rows.slice(0, 50).map((row) => ({
      row: row.number,
      text: shortened(filledCells(row).join(' · '), 120),
    })),
    columns: table.names.map((name, index) => ({
      letter: columnLetter(index),
      name,
      samples: [...new Set(valuesIn(table.rows, index))]
        .slice(0, 3)
        .map((value) => shortened(value, 40)),
    })),
    mapping: { worksheet, ...table.mapping },
    ...read,
    skipped: [
      ...table.above.map(({ number }) => ({ row: number, reason: 'It is above the header.' })),
      ...(sheet.leftOut?.() ?? []),
      ...skipped,
    ].sort((a, b) => a.row - b.row),
  };
  if (reading.cues.length > 0) return reading;
  const message = `That file has no cues. ${whyNoCues(table, skipped, Boolean(sheet.known))}`;
  throw new Refusal('no_cues', { message, reading });
}
