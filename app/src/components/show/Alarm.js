import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../constants/tokens.js';
import { DESK_TRIM_SCALE, useDeskText } from '../../hooks/show/useDeskText.js';
import { useSignalColours } from '../../hooks/show/useSignalColours.js';
import { Icon, Stack, Text } from '../kit/index.js';

const LARGEST_SCALE = 1.4;

/** A block of colour, for what must be seen from the corner of an eye. */
export default function Alarm({ icon, isGo, title, children }) {
  const { face, tone } = useSignalColours(isGo ? 'go' : 'warning');
  const { isBrief } = useDeskText();
  const largestScale = isBrief && !isGo ? DESK_TRIM_SCALE : LARGEST_SCALE;
  return (
    <Stack row gap="gap" style={[styles.alarm, face]}>
      <Icon icon={icon} tone={tone} size={26} />
      <Stack grow gap="none">
        <Text
          role="alert"
          variant={isGo ? 'display' : 'heading'}
          tone={tone}
          maxFontSizeMultiplier={largestScale}
        >
          {title}
        </Text>
        {children && (
          <Text variant="small" tone={tone} maxFontSizeMultiplier={largestScale}>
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
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.lg,
  },
});
