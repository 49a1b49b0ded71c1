import { z } from 'zod';
import { omit } from '../collections.js';
import { isInvited } from '../company/members.js';
import { STARTING_DEPARTMENTS } from '../departments.js';
import { LIMITS } from '../limits.js';
import { isAdmin, isEditor, ROLES } from '../roles.js';
import { date, departmentKey, email, line, setOf } from '../schemas.js';
import { defineResource } from '../sync/defineResource.js';
import { isTimeZone } from '../zones.js';

export const GENRE_NAMES = {
  theatre: 'Theatre',
  musical: 'Musical',
  cabaret: 'Cabaret',
  opera: 'Opera',
  dance: 'Dance',
  other: 'Other',
};

export const department = z.object({
  key: departmentKey,
  name: departmentKey,
  prefix: line(6).default(''),
});

const allDifferIn = (valueOf) => (items) => new Set(items.map(valueOf)).size === items.length;

const departments = z
  .array(department)
  .max(LIMITS.departments, `A production has at most ${LIMITS.departments} departments.`)
  .refine(
    allDifferIn(({ name }) => name.toLowerCase()),
    'There is already a department with that name.'
  )
  .refine(
    allDifferIn(({ key }) => key),
    'Each department needs a key of its own.'
  );

export const productions = defineResource({
  kind: 'productions',
  noun: 'production',
  fields: {
    name: line(LIMITS.nameChars, { required: true }),
    genre: z.enum(Object.keys(GENRE_NAMES), 'Choose a genre.'),
    startDate: date,
    endDate: date,
    timeZone: line().refine(isTimeZone, 'Choose a time zone, like Europe/London.'),
    departments,
    archived: z.boolean(),
  },
  initial: () => ({ timeZone: 'UTC', departments: STARTING_DEPARTMENTS, archived: false }),
  problems: ({ startDate, endDate }) =>
    endDate < startDate ? { endDate: 'The run cannot end before it starts.' } : undefined,
  redact: (viewer, production) =>
    isEditor(viewer) ? production : omit(production, ['inviteCode']),
  canUpdate: isAdmin,
});

/**
 * A member's `id` is their user id. A removed member's row stays, so that their work keeps a name.
 * An invited one has a random id and no name, whether or not the address has an account.
 */
export const members = defineResource({
  kind: 'members',
  noun: 'member',
  describe: (member) => member.displayName,
  fields: {
    role: z.enum(ROLES, 'Choose a role.'),
    departments: setOf(departmentKey, LIMITS.departments),
    title: line(LIMITS.nameChars),
    status: z.enum(['invited', 'active', 'removed']),
  },
  initial: () => ({ role: 'cast', departments: [], title: '', status: 'active' }),
  audience: ['status'],
  canSee: (viewer, member) => !isInvited(member) || isEditor(viewer),
  redact: (viewer, member) =>
    isEditor(viewer) || viewer.userId === member.userId ? member : omit(member, ['email']),
  canUpdate: isAdmin,
});

export const invitation = members.createSchema.omit({ status: true }).extend({ email });
