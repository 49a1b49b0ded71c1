import { z } from 'zod';
import { parseOrRefuse, Refusal } from '../errors.js';
import { formatCount } from '../limits.js';
import { beats, cards } from '../runsheets/resources.js';
import { departmentKey, id } from '../schemas.js';
import { COLUMN_ROLES, departmentOfRole } from './columnRoles.js';

const MOST_IMPORTED = 25_000;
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

const place = { afterId: id.nullable().optional() };
const ownCards = z.array(cards.createSchema.omit({ beatId: true })).default([]);

const importSchema = z.object({
  beats: z.array(
    beats.createSchema
      .omit({ runsheetId: true, bookAnchorId: true })
      .extend({ ...place, cards: ownCards })
  ),
  cards: z.array(cards.createSchema.extend(place)).default([]),
  changedBeats: z.array(beats.patchSchema.omit({ bookAnchorId: true }).extend({ id })).default([]),
  changedCards: z.array(cards.patchSchema.omit({ beatId: true }).extend({ id })).default([]),
  removedBeatIds: z.array(id).default([]),
  removedCardIds: z.array(id).default([]),
  baseVersion: z.string().optional(),
});

const lengthOf = (list) => (Array.isArray(list) ? list.length : 0);

/** Counts first, so that an import far over the limit is refused without being read. */
export function parseImport(body) {
  const ownLists = Array.isArray(body.beats) ? body.beats.map((beat) => beat?.cards) : [];
  const count = [...Object.values(body), ...ownLists].reduce(
    (sum, list) => sum + lengthOf(list),
    0
  );
  if (count > MOST_IMPORTED) {
    throw new Refusal('over_limit', {
      message: `One import can hold ${formatCount(MOST_IMPORTED)} beats and cues at most.`,
    });
  }
  return parseOrRefuse(importSchema, body);
}

/** Differs once any of a runsheet's beats and cards is added, changed, moved or deleted. */
export const versionOf = (rows) =>
  `${rows.length}.${rows.reduce((latest, { seq }) => Math.max(latest, seq), 0)}`;

const unlessBlank = (schema) => z.preprocess((value) => value || undefined, schema.optional());

export const exportSchema = z.object({
  department: unlessBlank(departmentKey),
  type: unlessBlank(cards.fields.type),
  paper: unlessBlank(z.enum(PAPERS, 'Choose A4 or Letter.')),
});
