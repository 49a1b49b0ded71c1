import { overlayEdits } from '@wingcall/rules/sync/overlay.js';
import { createStore } from 'zustand/vanilla';

/** What screens show, by production id: confirmed rows with the outbox applied on top. */
export function createViewStore({ stores: { replicas, outbox } }) {
  const store = createStore(() => ({}));
  let inputs = {};

  function recompute() {
    const previous = inputs;
    inputs = {};
    const views = Object.entries(replicas.getState().replicas).map(([id, replica]) => {
      const edits = outbox.getState().waiting.filter((entry) => entry.productionId === id);
      inputs[id] = { replica, numbers: edits.map((entry) => entry.number).join() };
      const isUnchanged =
        previous[id]?.replica === replica && previous[id].numbers === inputs[id].numbers;
      return [id, isUnchanged ? store.getState()[id] : overlayEdits(replica, edits)];
    });
    store.setState(Object.fromEntries(views), true);
  }

  replicas.subscribe(recompute);
  outbox.subscribe(recompute);
  return store;
}
