import { folderNames } from '@wingcall/rules/files/folders.js';
import { ROLE_NAMES, ROLES } from '@wingcall/rules/roles.js';

export const folderTrail = (path) => ['Files', ...folderNames(path)].join(' / ');

/** "Crew, Cast only", or nothing for a file that everyone sees. */
export function restrictionOf({ allowedRoles }) {
  const names = ROLES.filter((role) => allowedRoles.includes(role)).map((role) => ROLE_NAMES[role]);
  return names.length > 0 ? `${names.join(', ')} only` : '';
}
