import { formatDuration } from '@wingcall/rules/time.js';
import { View } from 'react-native';
import { fade, RADIUS, SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { Stack, Text } from '../kit/index.js';
import TimeSlider from './TimeSlider.js';

const TONES = { before: 'title', after: 'outline', thumb: 'title' };

/** Where the recording is, over a band that marks A to B. */
export default function SeekBar({ playback: { positionSec, durationSec, stretch, take } }) {
  const styles = useStyles();
  const share = (seconds) => `${Math.max(0, (seconds / durationSec) * 100)}%`;
  return (
    <TimeSlider
      label="Position"
      seconds={positionSec}
      durationSec={durationSec}
      keyStepSec={5}
      tones={TONES}
      onChange={(seconds) => take().seek(seconds)}
    >
      {(slider, seconds) => (
        <View>
          {stretch?.isOn && (
            <View style={styles.lane}>
              <View
                style={[
                  styles.band,
                  { left: share(stretch.startSec), right: share(durationSec - stretch.endSec) },
                ]}
              />
            </View>
          )}
          {slider}
          <Stack row style={styles.times}>
            <Text variant="small" bold>
              {formatDuration(seconds)}
            </Text>
            <Text variant="small" tone="soft">
              {formatDuration(Math.round(durationSec))}
            </Text>
          </Stack>
        </View>
      )}
    </TimeSlider>
  );
}

const useStyles = createStyles((palette) => ({
  lane: { position: 'absolute', top: 10, left: 10, right: 10, height: 24 },
  band: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: RADIUS.sm / 2,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: palette.accent,
    backgroundColor: fade(palette.accent, 0.25),
  },
  times: { justifyContent: 'space-between', marginTop: -SPACE.xs },
}));
