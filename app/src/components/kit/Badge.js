import { View } from 'react-native';
import { RADIUS } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import Text from './Text.js';

/** A count of things that wait. Nothing shows for zero. */
export default function Badge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="caption" bold tone="onAction" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.action,
  },
}));
