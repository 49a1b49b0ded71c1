import { z } from 'zod';
import { musicResources } from '../music/resources.js';
import { ROLES } from '../roles.js';
import { line, setOf } from '../schemas.js';
import { defineResource } from '../sync/defineResource.js';
import { canManageFile, canSeeFile, FILE_AUDIENCE } from './access.js';
import { tidyFolder } from './folders.js';

/** Where a file shows: in Files, with the Book, behind a track, or in a chat message. */
export const FILE_PURPOSES = ['library', 'script', 'track', 'chat'];

const NAME_CHARS = 255;

/** A row is made by an upload, so there is no `canCreate`. Its content never changes. */
export const files = defineResource({
  kind: 'files',
  noun: 'file',
  fields: {
    name: line(NAME_CHARS, { required: true }),
    folder: line(NAME_CHARS).overwrite(tidyFolder),
    allowedRoles: setOf(z.enum(ROLES, 'Choose from the roles in the production.'), ROLES.length),
  },
  initial: () => ({ folder: '', allowedRoles: [], purpose: 'library' }),
  audience: [...FILE_AUDIENCE, 'purpose'],
  canSee: canSeeFile,
  canUpdate: canManageFile,
  canDelete: canManageFile,
});

export const fileResources = [files, ...musicResources];
