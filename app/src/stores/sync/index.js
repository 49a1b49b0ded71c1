import { createDirectoryStore } from './directoryStore.js';
import { createLinkStore } from './linkStore.js';
import { createOutboxStore } from './outboxStore.js';
import { createReplicaStore } from './replicaStore.js';
import { createViewStore } from './viewStore.js';

export const syncStores = {
  link: createLinkStore,
  replicas: createReplicaStore,
  directory: createDirectoryStore,
  outbox: createOutboxStore,
  views: createViewStore,
};
