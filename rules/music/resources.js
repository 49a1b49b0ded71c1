import { z } from 'zod';
import { FILE_AUDIENCE, isSharedWith } from '../files/access.js';
import { LIMITS } from '../limits.js';
import { everyone, isEditor } from '../roles.js';
import { editorsOnly } from '../runsheets/resources.js';
import { id, line } from '../schemas.js';
import { defineResource } from '../sync/defineResource.js';
import { TRACK_KINDS, trackName } from './tracks.js';

export const numbers = defineResource({
  kind: 'numbers',
  noun: 'number',
  ordered: true,
  maxPerParent: 1_000,
  fields: { title: line(LIMITS.titleChars, { required: true }) },
  ...editorsOnly,
});

/** The server copies a track's duration and audience from its file. */
export const tracks = defineResource({
  kind: 'tracks',
  noun: 'track',
  describe: trackName,
  parent: { kind: 'numbers', field: 'numberId' },
  fixed: ['numberId'],
  fields: {
    numberId: id,
    kind: z.enum(Object.keys(TRACK_KINDS), 'Choose full, vocal, backing or click.'),
    label: line(LIMITS.nameChars),
    fileId: id,
  },
  initial: () => ({ label: '', durationSec: 0, allowedRoles: [] }),
  audience: FILE_AUDIENCE,
  canSee: isSharedWith,
  ...editorsOnly,
  // A deleted track's audio goes with it, so history may not create it again.
  canCreate: (viewer, track) => isEditor(viewer) && !track.createdAt,
});

/**
 * A person's "Download for offline" switch for a number, or with no `numberId` for all of them.
 * A new choice replaces the ones that it covers, so two devices never conflict.
 */
const downloadChoices = defineResource({
  kind: 'download-choices',
  noun: 'download choice',
  fields: { numberId: id.nullable(), isWanted: z.boolean() },
  initial: (input, viewer) => ({ numberId: null, isWanted: true, userId: viewer.userId }),
  audience: ['userId'],
  canSee: (viewer, choice) => choice.userId === viewer.userId,
  canCreate: everyone,
});

export const musicResources = [numbers, tracks, downloadChoices];
