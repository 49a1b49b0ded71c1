import { useTable } from '../useProduction.js';

/** A Map of the anchors that this person may see, by id. */
export const useAnchors = () => useTable('anchors');
