import { plotOf, summariseRun } from '@wingcall/rules/show/summary.js';
import { useOutline } from '../useOutline.js';
import { useProductionApi, useRow } from '../useProduction.js';
import { useRequest } from '../useRequest.js';
import { useStore } from '../useStore.js';

/** Whether this device's moves lead, without a gap, from the top to where the show is. */
function madeEveryMove({ calls, show }) {
  const moves = calls.filter(({ type }) => type === 'next');
  const left = [...moves.map(({ fromBeatId }) => fromBeatId), show.currentBeatId];
  return left.every((beatId, index) => beatId === (moves[index - 1]?.beatId ?? null));
}

/**
 * A request for a run's timings. Until the server has them, the calling device works them out,
 * which `isPartial` if another device called some of the show.
 */
export function useRunSummary({ id, runsheetId }) {
  const api = useProductionApi();
  const outline = useOutline(runsheetId);
  const run = useStore('runs', ({ runs }) => runs[id]);
  // Calls that arrive after the end stamp the row.
  const row = useRow('sessions', id);
  const isUnsent = run?.unsent.length > 0;
  const request = useRequest(
    async () => (isUnsent ? undefined : api.get(`/sessions/${id}/summary`)),
    `${id} ${isUnsent} ${row?.seq}`
  );

  if (request.data || !run?.calls.some(({ type }) => type === 'end')) return request;
  const { endedAt } = run.show;
  const summary = summariseRun(run.calls, plotOf(outline), endedAt);
  return {
    ...request,
    isUnsent,
    isPartial: !madeEveryMove(run),
    data: { endedAt, ...summary },
  };
}
