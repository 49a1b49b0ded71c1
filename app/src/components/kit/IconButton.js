import { RADIUS, SIZE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import Icon from './Icon.js';
import Touch from './Touch.js';

/** A round button with only an icon, so it needs a `label`. `bare` has no circle. */
export default function IconButton({
  icon,
  tone,
  bare,
  isActive,
  onPress,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const usualTone = bare ? 'muted' : 'text';
  return (
    <Touch
      onPress={() => onPress()}
      style={[styles.button, !bare && styles.circle, isActive && styles.active, style]}
      {...props}
    >
      {children ?? <Icon icon={icon} tone={isActive ? 'onAction' : (tone ?? usualTone)} />}
    </Touch>
  );
}

const useStyles = createStyles((palette) => ({
  button: {
    width: SIZE.target,
    height: SIZE.target,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { backgroundColor: palette.raised, borderWidth: 1, borderColor: palette.border },
  active: { backgroundColor: palette.action },
}));
