import { flagCueNumbers } from '@wingcall/rules/cues/cueNumbers.js';
import { memoByIdentity } from '../../utils/tableViews.js';
import { useOutline } from '../useOutline.js';
import { useDepartments } from '../useProduction.js';

const flagsOf = memoByIdentity(flagCueNumbers);

/** A Map from card id to what is doubtful about its number. */
export const useCueFlags = (runsheetId) => flagsOf(useOutline(runsheetId).steps, useDepartments());
