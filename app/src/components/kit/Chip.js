import { StyleSheet, View } from 'react-native';
import { fade, RADIUS, SPACE } from '../../constants/tokens.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import Icon from './Icon.js';
import Text from './Text.js';

/** A small tinted label. For choices, use `Picker`. */
export default function Chip({ title, icon, tone = 'soft', style }) {
  const backgroundColor = fade(usePalette()[tone], 0.13);
  return (
    <View style={[styles.chip, { backgroundColor }, style]}>
      {icon && <Icon icon={icon} tone={tone} size={13} />}
      <Text variant="caption" bold tone={tone} style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.sm,
  },
  title: { flexShrink: 1 },
});
