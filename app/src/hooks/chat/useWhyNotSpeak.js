import { partnerIdIn, whyNotSpeak } from '@wingcall/rules/chat/rooms.js';
import { isActive } from '@wingcall/rules/company/members.js';
import { useProduction, useRow, useViewer } from '../useProduction.js';
import { useBlockedIds } from './useBlocks.js';
import { useSilences } from './useModeration.js';

/** The refusal that the server would give this person in this room, or null. */
export function useWhyNotSpeak(room) {
  const { userId } = useViewer();
  const { now, silences } = useSilences();
  const partner = useRow('members', partnerIdIn(room, userId));
  const standing = {
    userId,
    archived: useProduction().archived,
    blockedIds: useBlockedIds(),
    silencedUntil: silences.find((silence) => silence.userId === userId)?.until,
    partnerLeft: room.kind === 'direct' && !isActive(partner),
  };
  return whyNotSpeak(room, standing, now);
}
