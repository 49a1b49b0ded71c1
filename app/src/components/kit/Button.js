import { ActivityIndicator } from 'react-native';
import { fade, RADIUS, SIZE, SPACE } from '../../constants/tokens.js';
import { createStyles, usePalette } from '../../contexts/PaletteContext.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touch from './Touch.js';

const TONES = {
  primary: 'onAction',
  secondary: 'text',
  quiet: 'accent',
  danger: 'danger',
  go: 'onBright',
};

/** A pill button. `kind` is primary, secondary, quiet, danger or go. */
export default function Button({
  title,
  icon,
  kind = 'primary',
  compact,
  grow,
  isBusy,
  largestScale = compact || grow ? 1.4 : undefined,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const tone = TONES[kind];
  const color = usePalette()[tone];

  return (
    <Touch
      aria-busy={isBusy}
      onPress={() => isBusy || onPress()}
      style={[styles.button, styles[kind], compact && styles.compact, grow && styles.grow, style]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon icon={icon} tone={tone} size={18} />
      )}
      <Text bold centred tone={tone} maxFontSizeMultiplier={largestScale} style={styles.title}>
        {title}
      </Text>
    </Touch>
  );
}

const useStyles = createStyles((palette) => ({
  button: {
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.round,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  compact: { minHeight: SIZE.target, paddingHorizontal: SPACE.md, gap: 6 },
  grow: { flexGrow: 1, flexShrink: 1, minWidth: '40%', paddingHorizontal: SPACE.md },
  title: { flexShrink: 1 },
  primary: { backgroundColor: palette.action },
  secondary: { backgroundColor: palette.raised },
  danger: { backgroundColor: fade(palette.danger, 0.12) },
  go: { backgroundColor: palette.go },
}));
