import { mayAnswerFor } from '@wingcall/rules/show/calls.js';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';
import { BAR_TEXT_SCALE, RADIUS, SIZE, SPACE } from '../../../constants/tokens.js';
import { DESK_TRIM_SCALE, useDeskText } from '../../../hooks/show/useDeskText.js';
import { useSignalColours } from '../../../hooks/show/useSignalColours.js';
import { useAction } from '../../../hooks/useAction.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useViewer } from '../../../hooks/useProduction.js';
import { useActions } from '../../../hooks/useStore.js';
import { dotted } from '../../../utils/wording.js';
import BeatTrigger from '../../book/BeatTrigger.js';
import { Card, Icon, Stack, Text, Touch } from '../../kit/index.js';
import CueChip from '../../runsheets/CueChip.js';
import CueLabel from '../../runsheets/CueLabel.js';
import Pane from '../Pane.js';
import { beatsAway } from './beatsAway.js';

const BesideAnswer = ({ children }) => (
  <Stack grow gap="none">
    {children}
  </Stack>
);

/** The `cards` that this follower is stood by for, and the one tap that answers. */
export default function StandbyCard({ live, cards, isDocked, isUnderNotice }) {
  const {
    show: { standby },
    outline,
    place,
    hearsCaller,
  } = live;
  const signal = useSignalColours('danger');
  const { isBrief, isSmall } = useDeskText();
  const { isShort } = useLayout();
  const viewer = useViewer();
  const { answerStandby } = useActions('seat');
  const [first, ...rest] = cards;
  const { beat, index } = outline.stepByBeatId.get(first.beatId);
  const answerable = cards
    .map((card) => card.department)
    .filter((key) => mayAnswerFor(viewer, key));
  const owed = answerable.filter((key) => !standby.ready.includes(key));
  const [answer, isAnswering] = useAction(() => answerStandby(standby, owed));
  const hasRoomForText = !isDocked && !(isBrief && isShort) && !(isSmall && isUnderNotice);
  const words = { maxFontSizeMultiplier: isBrief ? DESK_TRIM_SCALE : undefined };
  const Body = isDocked ? BesideAnswer : Pane;
  const away = index - place.index;
  const answerStyle = [styles.answer, isDocked && styles.dockedAnswer];

  return (
    <Card
      role="group"
      aria-label="Standby"
      tint="danger"
      style={[
        styles.card,
        isDocked ? styles.docked : styles.full,
        isShort && !isDocked && styles.short,
      ]}
    >
      <Body topic={first.id}>
        <Stack row>
          <Icon icon={BellRing} tone="danger" size={16} />
          <Text
            role="alert"
            variant="label"
            tone="danger"
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            grow
          >
            {dotted('Standby', !isDocked && !place.isUnknown && away > 0 && beatsAway(away))}
          </Text>
        </Stack>
        <Stack row wrap gap="xs">
          <CueLabel card={first} variant={isDocked ? 'heading' : 'display'} style={styles.first} />
          {rest.map((card) => (
            <CueChip key={card.id} card={card} />
          ))}
        </Stack>
        {hasRoomForText && Boolean(first.text) && (
          <Text numberOfLines={isBrief ? 1 : 3} {...words}>
            {first.text}
          </Text>
        )}
        {!isDocked && <BeatTrigger beat={beat} tone="soft" {...words} />}
      </Body>
      {hearsCaller && owed.length > 0 && (
        <Touch onPress={() => answer()} style={[answerStyle, signal.face]}>
          {!isDocked && <Icon icon={Check} tone={signal.tone} size={24} />}
          <Text
            variant={isDocked ? 'body' : 'heading'}
            bold
            tone={signal.tone}
            style={styles.status}
          >
            {isAnswering ? 'Answering…' : 'Standing by'}
          </Text>
        </Touch>
      )}
      {(!hearsCaller || (owed.length === 0 && answerable.length > 0)) && (
        <Stack style={answerStyle}>
          {!isDocked && <Icon icon={hearsCaller ? Check : WifiOff} tone="danger" size={24} />}
          <Text
            variant={isDocked ? 'small' : 'body'}
            bold
            tone="danger"
            style={styles.status}
            {...words}
          >
            {hearsCaller ? 'Ready. Wait for GO.' : 'No link. Listen for the cue.'}
          </Text>
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  full: { maxHeight: '62%', flexShrink: 1 },
  short: { maxHeight: '76%' },
  docked: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    paddingRight: SPACE.sm,
  },
  dockedAnswer: { width: '44%', minHeight: SIZE.target },
  first: { marginRight: SPACE.xs },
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
