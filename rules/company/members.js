import { holdsWords, searchWords } from '../searchWords.js';

export const MOST_INVITATIONS = 500;

export const isActive = (member) => member?.status === 'active';
export const isInvited = (member) => member?.status === 'invited';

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
