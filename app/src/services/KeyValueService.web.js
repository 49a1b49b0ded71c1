import { delMany, getMany, keys, setMany } from 'idb-keyval';

/** IndexedDB, because localStorage is too small for a production. */
export const keyValueStore = { keys: () => keys(), getMany, setMany, removeMany: delMany };
