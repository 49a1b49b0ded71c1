import { together } from '../utils/emitter.js';

/**
 * Builds stores in order; each factory gets the ones before it in `stores`. A store's state may
 * have `load()`, which reads the device before any screen shows, and `start()`, which goes on the
 * network and returns the function that stops it.
 */
export function assemble(factories, { stores: outer, ...given }) {
  const stores = { ...outer };
  for (const [name, create] of Object.entries(factories))
    stores[name] = create({ ...given, stores });
  const states = () => Object.keys(factories).map((name) => stores[name].getState());
  return {
    stores,
    load: () => Promise.all(states().map((state) => state.load?.())),
    start: () => together(...states().map((state) => state.start?.()), given.storage?.close),
  };
}
