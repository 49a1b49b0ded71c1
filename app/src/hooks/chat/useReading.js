import { useIsFocused } from '@react-navigation/native';
import { unreadIn } from '@wingcall/rules/chat/stretch.js';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useViewer } from '../useProduction.js';
import { useServices } from '../useStore.js';
import { useRoomMark, useSendIn } from './useChat.js';

function onAppStateChange(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isAppInSight = () => AppState.currentState !== 'background';

/**
 * Marks a room read while the person is looking at it. Returns the id of the first message that was
 * waiting when they came to it, which is where the "New messages" line goes.
 */
export function useReading(roomId, messages, { hasNewer }) {
  const { clock } = useServices();
  const { userId } = useViewer();
  const send = useSendIn(roomId);
  const { readPosition } = useRoomMark(roomId);
  const isFocused = useIsFocused();
  const isLooking = useSyncExternalStore(onAppStateChange, isAppInSight) && isFocused;

  const arrive = () => ({ isLooking, readPosition, at: clock.now() });
  const [arrival, setArrival] = useState(arrive);
  if (arrival.isLooking !== isLooking) setArrival(arrive);

  const newest = messages.findLast(({ authorId }) => authorId !== userId)?.position ?? 0;
  useEffect(() => {
    if (isLooking && !hasNewer && newest > readPosition)
      send({ type: 'read', roomId, readPosition: newest });
  }, [isLooking, hasNewer, newest, readPosition, roomId, send]);

  const [first] = unreadIn(messages, { userId, readPosition: arrival.readPosition });
  return first && Date.parse(first.createdAt) <= arrival.at ? first.id : null;
}
