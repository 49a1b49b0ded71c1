import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/tokens.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import { runningOrder } from '../../utils/runsheets/runningOrder.js';
import { runningTime } from '../../utils/wording.js';
import { Stack, Text } from '../kit/index.js';

const MOST_PARTS = 9;

/** The shape of the evening: a bar for each act and interval, longer as it lasts longer. */
export default function RunningOrder({ steps }) {
  const palette = usePalette();
  const parts = runningOrder(steps);
  if (parts.length < 2 || parts.length > MOST_PARTS) return null;

  return (
    <Stack row wrap gap="xs" style={styles.parts}>
      {parts.map(({ title, isInterval, durationSec }, index) => (
        <View key={index} style={[styles.part, { flexGrow: durationSec }]}>
          <View
            style={[styles.bar, { backgroundColor: palette[isInterval ? 'preset' : 'title'] }]}
          />
          {Boolean(title) && (
            <Text variant="caption" bold numberOfLines={1}>
              {title}
            </Text>
          )}
          <Text variant="caption" tone="muted">
            {runningTime(durationSec)}
          </Text>
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  parts: { alignItems: 'flex-start' },
  part: { maxWidth: '100%' },
  bar: { height: SPACE.xs, marginVertical: SPACE.xs, borderRadius: RADIUS.round },
});
