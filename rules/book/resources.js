import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { isEditor } from '../roles.js';
import { editorsOnly } from '../runsheets/resources.js';
import { departmentKey, id, line, text } from '../schemas.js';
import { PLACE_FIELDS, versionOf } from '../scripts/places.js';
import { defineResource } from '../sync/defineResource.js';

export const MOST_SCENES = 2_000;

export const ANCHOR_KIND_NAMES = { cue: 'Cue', note: 'Note', annotation: 'Annotation' };
const VISIBILITIES = ['private', 'department', 'company'];

/** A page is one scene of the Book. */
export const pages = defineResource({
  kind: 'pages',
  noun: 'scene',
  describe: (page) => page.scene ?? '',
  ordered: true,
  maxPerParent: MOST_SCENES,
  fields: { scene: line(LIMITS.titleChars, { required: true }), text: text(LIMITS.sceneChars) },
  initial: (input) => ({ text: '', version: versionOf(input.text ?? '') }),
  ...editorsOnly,
});

export const visibilitiesFor = (viewer) =>
  isEditor(viewer) || viewer.role === 'crew' ? VISIBILITIES : ['private'];

const isAuthor = (viewer, anchor) => anchor.authorId === viewer.userId;

const canSeeAnchor = (viewer, anchor) =>
  isAuthor(viewer, anchor) ||
  anchor.visibility === 'company' ||
  (anchor.visibility === 'department' && viewer.departments.includes(anchor.department));

const mayShare = (viewer, anchor) => visibilitiesFor(viewer).includes(anchor.visibility);

/**
 * Editors look after the shared marks that they can see. A department's crew look after its loose
 * ones, which no editor may see and whose author may have left.
 */
const looksAfter = (viewer, anchor) =>
  isAuthor(viewer, anchor) ||
  isEditor(viewer) ||
  (anchor.detached && anchor.visibility === 'department' && mayShare(viewer, anchor));

/** Only an author changes who sees a mark. */
function canUpdateAnchor(viewer, anchor, patch) {
  const after = { ...anchor, ...patch };
  if (after.visibility === anchor.visibility && after.department === anchor.department)
    return looksAfter(viewer, anchor);
  return isAuthor(viewer, anchor) && mayShare(viewer, after);
}

const offset = z.int('This must be a whole number.').min(0).max(LIMITS.sceneChars);

/** An anchor has no `parent`: it outlives its scene, beat and card. */
export const anchors = defineResource({
  kind: 'anchors',
  noun: 'mark',
  describe: (anchor) => [...(anchor.body || anchor.quote || '')].slice(0, 60).join(''),
  fields: {
    pageId: id,
    pageVersion: line(40).nullable(),
    startOffset: offset,
    endOffset: offset,
    quote: text(),
    detached: z.boolean(),
    kind: z.enum(Object.keys(ANCHOR_KIND_NAMES), 'Choose a cue, note or annotation.'),
    body: text(),
    visibility: z.enum(VISIBILITIES, 'Choose who sees this.'),
    department: departmentKey.nullable(),
    beatId: id.nullable(),
    cardId: id.nullable(),
  },
  initial: ({ visibility }, viewer) => ({
    pageVersion: null,
    quote: '',
    detached: false,
    body: '',
    visibility: 'private',
    department: (visibility === 'department' && viewer.departments[0]) || null,
    authorId: viewer.userId,
    beatId: null,
    cardId: null,
    runsheetId: null,
    cueName: '',
  }),
  groups: [PLACE_FIELDS, ['visibility', 'department'], ['kind', 'beatId', 'cardId', 'runsheetId']],
  problems: ({ startOffset, endOffset }) =>
    endOffset <= startOffset ? { endOffset: 'A mark must end after it starts.' } : undefined,
  audience: ['authorId', 'visibility', 'department'],
  canSee: canSeeAnchor,
  canCreate: mayShare,
  canUpdate: canUpdateAnchor,
  canDelete: looksAfter,
});

export const bookResources = [pages, anchors];
