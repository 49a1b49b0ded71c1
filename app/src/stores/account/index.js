import { createApprovalStore } from './approvalStore.js';
import { createHapticsStore } from './hapticsStore.js';
import { createPushStore } from './pushStore.js';
import { createReadMarkStore } from './readMarkStore.js';

export const accountStores = {
  approvals: createApprovalStore,
  push: createPushStore,
  haptics: createHapticsStore,
  readMarks: createReadMarkStore,
};
