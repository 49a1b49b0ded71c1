import { departmentName } from '@wingcall/rules/departments.js';
import { memberName } from '../../utils/wording.js';
import { useDepartments, useRow, useTable } from '../useProduction.js';

export const useNameOf = (userId) => memberName(useRow('members', userId));

/** `namesOf(userIds, departmentKeys)` lists departments and then people. */
export function useNamesOf() {
  const departments = useDepartments();
  const members = useTable('members');
  return (userIds, keys = []) =>
    [
      ...keys.map((key) => departmentName(departments, key)),
      ...userIds.map((userId) => memberName(members.get(userId))),
    ].join(', ');
}
