import { fade, RADIUS, SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { Icon, Text, Touch } from '../kit/index.js';

/** One of the player's ways of playing. When on, it is filled and its name is bold. */
export default function PlayerSwitch({ icon, title, isOn, onPress }) {
  const styles = useStyles();
  const tone = isOn ? 'title' : 'soft';
  return (
    <Touch
      role="switch"
      aria-checked={isOn}
      onPress={onPress}
      style={[styles.face, isOn && styles.on]}
    >
      <Icon icon={icon} tone={tone} size={18} />
      <Text variant="caption" centred bold={isOn} tone={tone} maxFontSizeMultiplier={1.6}>
        {title}
      </Text>
    </Touch>
  );
}

const useStyles = createStyles((palette) => ({
  face: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  on: { borderColor: palette.title, backgroundColor: fade(palette.title, 0.12) },
}));
