import MessageCircle from 'lucide-react-native/icons/message-circle';
import { ACCOUNT_ROUTES } from '../../constants/routes/account.js';
import { CHAT_ROUTES } from '../../constants/routes/chat.js';
import { useChatBadge } from '../../hooks/chat/useRoomSummaries.js';
import BlockedPeopleScreen from '../../screens/chat/BlockedPeopleScreen.js';
import ChatScreen from '../../screens/chat/ChatScreen.js';
import ModerationScreen from '../../screens/chat/ModerationScreen.js';
import RoomScreen from '../../screens/chat/RoomScreen.js';

const { tab, room, moderation, blocked } = CHAT_ROUTES;

export default {
  routes: [
    {
      name: tab,
      path: 'chat',
      component: ChatScreen,
      tab: { label: 'Chat', icon: MessageCircle, useBadge: useChatBadge },
    },
    {
      name: room,
      path: 'chat/:roomId',
      title: 'Chat',
      component: RoomScreen,
      inProduction: true,
      parent: tab,
    },
    {
      name: moderation,
      path: 'moderation',
      title: 'Moderation',
      component: ModerationScreen,
      inProduction: true,
      parent: tab,
    },
    {
      name: blocked,
      path: 'account/blocked',
      title: 'Blocked people',
      component: BlockedPeopleScreen,
      parent: ACCOUNT_ROUTES.account,
    },
  ],
};
