import { createAddressStore } from './addressStore.js';

export const fileStores = { addresses: createAddressStore };
