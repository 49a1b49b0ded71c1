import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import Button from './Button.js';
import Card from './Card.js';
import Icon from './Icon.js';
import Stack from './Stack.js';
import Text from './Text.js';

/** A notice that stays while it is true. `action` is `{ label, run }`. */
export default function Banner({ icon, tone = 'warning', title, message, action, style }) {
  return (
    <Card role="status" tint={tone} style={[styles.banner, style]}>
      {icon && <Icon icon={icon} tone={tone} />}
      <Stack gap="none" style={styles.words}>
        {Boolean(title) && (
          <Text bold tone={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="small" tone="soft">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button compact kind="secondary" title={action.label} onPress={action.run} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.gap,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
