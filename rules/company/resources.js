import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { isEditor, ROLES } from '../roles.js';
import { departmentKey, id, instant, line, setOf, text } from '../schemas.js';
import { defineResource } from '../sync/defineResource.js';

const MOST_NAMED_PEOPLE = 500;

const onlyConfirms = (patch) => Object.keys(patch).join() === 'confirmVersion';

/** A call that names no member, department or role is for the whole company. */
export const callTimes = defineResource({
  kind: 'call-times',
  noun: 'call',
  fields: {
    title: line(LIMITS.titleChars, { required: true }),
    at: instant,
    endsAt: instant.nullable(),
    place: line(),
    note: text(),
    memberIds: setOf(id, MOST_NAMED_PEOPLE),
    departments: setOf(departmentKey, LIMITS.departments),
    roles: setOf(z.enum(ROLES, 'Choose a role.'), ROLES.length),
    isCancelled: z.boolean(),
    seriesId: id.nullable(),
    // Not stored: the server adds its sender to `confirmedIds`, so that confirmations never conflict.
    confirmVersion: z.int().min(1).optional(),
  },
  fixed: ['seriesId'],
  groups: [
    ['at', 'endsAt'],
    ['memberIds', 'departments', 'roles'],
  ],
  initial: (input, viewer) => ({
    title: 'Call',
    endsAt: null,
    place: '',
    note: '',
    memberIds: [],
    departments: [],
    roles: [],
    isCancelled: false,
    seriesId: null,
    version: 1,
    previous: {},
    confirmedIds: viewer?.userId ? [viewer.userId] : [],
  }),
  problems: ({ at, endsAt }) =>
    endsAt && endsAt <= at ? { endsAt: 'A call must end after it starts.' } : undefined,
  redact: (viewer, call) =>
    isEditor(viewer) || !call.confirmedIds
      ? call
      : { ...call, confirmedIds: call.confirmedIds.filter((userId) => userId === viewer.userId) },
  isAnswer: onlyConfirms,
  canCreate: isEditor,
  canUpdate: (viewer, call, patch) => isEditor(viewer) || onlyConfirms(patch),
  canDelete: isEditor,
});

export const companyResources = [callTimes];
