import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import Icon from './Icon.js';
import Sheet from './Sheet.js';
import Stack from './Stack.js';
import Text from './Text.js';
import Touch from './Touch.js';

/**
 * A sheet of `{ label, icon, onPress, hint?, isDestructive?, disabled?, staysOpen? }`.
 * Falsy items are left out.
 */
export default function Menu({ items, onClose, children, ...props }) {
  function handlePress(item) {
    if (!item.staysOpen) onClose();
    item.onPress();
  }

  return (
    <Sheet gap="none" onClose={onClose} {...props}>
      {children}
      {items.filter(Boolean).map((item) => {
        const tone = item.isDestructive ? 'danger' : 'text';
        return (
          <Touch
            key={item.label}
            disabled={item.disabled}
            onPress={() => handlePress(item)}
            style={styles.item}
          >
            <Icon icon={item.icon} tone={tone} />
            <Stack grow gap="none">
              <Text tone={tone}>{item.label}</Text>
              {Boolean(item.hint) && (
                <Text variant="caption" tone={item.disabled ? 'text' : 'muted'}>
                  {item.hint}
                </Text>
              )}
            </Stack>
          </Touch>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
  },
});
