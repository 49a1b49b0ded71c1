import { createApprovalStore } from './approvalStore.js';
import { createHapticsStore } from './hapticsStore.js';
import { createPushStore } from './pushStore.js';

export const accountStores = {
  approvals: createApprovalStore,
  push: createPushStore,
  haptics: createHapticsStore,
};
