import { isOvertaken } from '@wingcall/rules/show/resources.js';
import { SHOW_TIMING } from '@wingcall/rules/show/timing.js';
import { usePreference } from '../useKept.js';
import { useStore } from '../useStore.js';
import { useIsWithin } from './useIsWithin.js';

const newest = (views) =>
  Object.values(views)
    .flatMap(({ tables }) => [...tables['company-calls'].values()])
    .reduce((latest, call) => (latest?.createdAt > call.createdAt ? latest : call), undefined);

// A row hears of no moves, and a run hears nothing while the socket is in another show.
const showsOf = (sessions, runs) =>
  [...sessions.values()].map((row) => (row.endedAt ? row : (runs[row.id]?.show ?? row)));

/** `[call, dismiss]`: someone else's latest call to the company, in any production, while it is news. */
export function useCompanyCall() {
  const call = useStore('views', newest);
  const userId = useStore('auth', (state) => state.user?.id);
  const [seenId, setSeenId] = usePreference('seenCompanyCall');
  const isRecent = useIsWithin(call && Date.parse(call.createdAt), SHOW_TIMING.companyCallMs);
  const sessions = useStore('views', (views) => views[call?.productionId]?.tables.sessions);
  const isUnread = isRecent && call.id !== seenId && call.authorId !== userId;
  const isNews = useStore(
    'runs',
    ({ runs }) => isUnread && !isOvertaken(call, showsOf(sessions, runs))
  );
  return [isNews ? call : null, () => setSeenId(call.id)];
}
