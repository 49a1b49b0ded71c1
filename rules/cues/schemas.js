import { z } from 'zod';
import { formatCount, LIMITS } from '../limits.js';
import { beats, cards } from '../runsheets/resources.js';
import { departmentKey, id } from '../schemas.js';
import { COLUMN_ROLES, departmentOfRole } from './columnRoles.js';

export const MOST_COLUMNS = 200;
export const PAPERS = ['A4', 'Letter'];

const role = z
  .string()
  .refine(
    (value) =>
      Object.keys(COLUMN_ROLES).includes(value) ||
      departmentKey.safeParse(departmentOfRole(value)).success,
    'That is not something a column can hold.'
  );

/** How to read a file. Whatever is left out is guessed. */
export const mappingSchema = z
  .object({
    worksheet: z.int().min(0),
    headerRow: z.int().min(0),
    columns: z.array(role).max(MOST_COLUMNS),
    department: departmentKey,
    type: cards.fields.type,
    unnumberedAreHeadings: z.boolean(),
  })
  .partial();

// The length is checked first, so that a list far over the limit is refused without being read.
const rowsOf = (row) =>
  z
    .array(z.unknown())
    .max(LIMITS.cueSheetRows, `An import has at most ${formatCount(LIMITS.cueSheetRows)} rows.`)
    .pipe(z.array(row));

const place = { afterId: id.nullable().optional() };
const ownCards = rowsOf(cards.createSchema.omit({ beatId: true })).default([]);

export const importSchema = z.object({
  beats: rowsOf(
    beats.createSchema.omit({ runsheetId: true }).extend({ ...place, cards: ownCards })
  ),
  cards: rowsOf(cards.createSchema.extend(place)).default([]),
  changedBeats: rowsOf(beats.patchSchema.extend({ id })).default([]),
  changedCards: rowsOf(cards.patchSchema.omit({ beatId: true }).extend({ id })).default([]),
  removedBeatIds: rowsOf(id).default([]),
  removedCardIds: rowsOf(id).default([]),
  baseVersion: z.string().optional(),
});

/** Differs once any of a runsheet's beats and cards is added, changed, moved or deleted. */
export const versionOf = (rows) =>
  `${rows.length}.${rows.reduce((latest, { seq }) => Math.max(latest, seq), 0)}`;

const unlessBlank = (schema) => z.preprocess((value) => value || undefined, schema.optional());

export const exportSchema = z.object({
  department: unlessBlank(departmentKey),
  type: unlessBlank(cards.fields.type),
  paper: unlessBlank(z.enum(PAPERS, 'Choose A4 or Letter.')),
});
