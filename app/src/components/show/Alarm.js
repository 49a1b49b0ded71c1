import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../constants/tokens.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import { Icon, Stack, Text } from '../kit/index.js';

/** A solid block of colour, for what must be seen from the corner of an eye. */
export default function Alarm({ icon, tone = 'warning', variant = 'heading', title, children }) {
  const backgroundColor = usePalette()[tone];
  return (
    <Stack row gap="gap" style={[styles.alarm, { backgroundColor }]}>
      <Icon icon={icon} tone="onBright" size={26} />
      <Stack grow gap="none">
        <Text role="alert" variant={variant} tone="onBright">
          {title}
        </Text>
        {children && (
          <Text variant="small" tone="onBright">
            {children}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  alarm: {
    minHeight: 64,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.lg,
  },
});
