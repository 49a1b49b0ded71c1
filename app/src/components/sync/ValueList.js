import { pick } from '@wingcall/rules/collections.js';
import { departmentName } from '@wingcall/rules/departments.js';
import { RESOURCES } from '@wingcall/rules/resources.js';
import { ROLE_NAMES } from '@wingcall/rules/roles.js';
import { formatDuration } from '@wingcall/rules/time.js';
import { useDepartments } from '../../hooks/useProduction.js';
import { useVenueTime } from '../../hooks/useVenueTime.js';
import { capitalised, countOf } from '../../utils/wording.js';
import { Text } from '../kit/index.js';

const BOOKKEEPING = /^(key|sentPoints)$|(Id|Offset|Version)$/;
const NAMES = {
  durationSec: 'Duration',
  at: 'Time',
  body: 'Text',
  toUserIds: 'People',
  memberIds: 'People',
  recipientIds: 'People',
};

const nameOf = (field) =>
  NAMES[field] ??
  capitalised(
    field
      .replace(/^(is|to)(?=[A-Z])/, '')
      .replace(/[A-Z]/g, ' $&')
      .trim()
      .toLowerCase()
  );

function wordsFor(field, value, known) {
  if (Array.isArray(value)) {
    return field.endsWith('Ids')
      ? countOf(value.length, 'person', 'people')
      : value.map((item) => wordsFor(field, item, known)).join(', ');
  }
  if (value === null || value === '') return '';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'object')
    return readable(value, known, true)
      .map(([, words]) => words)
      .join(' · ');
  if (field.endsWith('Sec')) return formatDuration(value);
  if (/^at$|At$/.test(field)) return known.venueTime.dayAndTime(value);
  if (/departments?$/i.test(field)) return departmentName(known.departments, value);
  if (/roles?$/i.test(field)) return ROLE_NAMES[value];
  return /^(type|kind|status|visibility|genre|template)$/.test(field)
    ? capitalised(value)
    : String(value);
}

function readable(values, known, isWholeRow) {
  const isBlank = (value) => !value || value.length === 0;
  return Object.entries(values)
    .filter(([field, value]) => !BOOKKEEPING.test(field) && !(isWholeRow && isBlank(value)))
    .map(([field, value]) => [nameOf(field), wordsFor(field, value, known) || 'Empty']);
}

/** What people wrote in a row, as `[name, words]`. Of a whole row, blank ones are left out. */
export function useReadableValues(kind, values, isWholeRow) {
  const written = Object.keys(RESOURCES[kind].fields).filter(
    (field) => values?.[field] !== undefined
  );
  return readable(
    pick(values, written),
    { departments: useDepartments(), venueTime: useVenueTime() },
    isWholeRow
  );
}

/** What `useReadableValues` gives, one to a line. */
export default function ValueList({ values }) {
  return values.map(([name, words]) => (
    <Text key={name} selectable numberOfLines={8}>
      <Text tone="muted">{name}: </Text>
      {words}
    </Text>
  ));
}
