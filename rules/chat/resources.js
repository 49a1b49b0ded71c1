import { omit } from '../collections.js';
import { isAdmin } from '../roles.js';
import { defineResource } from '../sync/defineResource.js';
import { isInRoom } from './rooms.js';

const rooms = defineResource({
  kind: 'rooms',
  noun: 'room',
  audience: ['kind', 'department', 'memberIds'],
  canSee: isInRoom,
});

/** The reporter follows the outcome. Admins get the evidence, but never learn who reported them. */
const contentReports = defineResource({
  kind: 'content-reports',
  noun: 'report',
  audience: ['reporterId'],
  canSee: (viewer, report) => isAdmin(viewer) || report.reporterId === viewer.userId,
  redact(viewer, report) {
    if (!isAdmin(viewer)) return omit(report, ['text', 'fileId', 'decidedBy']);
    return report.authorId === viewer.userId ? omit(report, ['reporterId', 'comment']) : report;
  },
});

const silences = defineResource({
  kind: 'silences',
  noun: 'silence',
  audience: ['userId'],
  canSee: (viewer, silence) => isAdmin(viewer) || silence.userId === viewer.userId,
});

const moderationLog = defineResource({ kind: 'moderation-log', noun: 'decision', canSee: isAdmin });

export const chatResources = [rooms, contentReports, silences, moderationLog];
