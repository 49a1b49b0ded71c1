import { useProductionId, useRows } from '../useProduction.js';
import { useStore } from '../useStore.js';

/** This production's edits that are `waiting`, were `refused`, or `lost` to someone else's. */
export function useOwnEdits() {
  const productionId = useProductionId();
  const { waiting, refused, isStuck } = useStore('outbox');
  const isHere = (entry) => entry.productionId === productionId && !entry.cursor;
  return {
    waiting: waiting.filter(isHere),
    refused: refused.filter(isHere),
    lost: useRows('conflicts'),
    isStuck,
  };
}
