import { partnerIdIn } from '@wingcall/rules/chat/rooms.js';
import { isActive } from '@wingcall/rules/company/members.js';
import { useShallow } from 'zustand/react/shallow';
import { useDraftKey } from '../useKept.js';
import { useTable, useViewer } from '../useProduction.js';
import { useActions, useStore } from '../useStore.js';
import { useRefused } from './useChat.js';
import { draftNameOf } from './useRoomDraft.js';

/** Unsent words that no room can show any more, as `{ id, text, fileId, isDraft, discard }`. */
export function useStrandedWords() {
  const { userId } = useViewer();
  const rooms = useTable('rooms');
  const members = useTable('members');
  const prefix = useDraftKey(draftNameOf(''));
  const { forget } = useActions('drafts');
  const { discard } = useActions('chatQueue');

  function hasEnded(room) {
    if (!room || room.closed) return true;
    return room.kind === 'direct' && !isActive(members.get(partnerIdIn(room, userId)));
  }
  const isStranded = ([key, draft]) =>
    key.startsWith(prefix) && draft.text.trim() && hasEnded(rooms.get(key.slice(prefix.length)));
  const drafts = useStore(
    'drafts',
    useShallow(({ values }) => Object.fromEntries(Object.entries(values).filter(isStranded)))
  );
  const refused = useRefused().filter(({ roomId }) => !rooms.has(roomId));

  return [
    ...refused.map((entry) => ({
      ...entry.frame,
      id: entry.number,
      discard: () => discard(entry),
    })),
    ...Object.entries(drafts).map(([id, { text }]) => ({
      id,
      text,
      isDraft: true,
      discard: () => forget(id),
    })),
  ];
}
