import { createRunStore } from './runStore.js';
import { createSeatStore } from './seatStore.js';

export const showStores = { runs: createRunStore, seat: createSeatStore };
