import { withEnd, withStart } from '@wingcall/rules/music/stretch.js';
import { formatDuration } from '@wingcall/rules/time.js';
import { StyleSheet } from 'react-native';
import { Button, Stack, Text } from '../kit/index.js';
import TimeSlider from './TimeSlider.js';

const ENDS = [
  {
    name: 'A',
    field: 'startSec',
    move: withStart,
    tones: { before: 'outline', after: 'accent', thumb: 'accent' },
  },
  {
    name: 'B',
    field: 'endSec',
    move: withEnd,
    tones: { before: 'accent', after: 'outline', thumb: 'accent' },
  },
];

function withTenths(seconds) {
  const tenths = Math.round(seconds * 10);
  return `${formatDuration(tenths / 10)}.${tenths % 10}`;
}

/** A and B, each to drag, or to set at the place that is playing. */
export default function StretchEnds({ playback: { stretch, durationSec, take } }) {
  function handleMove(move, seconds) {
    const { setStretch, position, seek } = take();
    const moved = move(stretch, seconds, durationSec);
    setStretch({ ...moved, isOn: true });
    if (position() < moved.startSec) seek(moved.startSec);
  }

  return ENDS.map(({ name, field, move, tones }) => (
    <TimeSlider
      key={name}
      label={`Point ${name}`}
      seconds={stretch[field]}
      durationSec={durationSec}
      keyStepSec={0.5}
      tones={tones}
      onChange={(seconds) => handleMove(move, seconds)}
    >
      {(slider, seconds) => (
        <Stack row>
          <Button
            compact
            kind="secondary"
            title={`Set ${name}`}
            label={`Set ${name} here`}
            onPress={() => handleMove(move, take().position())}
            style={styles.set}
          />
          <Stack grow>{slider}</Stack>
          <Text variant="small" bold tone="accent">
            {withTenths(seconds)}
          </Text>
        </Stack>
      )}
    </TimeSlider>
  ));
}

const styles = StyleSheet.create({ set: { minWidth: 76 } });
