import { useShallow } from 'zustand/react/shallow';
import { useProductionId, useRowsWhere, useTable } from '../useProduction.js';
import { useStore } from '../useStore.js';
import { useShowLink } from './useShowLink.js';

const isGoing = ({ show, refusal }) => Boolean(show) && !show.endedAt && !refusal;
const useRunsWhere = (matches) =>
  useStore(
    'runs',
    useShallow(({ runs }) =>
      Object.values(runs)
        .filter(matches)
        .map(({ session }) => session)
    )
  );

const liveBeatId = ({ runs }, runsheetId) =>
  Object.values(runs).findLast((run) => run.session.runsheetId === runsheetId && isGoing(run))?.show
    .currentBeatId ?? null;

/** The production's live sessions, counting starts and ends that only this device knows of yet. */
export function useLiveSessions() {
  const productionId = useProductionId();
  const rows = useTable('sessions');
  const unended = useRowsWhere('sessions', 'endedAt', null);
  const going = useRunsWhere(isGoing);
  const over = useRunsWhere(({ show }) => show?.endedAt);
  return [
    ...going.filter((session) => session.productionId === productionId && !rows.has(session.id)),
    ...unended.filter(({ id }) => !over.some((session) => session.id === id)),
  ];
}

export function useIsRunning(runsheetId) {
  return useLiveSessions().some((session) => session.runsheetId === runsheetId);
}

/** The beat that a runsheet's live show is on, or null. */
export function useLiveBeatId(runsheetId) {
  const beatId = useStore('runs', (state) => liveBeatId(state, runsheetId));
  return useIsRunning(runsheetId) ? beatId : null;
}

/** For a row in a list: a GO redraws only the two rows that it concerns. */
export function useIsLiveBeat({ id, runsheetId }) {
  const isCurrent = useStore('runs', (state) => liveBeatId(state, runsheetId) === id);
  return useIsRunning(runsheetId) && isCurrent;
}

/** Whether the show that was last heard of on this beat is certainly still there. */
export function useKnowsLivePlace(beatId) {
  const isThere = (run) => isGoing(run) && run.show.currentBeatId === beatId;
  return useShowLink(useRunsWhere(isThere).at(-1)?.id).knowsPlace;
}
