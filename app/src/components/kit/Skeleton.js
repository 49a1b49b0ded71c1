import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';

/** The outline of rows that are still loading. */
export default function Skeleton({ rows = 4 }) {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label="Loading" accessible style={styles.list}>
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} style={[styles.row, { opacity: 1 - index / (rows + 1) }]}>
          <View style={[styles.line, styles.long]} />
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  list: { padding: SPACE.md, gap: SPACE.sm },
  row: {
    padding: SPACE.md,
    gap: SPACE.gap,
    borderRadius: RADIUS.lg,
    backgroundColor: palette.card,
  },
  line: { width: '35%', height: 12, borderRadius: RADIUS.sm, backgroundColor: palette.raised },
  long: { width: '60%' },
}));
