import { partnerIdIn } from '@wingcall/rules/chat/rooms.js';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';
import { BAR_TEXT_SCALE, SPACE } from '../../constants/tokens.js';
import { LargestScaleContext } from '../../contexts/LargestScaleContext.js';
import { useBlocking } from '../../hooks/chat/useBlocks.js';
import { useRoomTitle } from '../../hooks/chat/useChat.js';
import { useDayTimes } from '../../hooks/company/useDayTimes.js';
import { useViewer } from '../../hooks/useProduction.js';
import { Banner } from '../kit/index.js';

/** Stands where the composer would, and says why it is not there. */
export default function CannotSpeak({ room, refusal }) {
  const times = useDayTimes();
  const title = useRoomTitle(room);
  const { unblock } = useBlocking();
  const partnerId = partnerIdIn(room, useViewer().userId);

  function explain() {
    if (refusal.code === 'silenced')
      return `An admin has silenced you in chat ${times.until(refusal.details.until)}. You can still read, report and block.`;
    if (refusal.code !== 'room_closed') return refusal.message;
    return partnerId
      ? `${title} is no longer in this production.`
      : 'This department was removed, so its room is kept only for reading.';
  }

  const undo = { label: 'Unblock', run: () => unblock(partnerId, title) };
  return (
    <LargestScaleContext value={BAR_TEXT_SCALE}>
      <Banner
        icon={Lock}
        tone="muted"
        message={explain()}
        action={refusal.code === 'you_blocked' && undo}
        style={styles.banner}
      />
    </LargestScaleContext>
  );
}

const styles = StyleSheet.create({ banner: { margin: SPACE.gap } });
