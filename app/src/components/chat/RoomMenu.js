import { partnerIdIn } from '@wingcall/rules/chat/rooms.js';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Users from 'lucide-react-native/icons/users';
import { useBlockedIds, useBlocking } from '../../hooks/chat/useBlocks.js';
import { useRoomMark, useRoomTitle, useSendIn } from '../../hooks/chat/useChat.js';
import { useViewer } from '../../hooks/useProduction.js';
import { Menu } from '../kit/index.js';

/** What can be done with a whole room. */
export default function RoomMenu({ room, onShowPeople, onClose }) {
  const title = useRoomTitle(room);
  const send = useSendIn(room.id);
  const { isMuted } = useRoomMark(room.id);
  const { askToBlock } = useBlocking();
  const partnerId = partnerIdIn(room, useViewer().userId);
  const isBlocked = useBlockedIds().includes(partnerId);

  const items = [
    {
      label: isMuted ? 'Unmute' : 'Mute',
      hint: !isMuted && 'No notifications, and only mentions count on the tab',
      icon: isMuted ? Bell : BellOff,
      onPress: () => send({ type: 'mute', roomId: room.id, isMuted: !isMuted }),
    },
    !partnerId && { label: 'Who is here', icon: Users, onPress: onShowPeople },
    partnerId &&
      !isBlocked && {
        label: `Block ${title}`,
        icon: Ban,
        isDestructive: true,
        onPress: () => askToBlock(partnerId, title),
      },
  ];
  return <Menu title={title} items={items} onClose={onClose} />;
}
