import { accountStores } from './account/index.js';
import { assemble } from './assemble.js';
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

export const createAppStores = (services) => assemble(APP_STORES, { services });

/** The stores of one signed-in person. Their `storage` is erased when that person signs out. */
export const createSignedInStores = (services, stores, userId) =>
  assemble(SIGNED_IN_STORES, {
    services,
    stores,
    userId,
    storage: services.storage.within(`people/${userId}`),
  });
