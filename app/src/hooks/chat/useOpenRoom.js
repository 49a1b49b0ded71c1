import { partnerIdIn } from '@wingcall/rules/chat/rooms.js';
import { CHAT_ROUTES } from '../../constants/routes/chat.js';
import { NEEDS_CONNECTION } from '../../utils/wording.js';
import { useAction } from '../useAction.js';
import { useLayout } from '../useLayout.js';
import { useNavigator } from '../useNavigator.js';
import { useAbilities, useProductionApi, useRowsWhere, useViewer } from '../useProduction.js';
import { useFeedback, useIsOffline } from '../useStore.js';

/** Opens a room, at a message's position if given: beside the list where there is space for both. */
export function useOpenRoom() {
  const navigator = useNavigator();
  const route = useLayout().isWide ? CHAT_ROUTES.tab : CHAT_ROUTES.room;
  return (roomId, at) => navigator.open(route, { roomId, ...(at && { at }) });
}

/** `writeTo(userId)` opens a direct conversation. `obstacleTo(userId)` says why one cannot start now. */
export function useDirectRooms(onOpened) {
  const api = useProductionApi();
  const openRoom = useOpenRoom();
  const { userId } = useViewer();
  const { canWrite } = useAbilities();
  const { waitFor } = useFeedback();
  const isOffline = useIsOffline();
  const rooms = useRowsWhere('rooms', 'kind', 'direct');
  const roomWith = (partnerId) => rooms.find((room) => partnerIdIn(room, userId) === partnerId);

  const [writeTo] = useAction(async (partnerId) => {
    const room = roomWith(partnerId) ?? (await waitFor(api.post('/rooms', { userId: partnerId })));
    onOpened?.();
    openRoom(room.id);
  });

  function obstacleTo(partnerId) {
    if (roomWith(partnerId)) return null;
    if (!canWrite) return 'The production is archived';
    return isOffline ? NEEDS_CONNECTION : null;
  }
  return { writeTo, obstacleTo };
}
