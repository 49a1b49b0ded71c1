import Room from '../../components/chat/Room.js';
import { Screen } from '../../components/kit/index.js';
import MissingScreen from '../../components/shell/MissingScreen.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useRow } from '../../hooks/useProduction.js';

/** One room on a screen of its own. */
export default function RoomScreen({ route }) {
  const { roomId, at } = route.params;
  const navigator = useNavigator();
  const room = useRow('rooms', roomId);

  if (!room) return <MissingScreen noun="room" />;
  return (
    <Screen>
      <Room key={`${roomId}/${at}`} room={room} at={at} onBack={navigator.back} />
    </Screen>
  );
}
