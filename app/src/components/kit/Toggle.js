import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { useServices } from '../../hooks/useStore.js';
import Stack from './Stack.js';
import Text from './Text.js';
import Touch from './Touch.js';

/** An on-off setting. The whole line is the target. `title` is a shorter `label` for the eye. */
export default function Toggle({
  label,
  title = label,
  hint,
  value,
  onChange,
  hideLabel,
  style,
  ...props
}) {
  const styles = useStyles();
  const { haptics } = useServices();

  function handlePress() {
    haptics.tick();
    onChange(!value);
  }

  return (
    <Touch
      role="switch"
      label={label}
      aria-checked={Boolean(value)}
      onPress={handlePress}
      style={[styles.line, style]}
      {...props}
    >
      {!hideLabel && (
        <Stack grow gap="none">
          <Text>{title}</Text>
          {Boolean(hint) && (
            <Text variant="caption" tone={props.disabled ? 'text' : 'muted'}>
              {hint}
            </Text>
          )}
        </Stack>
      )}
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touch>
  );
}

const useStyles = createStyles((palette) => ({
  line: { minHeight: SIZE.target, flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.raised,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.action },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: palette.muted },
  thumbOn: { backgroundColor: palette.onAction },
}));
