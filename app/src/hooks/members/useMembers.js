import { isActive } from '@wingcall/rules/company/members.js';
import { memoByIdentity } from '../../utils/tableViews.js';
import { useRowsWhere, useTable } from '../useProduction.js';

const { compare } = new Intl.Collator();
const activeByName = memoByIdentity((table) =>
  [...table.values()].filter(isActive).sort((a, b) => compare(a.displayName, b.displayName))
);

/** The people who are in the production now, by name. */
export const useMembers = () => activeByName(useTable('members'));

/** Email invitations that wait. Only editors have them. */
export const useInvited = () => useRowsWhere('members', 'status', 'invited');
