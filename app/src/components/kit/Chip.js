import { StyleSheet, View } from 'react-native';
import { fade, RADIUS, SPACE } from '../../constants/tokens.js';
import { createToneStyles } from '../../contexts/PaletteContext.js';
import Icon from './Icon.js';
import Text from './Text.js';

/** A small tinted label. For choices, use `Picker`. */
export default function Chip({ title, icon, tone = 'soft', style }) {
  const face = useFaces()[tone];
  return (
    <View style={[styles.chip, face, style]}>
      {icon && <Icon icon={icon} tone={tone} size={13} />}
      <Text variant="caption" bold tone={tone} style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const useFaces = createToneStyles((colour) => ({ backgroundColor: fade(colour, 0.13) }));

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
