import { isForWholeCompany } from '@wingcall/rules/company/calls.js';
import { isActive } from '@wingcall/rules/company/members.js';
import { departmentNames } from '@wingcall/rules/departments.js';
import { memberName } from '../../utils/wording.js';

export const ROLE_GROUP_NAMES = {
  admin: 'Admins',
  stageManager: 'Stage managers',
  crew: 'All crew',
  cast: 'All cast',
  musician: 'All musicians',
};

const nameOf = (member) =>
  member && !isActive(member) ? `${memberName(member)} (has left)` : memberName(member);

/** Who a call is for, in words. `members` is the table of them. */
export function callAudience(call, departments, members) {
  if (isForWholeCompany(call)) return 'Whole company';
  const names = [
    ...call.roles.map((role) => ROLE_GROUP_NAMES[role]),
    ...departmentNames(departments, call.departments),
    ...call.memberIds.map((userId) => nameOf(members.get(userId))),
  ];
  return names.join(', ') || 'Nobody';
}
