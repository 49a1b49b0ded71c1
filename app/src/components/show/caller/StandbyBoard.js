import { departmentName } from '@wingcall/rules/departments.js';
import { MOST_STANDBY_BEATS } from '@wingcall/rules/show/calls.js';
import { calledCards, closeRun, stepsOf } from '@wingcall/rules/show/place.js';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../../constants/tokens.js';
import { DESK_TRIM_SCALE } from '../../../hooks/show/useDeskText.js';
import { useDepartments } from '../../../hooks/useProduction.js';
import { useStore } from '../../../hooks/useStore.js';
import { countOf } from '../../../utils/wording.js';
import { Card, Icon, Stack, Text } from '../../kit/index.js';

const MOST_WIDE_LAMPS = 4;

const ANSWERS = {
  ready: { icon: Check, tone: 'live', status: 'Ready' },
  waiting: { icon: BellRing, tone: 'danger', status: 'Waiting' },
  offline: { icon: WifiOff, status: 'Offline' },
};

function Lamp({ name, icon, tone, status, isNarrow, ...props }) {
  return (
    <Card
      role="group"
      aria-label={`${name}: ${status}`}
      tint={tone}
      style={[styles.lamp, isNarrow && styles.narrow]}
      {...props}
    >
      <Text variant="small" bold numberOfLines={1} maxFontSizeMultiplier={DESK_TRIM_SCALE}>
        {name}
      </Text>
      <Stack row gap="xs">
        {icon && !isNarrow && <Icon icon={icon} tone={tone ?? 'muted'} size={13} />}
        <Text variant="caption" bold tone={tone ?? 'muted'} maxFontSizeMultiplier={DESK_TRIM_SCALE}>
          {status}
        </Text>
      </Stack>
    </Card>
  );
}

/** Each stood-by department's answer, and the offer to take in the beats that follow closely. */
export default function StandbyBoard({ live: { show, outline, place, isCurrent }, onStandby }) {
  const departments = useDepartments();
  const following = useStore('seat', (seat) => seat.following);
  if (!show.standby) return null;
  const steps = stepsOf(outline, show.standby.beatIds);
  if (steps.length === 0)
    return (
      <Stack row>
        <Lamp name="Standby for a deleted beat" icon={BellOff} tone="warning" status="Cancelled" />
      </Stack>
    );

  // After an edit, a green lamp would be read as an answer for whichever beat is now next.
  if (place.next && !steps.includes(place.next))
    return (
      <Stack row>
        <Lamp
          role="button"
          name={`Standby is for “${steps[0].beat.title}”`}
          icon={BellRing}
          tone="warning"
          status="Stand by the next beat instead"
          onPress={() => onStandby([place.next])}
        />
      </Stack>
    );

  const listening = isCurrent ? Object.values(following).flat() : [];
  // Someone who answered and then dropped out will see no GO, so their lamp must not stay green.
  const answerOf = (key) =>
    !listening.includes(key) ? 'offline' : show.standby.ready.includes(key) ? 'ready' : 'waiting';
  const keys = [
    ...new Set(steps.flatMap((step) => calledCards(step)).map((card) => card.department)),
  ];

  const close = closeRun(outline, steps.at(-1)).length - 1;
  const after = steps.at(-1).index + 1;
  const more = outline.steps.slice(
    after,
    after + Math.min(close || 1, MOST_STANDBY_BEATS - steps.length)
  );
  const offer = countOf(more.length, 'beat');
  // A second row of lamps would push the next beat's numbers out of sight.
  const isNarrow = keys.length + Math.min(1, more.length) > MOST_WIDE_LAMPS;

  return (
    <Stack row wrap gap={isNarrow ? 'xs' : 'sm'}>
      {keys.map((key) => (
        <Lamp
          key={key}
          name={departmentName(departments, key)}
          isNarrow={isNarrow}
          {...ANSWERS[answerOf(key)]}
        />
      ))}
      {more.length > 0 && (
        <Lamp
          role="button"
          aria-label={`Stand by ${offer} more`}
          name={countOf(steps.length, 'beat')}
          isNarrow={isNarrow}
          status={`+${more.length} more`}
          onPress={() => onStandby([...steps, ...more])}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  lamp: {
    flexGrow: 1,
    flexBasis: 66,
    minHeight: SIZE.target,
    gap: 0,
    paddingLeft: SPACE.sm,
    paddingRight: 0,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
  },
  narrow: { flexBasis: 54, alignItems: 'center', paddingLeft: 0 },
});
