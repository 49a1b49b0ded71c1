import { groupBy } from '../../collections.js';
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
const isTargetHeader = ({ cells }) =>
  /^\s*target/i.test(cells.find(Boolean)) &&
  ['target type as text', 'target id', 'label'].every((name) =>
    cells.some((cell) => plainWords(cell) === name)
  );

/** One entry for each stretch of rows left out for one reason: levels can run to thousands. */
function inStretches(skipped) {
  const stretches = [];
  for (const { row, reason } of skipped) {
    const last = stretches.at(-1);
    if (last?.reason === reason && (last.lastRow ?? last.row) === row - 1) last.lastRow = row;
    else stretches.push({ row, reason });
  }
  return stretches;
}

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
  const start = rows.findIndex(isTargetHeader);
  if (start < 0) return null;
  const header = rows[start];
  const names = header.cells.map(plainWords);
  const column = (name) => names.indexOf(name);
  const cell = (row, name) => row.cells[column(name)]?.trim() ?? '';

  const end = rows.findIndex((row, index) => index > start && isMarker(row));
  const targets = rows.slice(start + 1, end < 0 ? undefined : end);
  const isCue = (row) => /^cue$/i.test(cell(row, 'target type as text')) && cell(row, 'target id');
  const cueRows = new Set(targets.filter(isCue));
  const others = inStretches(
    rows
      .filter((row) => row !== header && !cueRows.has(row))
      .map(({ number }) => ({ row: number, reason: 'It is desk data, not a cue.' }))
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
