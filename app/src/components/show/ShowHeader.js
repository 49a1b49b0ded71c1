import { elapsedSec, secondsOverPlan } from '@wingcall/rules/show/timing.js';
import { formatDuration } from '@wingcall/rules/time.js';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pause from 'lucide-react-native/icons/pause';
import Radio from 'lucide-react-native/icons/radio';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { LargestScaleContext } from '../../contexts/LargestScaleContext.js';
import { DESK_TRIM_SCALE } from '../../hooks/show/useDeskText.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useNow } from '../../hooks/useNow.js';
import { dotted } from '../../utils/wording.js';
import { Chip, IconButton, Progress, Stack, Text } from '../kit/index.js';

const STATES = {
  ready: { title: 'READY' },
  running: { title: 'LIVE', icon: Radio, tone: 'live' },
  paused: { title: 'PAUSED', icon: Pause, tone: 'warning' },
};

function againstPlan(seconds) {
  if (seconds === null) return '';
  return Math.abs(seconds) < 1
    ? 'On plan'
    : `${formatDuration(Math.abs(seconds))} ${seconds > 0 ? 'over' : 'under'} plan`;
}

function Clock({ live: { show, session, outline, isCurrent, knowsPlace }, detail }) {
  const now = useNow(1000, Date.parse(show.startedAt) || 0);
  const knowsState = isCurrent && (knowsPlace || show.state === 'paused');
  return (
    <Stack grow gap="none">
      <Stack row wrap gap="xs">
        <Text role="timer" aria-label="Show clock" variant="heading">
          {formatDuration(elapsedSec(show, now), { withHours: true })}
        </Text>
        {knowsState && <Chip {...STATES[show.state]} />}
      </Stack>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {dotted(againstPlan(secondsOverPlan({ show, kind: session.kind, outline, now })), detail)}
      </Text>
    </Stack>
  );
}

/** The show clock and progress, with the way out and the screen's own buttons as children. */
export default function ShowHeader({ live, detail, children }) {
  const navigator = useNavigator();
  return (
    <Stack style={styles.header}>
      <Stack row>
        <IconButton icon={ChevronDown} label="Leave performance mode" onPress={navigator.back} />
        <LargestScaleContext value={DESK_TRIM_SCALE}>
          <Clock live={live} detail={detail} />
        </LargestScaleContext>
        {children}
      </Stack>
      <Progress
        label="Progress through the show"
        value={(live.place.index + 1) / live.outline.steps.length}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: SPACE.gap } });
