import { useOutlook } from '../callTimes/useCalls.js';
import { useWaitingNotes } from '../notes/useWaitingNotes.js';

/** How many things on the Company tab wait for this person. */
export const useCompanyBadge = () => useOutlook().unconfirmed.length + useWaitingNotes();
