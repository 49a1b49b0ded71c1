import { cuesOf, departmentOfRole } from '../columnRoles.js';
import { cuesInCell } from './cells.js';
import { shareOf, valuesIn } from './findHeader.js';
import { readHeading } from './words.js';

const REPEATABLE = ['ignore', 'text', 'detail', 'trigger'];
const MARKS = ['followOn', 'cut', 'interval'];
const YES_OR_NO = /^(\D{1,12}|0|1)$/;

const holdsNumbers = ({ values }) =>
  shareOf(values, (value) => cuesInCell(value).every(({ text }) => !text)) >= 0.6;

const lettersIn = ({ values }) => values.join('').replace(/\P{L}/gu, '').length;

/** The role that a heading gives, unless the cells beneath it show that it meant something else. */
function borneOut(column, columns, kinds) {
  const { role, values } = column;
  const mostly = (pattern) => shareOf(values, (value) => pattern.test(value)) >= 0.5;
  const hasOtherText = columns.some((other) => other !== column && other.role === 'text');
  // A playback program's own types (MIDI, fade, group) say nothing about the department.
  if (role === 'type' && shareOf(values, kinds.named) < 0.5) return 'ignore';
  // A follow time belongs to the cue before the one that runs by itself.
  if (MARKS.includes(role) && !values.every((value) => YES_OR_NO.test(value))) return 'detail';
  if (role === 'cueNumber' && mostly(/\S\s+\D/) && !holdsNumbers(column))
    return hasOtherText ? 'trigger' : 'text';
  if (role === 'text' && hasOtherText && mostly(/^[\d:.]+$/)) return 'ignore';
  return role === 'beatTitle' && holdsNumbers(column) ? 'cueNumber' : role;
}

/** "#" often counts the rows beside the real "Cue" column. */
function keepOneOfEachRole(columns) {
  const saysCue = ({ name }) => /cue|q/i.test(name);
  const seen = new Set();
  for (const column of [...columns].sort((a, b) => saysCue(b) - saysCue(a))) {
    if (seen.has(column.role) && !REPEATABLE.includes(column.role)) column.role = 'ignore';
    if (column.role) seen.add(column.role);
  }
}

/**
 * Gives roles to the columns named after a department. One such column alone, as in "LX, Action",
 * is the sheet's number or text, and its kind is returned as the sheet's own.
 */
function placeDepartmentColumns(columns) {
  const has = (role) => columns.find((column) => column.role === role);
  const named = columns.filter(({ kind }) => kind);
  const [first, ...others] = named
    .filter(({ isNotes }) => !isNotes)
    .sort((a, b) => holdsNumbers(b) - holdsNumbers(a));
  for (const column of named) column.role = cuesOf(column.kind.department);
  if (!first) return undefined;

  const soleRole = holdsNumbers(first) ? 'cueNumber' : 'text';
  if (others.length === 0 && !has(soleRole)) {
    first.role = soleRole;
    return first.kind;
  }
  const isSameDepartment = ({ kind }) => kind.department === first.kind.department;
  if (others.length > 0 && others.every(isSameDepartment) && !has('cueNumber')) {
    for (const column of others) column.role = 'text';
    first.role = soleRole;
    return first.kind;
  }
  if (has('cueNumber') && (others.length > 0 || holdsNumbers(first)))
    has('cueNumber').role = has('beatNumber') ? 'ignore' : 'beatNumber';
  return undefined;
}

/** Finds by their contents the columns that no heading named. */
function fillGaps(columns, kinds, hasHeader) {
  const has = (role) => columns.some((column) => column.role === role);
  const unread = () => columns.filter(({ role, values }) => !role && values.length > 0);
  function claim(role, test, among = unread()) {
    const column = !has(role) && among.find(test);
    if (column) column.role = role;
  }
  const isByDepartment = columns.some(
    ({ role = '', isNotes }) => departmentOfRole(role) && !isNotes
  );
  const mostly = (test) => (column) => shareOf(column.values, test) >= 0.7;
  const varies = ({ values }) => new Set(values).size > values.length / 2;

  if (!has('type') && columns.length > 1) claim('department', mostly(kinds.named));
  if (!isByDepartment) claim('cueNumber', (column) => holdsNumbers(column) && varies(column));
  if (!hasHeader) {
    claim(
      'duration',
      mostly((value) => /^\d+(:\d\d){1,2}$/.test(value))
    );
    for (const column of unread().filter(lettersIn)) column.role = 'text';
  }
  const wordiestFirst = [...unread(), ...columns.filter(({ role }) => role === 'detail')].sort(
    (a, b) => lettersIn(b) - lettersIn(a)
  );
  if (!has('beatTitle')) claim('text', lettersIn, wordiestFirst);
}

/** `{ roles, kind? }`: a role for each column, and the kind of cue that the headings imply. */
export function guessColumns(names, rows, kinds) {
  const columns = names.map((name, index) => ({
    name,
    values: valuesIn(rows, index),
    ...readHeading(name, kinds),
  }));
  for (const column of columns) column.role = borneOut(column, columns, kinds);
  keepOneOfEachRole(columns);
  const kind = placeDepartmentColumns(columns);
  fillGaps(columns, kinds, names.some(Boolean));
  return { roles: columns.map(({ role }) => role ?? 'ignore'), kind };
}
