import { z } from 'zod';
import { pick } from '../collections.js';
import { anchors } from './resources.js';

const FIELDS = ['kind', 'body', 'visibility', 'department', 'beatId', 'cardId'];

/** What a person fills in for a mark. An annotation with no text is a plain highlight. */
export const markFormSchema = z
  .object(pick(anchors.fields, FIELDS))
  .refine(({ kind, body }) => kind !== 'note' || body.trim(), {
    path: ['body'],
    error: 'Write the note.',
  })
  .refine(({ visibility, department }) => visibility !== 'department' || department, {
    path: ['department'],
    error: 'Choose a department.',
  })
  .transform((mark) => (mark.visibility === 'department' ? mark : { ...mark, department: null }));
