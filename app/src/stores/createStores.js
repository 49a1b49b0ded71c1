import { together } from '../utils/emitter.js';
import { accountStores } from './account/index.js';
import { createAuthStore } from './authStore.js';
import { chatStores } from './chat/index.js';
import { createFeedbackStore } from './feedbackStore.js';
import { fileStores } from './files/index.js';
import { createKeptStore } from './keptStore.js';
import { showStores } from './show/index.js';
import { syncStores } from './sync/index.js';

const APP_STORES = {
  feedback: createFeedbackStore,
  preferences: ({ services }) => createKeptStore(services.storage.within('preferences')),
  auth: createAuthStore,
};

const SIGNED_IN_STORES = {
  drafts: ({ storage }) => createKeptStore(storage.within('drafts')),
  ...syncStores,
  ...showStores,
  ...chatStores,
  ...fileStores,
  ...accountStores,
};

/**
 * Builds stores in order; each factory gets the ones before it in `stores`. A store's state may
 * have `load()`, which reads the device before any screen shows, and `start()`, which goes on the
 * network and returns the function that stops it.
 */
function assemble(factories, { stores: outer, ...given }) {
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

export const createAppStores = (services) => assemble(APP_STORES, { services });

/** The stores of one signed-in person. Their `storage` is erased when that person signs out. */
export const createSignedInStores = (services, stores, userId) =>
  assemble(SIGNED_IN_STORES, {
    services,
    stores,
    userId,
    storage: services.storage.within(`people/${userId}`),
  });
