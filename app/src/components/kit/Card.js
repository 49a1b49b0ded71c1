import { View } from 'react-native';
import { fade, RADIUS, SPACE } from '../../constants/tokens.js';
import { createStyles, usePalette } from '../../contexts/PaletteContext.js';
import Touch from './Touch.js';

/**
 * A glass card. `edge` colours its left side, and `tint` its whole face and border. A `split` one
 * is a row of parts that bring their own padding.
 */
export default function Card({ edge, tint, split, style, ...props }) {
  const styles = useStyles();
  const palette = usePalette();
  const Surface = props.onPress ? Touch : View;
  const tinted = tint && { borderColor: palette[tint], backgroundColor: fade(palette[tint], 0.1) };
  const edged = edge && { borderLeftWidth: 4, borderLeftColor: palette[edge] };
  return <Surface {...props} style={[styles.card, split && styles.split, tinted, edged, style]} />;
}

const useStyles = createStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.gap,
    gap: SPACE.xs,
  },
  split: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: 0, gap: 0 },
}));
