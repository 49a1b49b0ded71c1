import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/tokens.js';
import { Card, Icon, Text } from '../kit/index.js';

/** One of a row of equal buttons on a desk. A `tone` shows that it is in force. */
export default function DeskButton({ icon, title, tone, onPress, style, ...props }) {
  return (
    <Card tint={tone} onPress={() => onPress()} style={[styles.button, style]} {...props}>
      <Icon icon={icon} tone={tone} size={18} />
      <Text variant="caption" bold tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderRadius: RADIUS.md,
  },
});
