import { View } from 'react-native';
import { SIZE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { useLayout } from '../../hooks/useLayout.js';

/** A list with its `detail` beside it where there is room. Phones show the list alone. */
export default function TwoPane({ detail, children }) {
  const styles = useStyles();
  const { isWide } = useLayout();
  return (
    <View style={styles.panes}>
      <View style={isWide && detail ? styles.list : styles.fill}>{children}</View>
      {isWide && detail && <View style={styles.fill}>{detail}</View>}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  list: {
    width: '40%',
    minWidth: SIZE.pane,
    borderRightWidth: 1,
    borderRightColor: palette.border,
  },
}));
