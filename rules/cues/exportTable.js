import { departmentName } from '../departments.js';
import { CARD_TYPES } from '../runsheets/cardTypes.js';
import { formatDuration } from '../time.js';
import { cueSheetLines } from './cueSheet.js';

/** A cell that a spreadsheet might run, or that would read back as the escape of one. */
export const FORMULA = /^['\s]*[=+\-@＝＋－＠]|^'*[\t\r\n]/;

export const unescapeFormula = (cell) =>
  cell.startsWith("'") && FORMULA.test(cell.slice(1)) ? cell.slice(1) : cell;

const yes = (isSo) => (isSo ? 'Yes' : '');

// With hours, since a spreadsheet takes "1:30" for an hour and a half.
const duration = ({ durationSec }) =>
  durationSec === null ? '' : formatDuration(durationSec, { withHours: true });

/** Each column's heading, its role on the way back in, and its cell for a line. */
export const EXPORT_COLUMNS = [
  ['Cue', 'cueNumber', ({ card }) => card?.cueNumber],
  ['Department', 'department', ({ card }, all) => card && departmentName(all, card.department)],
  ['Type', 'type', ({ card }) => card && CARD_TYPES[card.type].name],
  ['What happens', 'text', ({ card }) => card?.text],
  ['Trigger', 'trigger', ({ beat }) => beat.trigger],
  ['Line in the Book', 'ignore', ({ beat, calledOn }) => beat.bookAnchorId && calledOn],
  ['Follow-on', 'followOn', ({ card }) => yes(card?.isFollowOn)],
  ['Cut', 'cut', ({ card }) => yes(card?.isCut)],
  ['Beat number', 'beatNumber', ({ index }) => String(index + 1)],
  ['Beat', 'beatTitle', ({ beat }) => beat.title],
  ['Act', 'act', ({ section }) => section.act],
  ['Scene', 'scene', ({ section }) => section.scene],
  ['Beat duration', 'duration', ({ beat }) => duration(beat)],
  ['Interval', 'interval', ({ beat }) => yes(beat.isInterval)],
].map(([heading, role, cellOf]) => ({ heading, role, cellOf }));

/** A header and a row for each cue. With no filter, a beat without cards has a row as well. */
export function exportTable(steps, filter, departments) {
  const isWhole = !filter.department && !filter.type;
  const lines = steps.flatMap((step) =>
    isWhole && step.cards.length === 0 ? [step] : cueSheetLines([step], filter)
  );
  return [
    EXPORT_COLUMNS.map(({ heading }) => heading),
    ...lines.map((line) => EXPORT_COLUMNS.map(({ cellOf }) => cellOf(line, departments) ?? '')),
  ];
}

/** Our own export is read to the letter, with none of the guesses that other sheets need. */
export const isExportHeader = (cells) =>
  EXPORT_COLUMNS.every(
    ({ heading }, index) => cells[index]?.trim().toLowerCase() === heading.toLowerCase()
  );
