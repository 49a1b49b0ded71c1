import { isVisible } from '@wingcall/rules/chat/messages.js';
import { firstName } from '@wingcall/rules/chat/textParts.js';
import AtSign from 'lucide-react-native/icons/at-sign';
import BellOff from 'lucide-react-native/icons/bell-off';
import { SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { useRoomTitle } from '../../hooks/chat/useChat.js';
import { useOpenRoom } from '../../hooks/chat/useOpenRoom.js';
import { useRoomDraft } from '../../hooks/chat/useRoomDraft.js';
import { useNameOf } from '../../hooks/members/useNames.js';
import { useIsCramped } from '../../hooks/useLayout.js';
import { useViewer } from '../../hooks/useProduction.js';
import { gistOf } from '../../utils/chat/chatWording.js';
import { Badge, Card, Icon, Stack, Text } from '../kit/index.js';
import RoomDisc from './RoomDisc.js';

/** A room in the list, with its last message or draft and what is unread. */
export default function RoomRow({ summary, times, isSelected }) {
  const { room, last, unreadCount, mentionCount, isMuted, hasRefused } = summary;
  const styles = useStyles();
  const isCramped = useIsCramped();
  const openRoom = useOpenRoom();
  const title = useRoomTitle(room);
  const { userId } = useViewer();
  const author = firstName(useNameOf(last?.authorId));
  const [draft] = useRoomDraft(room.id);

  function describe() {
    if (hasRefused) return ['A message was not sent', 'danger'];
    if (draft.text.trim() && !isSelected && !unreadCount) return [`Draft: ${draft.text}`, 'accent'];
    if (!last) return ['No messages yet', 'muted'];
    const speaker = last.authorId === userId ? 'You' : room.kind !== 'direct' && author;
    const words = speaker && isVisible(last) ? `${speaker}: ${gistOf(last)}` : gistOf(last);
    return [words, unreadCount ? 'soft' : 'muted'];
  }
  const [preview, tone] = describe();
  const spoken = [
    title,
    unreadCount && `${unreadCount} unread`,
    mentionCount && 'mentions you',
    isMuted && 'muted',
    preview,
  ];

  return (
    <Card
      label={spoken.filter(Boolean).join(', ')}
      tint={isSelected && 'accent'}
      onPress={() => openRoom(room.id)}
      style={styles.row}
    >
      {!isCramped && <RoomDisc room={room} />}
      <Stack grow gap="none">
        <Stack row>
          <Text bold grow numberOfLines={1}>
            {title}
          </Text>
          {last && (
            <Text variant="caption" tone={unreadCount && !isMuted ? 'accent' : 'muted'}>
              {times.brief(last.createdAt)}
            </Text>
          )}
        </Stack>
        <Stack row>
          <Text variant="small" tone={tone} grow numberOfLines={1}>
            {preview}
          </Text>
          {isMuted && <Icon icon={BellOff} tone="muted" size={16} />}
          {mentionCount > 0 && <Icon icon={AtSign} tone="title" size={16} />}
          <Badge count={unreadCount} style={isMuted && styles.quiet} />
        </Stack>
      </Stack>
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap, paddingHorizontal: 14 },
  quiet: { backgroundColor: palette.outline },
}));
