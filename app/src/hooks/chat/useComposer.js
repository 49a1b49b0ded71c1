import { saysSomething } from '@wingcall/rules/chat/schemas.js';
import { formatCount, LIMITS } from '@wingcall/rules/limits.js';
import { useServices } from '../useStore.js';
import { useSendIn } from './useChat.js';
import { BLANK_DRAFT, useRoomDraft } from './useRoomDraft.js';

/** What is being written in a room: a new message, or an edit of an old one. */
export function useComposer(roomId) {
  const { newId } = useServices();
  const send = useSendIn(roomId);
  const [draft, change] = useRoomDraft(roomId);
  const { editing, replyToId, photoIds } = draft;
  const { text, fileId = null } = editing ?? { text: draft.text, fileId: photoIds[0] };
  const words = text.trim();
  const excess = words.length - LIMITS.textChars;

  function submit() {
    if (editing) {
      send({ type: 'edit-message', messageId: editing.id, text: words });
      change({ editing: null });
      return;
    }
    const furtherPhotos = photoIds.slice(1).map((id) => ({ text: '', fileId: id }));
    for (const content of [{ text: words, fileId, replyToId }, ...furtherPhotos])
      send({ type: 'message', id: newId(), roomId, ...content });
    change(BLANK_DRAFT);
  }

  return {
    draft,
    change,
    text,
    submit,
    setText: (typed) =>
      change(editing ? { editing: { ...editing, text: typed } } : { text: typed }),
    canSubmit: saysSomething({ text, fileId }) && excess <= 0,
    problem:
      excess > 0 &&
      `A message holds ${formatCount(LIMITS.textChars)} characters. Cut ${formatCount(excess)}, or send it in parts.`,
  };
}
