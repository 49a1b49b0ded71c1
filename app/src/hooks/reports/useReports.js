import { memoByIdentity } from '../../utils/tableViews.js';
import { useTable } from '../useProduction.js';

const rankOf = ({ status, date, createdAt }) => `${Number(status === 'draft')}${date}${createdAt}`;

const inListOrder = memoByIdentity((table) =>
  [...table.values()].sort((a, b) => (rankOf(a) < rankOf(b) ? 1 : -1))
);

/** The viewer's reports: drafts first, then the latest day. */
export const useReports = () => inListOrder(useTable('reports'));
