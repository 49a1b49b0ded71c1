import { plotOf, summariseRun } from '@wingcall/rules/show/summary.js';
import { useOutline } from '../useOutline.js';
import { useProductionApi } from '../useProduction.js';
import { useRequest } from '../useRequest.js';
import { useStore } from '../useStore.js';

/** A request for a run's timings. Until the server has them, the calling device works them out. */
export function useRunSummary({ id, runsheetId }) {
  const api = useProductionApi();
  const outline = useOutline(runsheetId);
  const run = useStore('runs', ({ runs }) => runs[id]);
  const isUnsent = run?.unsent.length > 0;
  const request = useRequest(
    async () => (isUnsent ? undefined : api.get(`/sessions/${id}/summary`)),
    `${id} ${isUnsent}`
  );

  if (request.data || !run?.calls.some(({ type }) => type === 'end')) return request;
  const { endedAt } = run.show;
  return {
    ...request,
    isUnsent,
    data: { endedAt, ...summariseRun(run.calls, plotOf(outline), endedAt) },
  };
}
