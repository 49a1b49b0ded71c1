import { pick } from '../collections.js';
import { departmentNames } from '../departments.js';
import { ROLE_NAMES } from '../roles.js';
import { holdsWords, searchWords } from '../searchWords.js';

export const MOST_INVITATIONS = 500;

export const isActive = (member) => member?.status === 'active';
export const isInvited = (member) => member?.status === 'invited';

/** The part of a membership that decides what a person sees and is called for. */
export const accessOf = (member) => member && pick(member, ['role', 'departments', 'status']);

const USUAL_DEPARTMENTS = { stageManager: 'stage', cast: 'cast', musician: 'band' };

export const usualDepartments = (role, departments) =>
  departments.map(({ key }) => key).filter((key) => key === USUAL_DEPARTMENTS[role]);

/** The departments to offer with a new role. Ones chosen by hand stay, as do a new admin's. */
export function departmentsAs(role, member, departments) {
  const isUnchosen = member.departments.every((key) => key === USUAL_DEPARTMENTS[member.role]);
  return isUnchosen && role !== 'admin' ? usualDepartments(role, departments) : member.departments;
}

/** What an invitation offers, like "Crew · Sound · No. 2". */
export function invitedAs({ role, departments: keys, title }, departments) {
  const parts = new Set([ROLE_NAMES[role], ...departmentNames(departments, keys), title]);
  return [...parts].filter(Boolean).join(' · ');
}

/** The members whose name or title holds every word typed, whatever its case and accents. */
export function searchMembers(members, query) {
  const words = searchWords(query);
  if (words.length === 0) return members;
  return members.filter(({ displayName, email, title }) =>
    holdsWords([displayName || email, title], words)
  );
}

/** `{ name, members }` for each department, then for those who are in none. */
export function membersByDepartment(members, departments) {
  const groups = departments.map(({ key, name }) => ({
    name,
    members: members.filter((member) => member.departments.includes(key)),
  }));
  const placed = new Set(groups.flatMap((group) => group.members));
  const others = members.filter((member) => !placed.has(member));
  return [...groups, { name: 'No department', members: others }];
}
