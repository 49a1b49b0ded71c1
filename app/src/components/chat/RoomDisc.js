import Hash from 'lucide-react-native/icons/hash';
import { ROOM_LOOKS } from '../../constants/chatIcons.js';
import { useRoomTitle } from '../../hooks/chat/useChat.js';
import { toneOfName } from '../../utils/wording.js';
import { Avatar, IconDisc } from '../kit/index.js';

/** A room's icon, or the other person's initials. */
export default function RoomDisc({ room }) {
  const title = useRoomTitle(room);
  if (room.kind === 'direct') return <Avatar name={title} />;
  return <IconDisc icon={Hash} tone={toneOfName(title)} {...ROOM_LOOKS.get(room.department)} />;
}
