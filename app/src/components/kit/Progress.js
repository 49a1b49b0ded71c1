import { View } from 'react-native';
import { RADIUS } from '../../constants/tokens.js';
import { createStyles, usePalette } from '../../contexts/PaletteContext.js';

/** A thin bar, filled from 0 to 1. */
export default function Progress({ value, label, tone = 'title', style }) {
  const styles = useStyles();
  const backgroundColor = usePalette()[tone];
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      accessible
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  track: {
    height: 3,
    borderRadius: RADIUS.round,
    overflow: 'hidden',
    backgroundColor: palette.raised,
  },
  fill: { height: '100%' },
}));
