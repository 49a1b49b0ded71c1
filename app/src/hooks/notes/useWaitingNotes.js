import { isRecipient } from '@wingcall/rules/notes/responses.js';
import { memoByIdentity } from '../../utils/tableViews.js';
import { useAbilities, useView, useViewer } from '../useProduction.js';

export const countWaitingNotes = memoByIdentity(
  (notes, viewer) =>
    [...notes.values()].filter((note) => note.status === 'open' && isRecipient(viewer, note)).length
);

/** How many notes the viewer has yet to acknowledge, and can. */
export function useWaitingNotes() {
  const viewer = useViewer();
  const { canWrite } = useAbilities();
  return useView(({ tables }) => (canWrite ? countWaitingNotes(tables.notes, viewer) : 0));
}
