import { outlookFor } from '@wingcall/rules/company/calls.js';
import { MINUTE_MS } from '@wingcall/rules/time.js';
import { useShallow } from 'zustand/react/shallow';
import { inTimeOrder } from '../callTimes/useCalls.js';
import { countWaitingNotes } from '../notes/useWaitingNotes.js';
import { useUnreadStateOf } from '../reports/useUnreadReports.js';
import { useNow } from '../useNow.js';
import { useStore, useUser } from '../useStore.js';

const NO_NEWS = { calls: 0, notes: 0, reports: 0, waiting: 0, soon: 0, cancelled: 0 };

/** `newsIn(views, productionId)`, for selectors of the views store. */
export function useNewsReader() {
  const userId = useUser()?.id;
  const now = useNow(MINUTE_MS);
  const unreadStateOf = useUnreadStateOf();

  return (views, productionId) => {
    const tables = views[productionId]?.tables;
    const viewer = tables?.members.get(userId);
    if (!viewer || tables.productions.get(productionId).archived) return NO_NEWS;
    const outlook = outlookFor(viewer, inTimeOrder(tables['call-times']), now);
    const calls = outlook.unconfirmed.length;
    const notes = countWaitingNotes(tables.notes, viewer);
    const reports = [...tables.reports.values()].filter(unreadStateOf).length;
    return {
      calls,
      notes,
      reports,
      waiting: calls + notes + reports,
      soon: outlook.soon.length,
      cancelled: outlook.cancelled.length,
    };
  };
}

/** Counts of what is `waiting` for this person in any of their productions, and of the week's calls. */
export function useNews(productionId) {
  const newsIn = useNewsReader();
  return useStore(
    'views',
    useShallow((views) => newsIn(views, productionId))
  );
}
