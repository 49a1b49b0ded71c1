import { Refusal, refuseField } from '../../errors.js';
import { columnLetter } from '../columnRoles.js';
import { shortened } from '../cueSheet.js';
import { eosCueLists } from './eos.js';
import { filledCells, findHeader, valuesIn } from './findHeader.js';
import { gatherBeats } from './gatherBeats.js';
import { layOut } from './layOut.js';
import { skipInStretches } from './skipInStretches.js';
import { createKindFinder } from './words.js';

const CLEAR_HEADER = 4;

/** The first worksheet that is plainly a cue sheet, else the likeliest: covers come first too. */
function likeliestWorksheet(worksheets, kinds) {
  const scores = worksheets.map(
    ({ rows }) =>
      Math.min(findHeader(rows, kinds).score, CLEAR_HEADER) + Math.min(rows.length, 2) / 3
  );
  return scores.indexOf(scores.reduce((a, b) => Math.max(a, b), 0));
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
      ...skipInStretches(table.above, 'This is above the table.'),
      ...(sheet.leftOut?.() ?? []),
      ...skipped,
    ].sort((a, b) => a.row - b.row),
  };
  if (reading.cues.length > 0) return reading;
  const message = `That file has no cues. ${whyNoCues(table, skipped, Boolean(sheet.known))}`;
  throw new Refusal('no_cues', { message, reading });
}
