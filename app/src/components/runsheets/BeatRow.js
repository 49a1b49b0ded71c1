import { shownCards } from '@wingcall/rules/show/place.js';
import { formatDuration } from '@wingcall/rules/time.js';
import Coffee from 'lucide-react-native/icons/coffee';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useIsLiveBeat } from '../../hooks/show/useLivePlace.js';
import { useIsCramped } from '../../hooks/useLayout.js';
import { Card, Chip, Stack, Text, Touch } from '../kit/index.js';
import LivePlaceChip from '../show/LivePlaceChip.js';
import CueChip from './CueChip.js';

/** A step of the outline in a list: its number, title, length and cues, with `trailing` at its end. */
export default function BeatRow({ step, isSelected, onPress, trailing }) {
  const { beat, index } = step;
  const isLive = useIsLiveBeat(beat);
  const called = shownCards(step);
  const isCramped = useIsCramped();
  return (
    <Card tint={(isLive && 'live') || (isSelected && 'accent')} split>
      <Touch onPress={onPress} style={[styles.main, !trailing && styles.alone]}>
        <Text variant="small" bold centred tone="muted" style={styles.number}>
          {index + 1}
        </Text>
        <Stack grow gap="xs">
          <Stack row={!isCramped} gap={isCramped ? 'none' : 'sm'}>
            <Text bold grow={!isCramped} numberOfLines={isCramped ? 4 : 2}>
              {beat.title}
            </Text>
            {beat.durationSec !== null && (
              <Text variant="caption" tone="muted">
                {formatDuration(beat.durationSec)}
              </Text>
            )}
          </Stack>
          {(called.length > 0 || isLive || beat.isInterval) && (
            <Stack row wrap gap="xs">
              {isLive && <LivePlaceChip beatId={beat.id} />}
              {beat.isInterval && <Chip icon={Coffee} title="Interval" />}
              {called.map((card, place) => (
                <CueChip key={place} card={card} />
              ))}
            </Stack>
          )}
        </Stack>
      </Touch>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.gap,
    paddingLeft: SPACE.sm,
  },
  alone: { paddingRight: SPACE.md },
  number: { minWidth: 28 },
});
