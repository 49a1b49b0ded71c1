export const isActive = (member) => member?.status === 'active';

const folded = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** The members whose name or title holds what was typed, whatever its case and accents. */
export function searchMembers(members, query) {
  const wanted = folded(query.trim());
  if (!wanted) return members;
  return members.filter(({ displayName, title }) =>
    folded(`${displayName} ${title}`).includes(wanted)
  );
}
