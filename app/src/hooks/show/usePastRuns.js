import { pick } from '@wingcall/rules/collections.js';
import { useShallow } from 'zustand/react/shallow';
import { useProductionId, useRows, useTable } from '../useProduction.js';
import { useStore } from '../useStore.js';

/** When a run went up, or else when it was opened or ended. */
export const timeOfRun = ({ startedAt, createdAt, endedAt }) => startedAt ?? createdAt ?? endedAt;

/** The sessions that have ended, latest first, with those whose End is still on this device. */
export function usePastRuns() {
  const productionId = useProductionId();
  const runsheets = useTable('runsheets');
  const isKeptHere = ({ session, show, unsent }) =>
    session.productionId === productionId && show?.endedAt && unsent.length > 0;
  const keptHere = useStore(
    'runs',
    useShallow(({ runs }) => Object.values(runs).filter(isKeptHere))
  ).map(({ session, show }) => ({
    ...session,
    ...pick(show, ['callerId', 'startedAt', 'endedAt']),
    title: runsheets.get(session.runsheetId)?.title,
  }));

  return useRows('sessions')
    .filter(({ id, endedAt }) => endedAt && !keptHere.some((run) => run.id === id))
    .concat(keptHere)
    .sort((a, b) => Date.parse(timeOfRun(b)) - Date.parse(timeOfRun(a)));
}
