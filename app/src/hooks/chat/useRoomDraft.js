import { sameValue } from '@wingcall/rules/collections.js';
import { useDraft, useDraftKey } from '../useKept.js';
import { useStores } from '../useStore.js';

/** `editing` is `{ id, text, fileId }`, and leaves the new message that was being typed untouched. */
export const BLANK_DRAFT = { text: '', replyToId: null, photoIds: [], editing: null };

export const draftNameOf = (roomId) => `chat:${roomId}`;

/** `[draft, change]`. `change` takes a patch, or a function from the latest draft to one. */
export function useRoomDraft(roomId) {
  const name = draftNameOf(roomId);
  const { drafts } = useStores();
  const key = useDraftKey(name);
  const [draft, setDraft] = useDraft(name, BLANK_DRAFT);

  function change(patch) {
    const latest = drafts.getState().values[key] ?? BLANK_DRAFT;
    const next = { ...latest, ...(typeof patch === 'function' ? patch(latest) : patch) };
    setDraft(sameValue(next, BLANK_DRAFT) ? undefined : next);
  }
  return [draft, change];
}
