import { Refusal } from '@wingcall/rules/errors.js';
import { useProductionApi } from '../useProduction.js';
import { useStores } from '../useStore.js';

/** `publish(report, addressing)`. It waits for the outbox, so that the mail has the last edit. */
export function usePublish() {
  const api = useProductionApi();
  const { outbox } = useStores();

  return async ({ id, productionId }, addressing) => {
    await outbox.getState().flush();
    const isUnsent = (entry) => entry.productionId === productionId && !entry.cursor;
    if (outbox.getState().waiting.some(isUnsent)) throw new Refusal('unreachable');
    return api.post(`/reports/${id}/publish`, addressing);
  };
}
