import { intervalLeftSec } from '@wingcall/rules/show/timing.js';
import { formatDuration } from '@wingcall/rules/time.js';
import { StyleSheet } from 'react-native';
import { DESK_TRIM_SCALE, useDeskText } from '../../hooks/show/useDeskText.js';
import { useNow } from '../../hooks/useNow.js';
import { Card, Text } from '../kit/index.js';

/** Counts an interval down from when it was called, and then counts its overrun. */
export default function IntervalClock({ show, beat }) {
  const { isSmall } = useDeskText();
  const calledAt = Date.parse(show.movedAt);
  const leftSec = intervalLeftSec(show, beat, Math.max(calledAt, useNow(1000, calledAt)));
  const isOver = leftSec < 0 && beat.durationSec !== null;
  const tone = isOver ? 'danger' : 'title';
  const word = beat.durationSec === null ? 'so far' : 'left';
  return (
    <Card tint={tone} style={isSmall && styles.small}>
      <Text
        role="timer"
        aria-label="Interval"
        variant="display"
        tone={tone}
        centred
        maxFontSizeMultiplier={DESK_TRIM_SCALE}
      >
        {formatDuration(Math.abs(leftSec))} {isOver ? 'over' : word}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ small: { paddingVertical: 2 } });
