import { DAY_MS } from '@wingcall/rules/time.js';
import { createKeptStore } from '../keptStore.js';

/**
 * What this person has read on this device, as an instant for each row's id. `since` is a day before
 * they signed in, so that a new phone flags last night's report and not the whole season's.
 */
export function createReadMarkStore({ services: { clock }, storage }) {
  const store = createKeptStore(storage.within('readMarks'));
  store.setState({
    start() {
      const { values, keep } = store.getState();
      if (!values.since) keep('since', new Date(clock.now() - DAY_MS).toISOString());
    },
  });
  return store;
}
