import { defineResource } from './defineResource.js';

const isLoser = (viewer, conflict) => conflict.userId === viewer.userId;

/** Tells a person that their edit lost. The value itself is in history, under its row's rules. */
export const conflicts = defineResource({
  kind: 'conflicts',
  noun: 'notice',
  audience: ['userId'],
  canSee: isLoser,
  canDelete: isLoser,
  keepInHistory: false,
});
