import { mayAnswerFor } from '@wingcall/rules/show/calls.js';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../../constants/tokens.js';
import { useSignalColours } from '../../../hooks/show/useSignalColours.js';
import { useAction } from '../../../hooks/useAction.js';
import { useViewer } from '../../../hooks/useProduction.js';
import { useActions } from '../../../hooks/useStore.js';
import { dotted } from '../../../utils/wording.js';
import BeatTrigger from '../../book/BeatTrigger.js';
import { Card, Icon, Stack, Text, Touch } from '../../kit/index.js';
import CueChip from '../../runsheets/CueChip.js';
import CueLabel from '../../runsheets/CueLabel.js';
import Pane from '../Pane.js';
import { beatsAway } from './beatsAway.js';

/** The `cards` that this follower is stood by for, and the one tap that answers. */
export default function StandbyCard({ live, cards, isBrief }) {
  const {
    show: { standby },
    outline,
    place,
    hearsCaller,
  } = live;
  const signal = useSignalColours('danger');
  const viewer = useViewer();
  const { answerStandby } = useActions('seat');
  const [first, ...rest] = cards;
  const { beat, index } = outline.stepByBeatId.get(first.beatId);
  const answerable = cards
    .map((card) => card.department)
    .filter((key) => mayAnswerFor(viewer, key));
  const owed = answerable.filter((key) => !standby.ready.includes(key));
  const [answer, isAnswering] = useAction(() => answerStandby(standby, owed));
  const away = index - place.index;
  const answerStyle = [styles.answer, isBrief && styles.briefAnswer];

  return (
    <Card
      role="group"
      aria-label="Standby"
      tint="danger"
      style={[styles.card, isBrief ? styles.brief : styles.full]}
    >
      <Pane topic={first.id}>
        <Stack row>
          <Icon icon={BellRing} tone="danger" size={16} />
          <Text role="alert" variant="label" tone="danger" grow>
            {dotted('Standby', !place.isUnknown && away > 0 && beatsAway(away))}
          </Text>
        </Stack>
        <CueLabel card={first} variant={isBrief ? 'heading' : 'display'} />
        {!isBrief && Boolean(first.text) && <Text numberOfLines={3}>{first.text}</Text>}
        {!isBrief && <BeatTrigger beat={beat} tone="soft" />}
        {rest.length > 0 && (
          <Stack row wrap gap="xs">
            <Text variant="small" tone="soft">
              and
            </Text>
            {rest.map((card) => (
              <CueChip key={card.id} card={card} />
            ))}
          </Stack>
        )}
      </Pane>
      {hearsCaller && owed.length > 0 && (
        <Touch onPress={() => answer()} style={[answerStyle, signal.face]}>
          <Icon icon={Check} tone={signal.tone} size={24} />
          <Text variant="heading" tone={signal.tone}>
            {isAnswering ? 'Answering…' : 'Standing by'}
          </Text>
        </Touch>
      )}
      {(!hearsCaller || (owed.length === 0 && answerable.length > 0)) && (
        <Stack style={answerStyle}>
          <Icon icon={hearsCaller ? Check : WifiOff} tone="danger" size={24} />
          <Text bold tone="danger" style={styles.status}>
            {hearsCaller ? 'Ready. Wait for GO.' : 'Reconnecting. Go on the voice.'}
          </Text>
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  full: { maxHeight: '62%', flexShrink: 1 },
  brief: { paddingVertical: SPACE.sm, gap: SPACE.xs },
  briefAnswer: { minHeight: SIZE.target },
  card: { gap: SPACE.sm, borderWidth: 2, borderRadius: RADIUS.xl },
  answer: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.xl,
  },
  status: { flexShrink: 1 },
});
