import { groupBy } from '../../collections.js';
import { skipInStretches } from './skipInStretches.js';
import { plainWords } from './words.js';

// Eos's DURATION is the fade, not the time until the next cue, so it is no beat's duration.
const ROLES = new Map([
  ['target id', 'cueNumber'],
  ['label', 'text'],
  ['cue notes', 'text'],
  ['scene text', 'scene'],
  ['follow', 'followOn'],
]);

const isMarker = ({ cells }) => /^(start|end)_\w+$/i.test(cells[0].trim());
const isHeaderWith =
  (...wanted) =>
  ({ cells }) =>
    cells.some((cell) => /^\s*target/i.test(cell)) &&
    wanted.every((name) => cells.some((cell) => plainWords(cell) === name));

/** Folds parts into their cue, and moves each follow or hang onto the cue that it sets off. */
function foldCueList(rows, { column, cell }, numberPrefix) {
  const skipped = [];
  let isSetOff = false;

  const cues = [...groupBy(rows, (row) => cell(row, 'target id'))].map(([number, parts]) => {
    const cells = [...parts[0].cells];
    function write(name, value) {
      if (column(name) >= 0) cells[column(name)] = value;
    }
    const gathered = (name) =>
      [...new Set(parts.map((part) => cell(part, name)))].filter(Boolean).join(' · ');
    for (const name of ['label', 'cue notes', 'scene text']) write(name, gathered(name));
    write('target id', numberPrefix + number);
    write('follow', isSetOff ? 'Yes' : '');
    isSetOff = Boolean(gathered('follow'));
    for (const part of parts.slice(1))
      skipped.push({
        row: part.number,
        reason: `It is a part of cue ${number}, and is folded in.`,
      });
    return { number: parts[0].number, cells: Array.from(cells, (value) => value ?? '') };
  });
  return { cues, skipped };
}

/** An ETC Eos export as a worksheet for each cue list, or null if the rows are something else. */
export function eosCueLists(rows) {
  if (!rows.some(isHeaderWith('target type as text'))) return null;
  const start = rows.findIndex(isHeaderWith('target id', 'label'));
  if (start < 0) return [{ name: '', rows: [], known: {} }];
  const header = rows[start];
  const names = header.cells.map(plainWords);
  const column = (name) => names.indexOf(name);
  const cell = (row, name) => row.cells[column(name)]?.trim() ?? '';

  const end = rows.findIndex((row, index) => index > start && isMarker(row));
  const targets = rows.slice(start + 1, end < 0 ? undefined : end);
  const isCue = (row) => /^cue$/i.test(cell(row, 'target type as text')) && cell(row, 'target id');
  const cueRows = new Set(targets.filter(isCue));
  const others = skipInStretches(
    rows.filter((row) => row !== header && !cueRows.has(row)),
    'This is desk data, not a cue.'
  );

  const lists = [...groupBy(cueRows, (row) => cell(row, 'target list number') || '1')];
  return (lists.length > 0 ? lists : [['1', []]]).map(([list, listed], index) => {
    const { cues, skipped } = foldCueList(listed, { column, cell }, index > 0 ? `${list}/` : '');
    return {
      name: `Cue list ${list}`,
      rows: [header, ...cues],
      leftOut: () => [...others, ...skipped],
      known: {
        headerRow: header.number,
        columns: names.map((name) => ROLES.get(name) ?? 'ignore'),
        kind: { department: 'lighting', type: 'light' },
      },
    };
  });
}
