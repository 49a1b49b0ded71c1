import { createAddressStore } from './addressStore.js';
import { createCopyStore } from './copyStore.js';
import { createPlayerStore } from './playerStore.js';
import { createUploadStore } from './uploadStore.js';

export const fileStores = {
  copies: createCopyStore,
  addresses: createAddressStore,
  uploads: createUploadStore,
  player: createPlayerStore,
};
