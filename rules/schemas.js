import { z } from 'zod';
import { formatCount, LIMITS } from './limits.js';

const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Makes line ends `\n` and removes what PostgreSQL cannot store: NUL and half surrogate pairs. */
export const cleanText = (value) =>
  value
    .replaceAll('\0', '')
    .replace(/\r\n?/g, '\n')
    .replace(SURROGATES, (match) => (match.length === 2 ? match : '\ufffd'));

const REQUIRED = 'Fill this in.';

const boundedString = (tidy, max, required) =>
  z
    .string({ error: ({ input }) => (input === undefined ? REQUIRED : 'This must be text.') })
    .overwrite((value) => tidy(cleanText(value)))
    .max(max, `Use at most ${formatCount(max)} characters.`)
    .refine((value) => !required || value.trim() !== '', REQUIRED);

/** Text that may span lines, kept as typed. */
export const text = (max = LIMITS.textChars, { required = false } = {}) =>
  boundedString((value) => value, max, required);

/** One trimmed line. */
export const line = (max = LIMITS.titleChars, { required = false } = {}) =>
  boundedString((value) => value.replace(/[\n\u2028\u2029]+/g, ' ').trim(), max, required);

export const id = z.guid('This must be a UUID.').toLowerCase();

const inCalendar = [(value) => value >= '1900' && value < '3000', 'Use a year from 1900 to 2999.'];

export const date = z.iso.date('Choose a date.').refine(...inCalendar);

/** An ISO 8601 instant, rewritten in UTC so that instants compare as text. */
export const instant = z.iso
  .datetime({ offset: true, error: 'Choose a date and time.' })
  .refine(...inCalendar)
  .transform((value) => new Date(value).toISOString());

/** A list without repeats. */
export const setOf = (item, max) =>
  z
    .array(item)
    .max(max, `Choose at most ${formatCount(max)}.`)
    .overwrite((items) => [...new Set(items)]);

export const withoutSpaces = (value) => value.replace(/\s+/g, '');

const NOT_AN_ADDRESS = 'Enter an email address, like name@example.com.';

export const email = z
  .string(NOT_AN_ADDRESS)
  .overwrite((value) => withoutSpaces(value).toLowerCase())
  .max(254, NOT_AN_ADDRESS)
  .pipe(z.email(NOT_AN_ADDRESS));

export const displayName = line(LIMITS.nameChars, { required: true });
export const departmentKey = line(40, { required: true });
