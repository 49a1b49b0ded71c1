import { View } from 'react-native';
import { fade, RADIUS, SPACE } from '../../constants/tokens.js';
import { createStyles, createToneStyles } from '../../contexts/PaletteContext.js';
import Touch from './Touch.js';

/**
 * A glass card. `edge` colours its left side, and `tint` its whole face and border. A `split` one
 * is a row of parts that bring their own padding.
 */
export default function Card({ edge, tint, split, style, ...props }) {
  const styles = useStyles();
  const Surface = props.onPress ? Touch : View;
  const tinted = useTints()[tint];
  const edged = useEdges()[edge];
  return <Surface {...props} style={[styles.card, split && styles.split, tinted, edged, style]} />;
}

const useTints = createToneStyles((colour) => ({
  borderColor: colour,
  backgroundColor: fade(colour, 0.1),
}));
const useEdges = createToneStyles((colour) => ({ borderLeftWidth: 4, borderLeftColor: colour }));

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
