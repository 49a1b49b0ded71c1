import { mayAnswerFor } from '@wingcall/rules/show/calls.js';
import { calledCards } from '@wingcall/rules/show/place.js';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect } from 'react';
import { RADIUS, SPACE } from '../../../constants/tokens.js';
import { createStyles } from '../../../contexts/PaletteContext.js';
import { useAction } from '../../../hooks/useAction.js';
import { useViewer } from '../../../hooks/useProduction.js';
import { useActions, useServices } from '../../../hooks/useStore.js';
import BeatTrigger from '../../book/BeatTrigger.js';
import { Card, Icon, Stack, Text, Touch } from '../../kit/index.js';
import CueChip from '../../runsheets/CueChip.js';
import CueLabel from '../../runsheets/CueLabel.js';
import Pane from '../Pane.js';

/** The cues that this follower is stood by for, and the one tap that answers. */
export default function StandbyCard({
  live: {
    show: { standby },
    place,
  },
  steps,
  own,
  hearsCaller,
}) {
  const styles = useStyles();
  const { haptics } = useServices();
  const viewer = useViewer();
  const { answerStandby } = useActions('seat');
  const [first, ...rest] = steps.flatMap((step) => calledCards(step, own));
  const answerable = [first, ...rest]
    .map((card) => card.department)
    .filter((key) => mayAnswerFor(viewer, key));
  const owed = answerable.filter((key) => !standby.ready.includes(key));
  const [answer] = useAction(() => answerStandby(standby, owed));
  const away = steps[0].index - place.index;

  useEffect(() => haptics.alert(), [haptics, standby.at]);

  return (
    <Card role="group" aria-label="Standby" tint="danger" style={styles.card}>
      <Pane>
        <Stack row>
          <Icon icon={BellRing} tone="danger" size={16} />
          <Text role="alert" variant="label" tone="danger" grow>
            Standby · {away === 1 ? 'next beat' : `in ${away} beats`}
          </Text>
        </Stack>
        <CueLabel card={first} variant="display" />
        {Boolean(first.text) && <Text numberOfLines={3}>{first.text}</Text>}
        <BeatTrigger beat={steps[0].beat} tone="soft" />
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
        <Touch onPress={() => answer()} style={[styles.answer, styles.owed]}>
          <Icon icon={Check} tone="onBright" size={24} />
          <Text variant="heading" tone="onBright">
            Standing by
          </Text>
        </Touch>
      )}
      {(!hearsCaller || (owed.length === 0 && answerable.length > 0)) && (
        <Stack style={styles.answer}>
          <Icon icon={hearsCaller ? Check : WifiOff} tone="danger" size={24} />
          <Text bold tone="danger" style={styles.status}>
            {hearsCaller ? 'Ready. Wait for GO.' : 'Reconnecting. Go on the voice.'}
          </Text>
        </Stack>
      )}
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  card: { maxHeight: '62%', gap: SPACE.sm, borderWidth: 2, borderRadius: RADIUS.xl },
  answer: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.xl,
  },
  owed: { backgroundColor: palette.danger },
  status: { flexShrink: 1 },
}));
