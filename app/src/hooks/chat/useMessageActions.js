import { firstName } from '@wingcall/rules/chat/textParts.js';
import { pick } from '@wingcall/rules/collections.js';
import { isActive } from '@wingcall/rules/company/members.js';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Trash from 'lucide-react-native/icons/trash';
import { DISCARDING } from '../../utils/chat/chatWording.js';
import { memberName, NEEDS_CONNECTION } from '../../utils/wording.js';
import { useConfirmedAction } from '../useConfirmedAction.js';
import { useCopy } from '../useCopy.js';
import { useAbilities, useProductionApi, useRow, useViewer } from '../useProduction.js';
import { useActions, useIsOffline } from '../useStore.js';
import { useBlocking } from './useBlocks.js';
import { useSendIn } from './useChat.js';
import { useDirectRooms } from './useOpenRoom.js';
import { useRoomDraft } from './useRoomDraft.js';

const destructive = (label, icon, onPress) => ({ label, icon, onPress, isDestructive: true });

/** The menu items that this person has for a message. */
export function useMessageActions({ room, message, canSpeak, onOpen }) {
  const { id, authorId, queued } = message;
  const api = useProductionApi();
  const ask = useConfirmedAction();
  const copy = useCopy();
  const { canWrite, canAdminister } = useAbilities();
  const { discard } = useActions('chatQueue');
  const { askToBlock } = useBlocking();
  const { writeTo, obstacleTo } = useDirectRooms();
  const send = useSendIn(room.id);
  const [, changeDraft] = useRoomDraft(room.id);
  const author = useRow('members', authorId);
  const isOwn = useViewer().userId === authorId;
  const unlessOffline = useIsOffline() && { disabled: true, hint: NEEDS_CONNECTION };

  const asking = (verb, consequence, act) => () =>
    ask({ title: `${verb} this message?`, message: consequence, confirmLabel: verb }, act);
  const handleDiscard = () => ask(DISCARDING, () => discard(queued));
  const handleRemove = asking('Remove', 'It goes for everyone, and your decision is logged.', () =>
    api.post(`/messages/${id}/remove`)
  );
  const handleDelete = asking('Delete', 'It goes for everyone in the room.', () =>
    send({ type: 'delete-message', messageId: id })
  );

  const copying = Boolean(message.text) && {
    label: 'Copy text',
    icon: Copy,
    onPress: () => copy(message.text, 'Message'),
  };
  if (queued) {
    const what = queued.frame.type === 'message' ? 'message' : 'edit';
    return [copying, destructive(`Discard unsent ${what}`, Trash, handleDiscard)];
  }

  const replying = canSpeak && {
    label: 'Reply',
    icon: Reply,
    onPress: () => changeDraft({ replyToId: id, editing: null }),
  };
  if (isOwn) {
    const editing = pick(message, ['id', 'text', 'fileId']);
    return [
      replying,
      copying,
      canSpeak && { label: 'Edit', icon: Pencil, onPress: () => changeDraft({ editing }) },
      canWrite && destructive('Delete message', Trash, handleDelete),
    ];
  }

  const name = memberName(author);
  const called = firstName(author?.displayName ?? '') || 'this person';
  const isInGroup = room.kind !== 'direct';
  const moderating = [
    destructive('Remove for everyone', ShieldX, handleRemove),
    isActive(author) && destructive(`Silence ${called}…`, MicOff, () => onOpen('silence', message)),
  ];
  return [
    replying,
    copying,
    isInGroup &&
      isActive(author) && {
        label: `Write to ${called}`,
        icon: MessageCircle,
        hint: obstacleTo(authorId),
        disabled: Boolean(obstacleTo(authorId)),
        onPress: () => writeTo(authorId),
      },
    canWrite && destructive('Report message', Flag, () => onOpen('report', message)),
    destructive(`Block ${called}`, Ban, () => askToBlock(authorId, name)),
    ...moderating.map(
      (item) => item && canAdminister && isInGroup && { ...item, ...unlessOffline }
    ),
  ];
}
