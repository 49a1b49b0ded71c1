import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { BAR_TEXT_SCALE, RADIUS, SIZE, SPACE } from '../../constants/tokens.js';
import { createStyles, usePalette } from '../../contexts/PaletteContext.js';
import { useFeedback } from '../../hooks/useStore.js';
import Button from './Button.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import Text from './Text.js';
import { isGoodNews } from './useToastLife.js';

/** A passing message. Show one with `useFeedback().say` or `fail`. */
export default function Toast({ toast, floats }) {
  const styles = useStyles();
  const { dismiss } = useFeedback();
  const { message, tone, action } = toast;
  const borderColor = usePalette()[tone];
  const isPassing = isGoodNews(toast);

  function handleAction() {
    dismiss(toast);
    action.run();
  }

  const card = (
    <View
      role="alert"
      aria-live="polite"
      style={[
        styles.toast,
        floats && styles.floating,
        isPassing && styles.passing,
        { borderColor },
      ]}
    >
      <Icon icon={tone === 'live' ? CircleCheck : CircleAlert} tone={tone} />
      <Text variant="small" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          compact
          kind="quiet"
          title={action.label}
          onPress={handleAction}
          style={styles.action}
        />
      )}
      {!isPassing && <IconButton bare icon={X} label="Dismiss" onPress={dismiss} />}
    </View>
  );
  return floats ? <View style={styles.berth}>{card}</View> : card;
}

const useStyles = createStyles((palette) => ({
  toast: {
    width: '100%',
    maxWidth: SIZE.sheet,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.gap,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    backgroundColor: palette.sheet,
  },
  berth: {
    flexDirection: 'row',
    justifyContent: 'center',
    padding: SPACE.sm,
    pointerEvents: 'box-none',
  },
  floating: { width: 'auto', flexShrink: 1, boxShadow: `0 4px 16px ${palette.scrim}` },
  passing: { pointerEvents: 'none' },
  message: { flexGrow: 1, flexShrink: 1, padding: SPACE.gap },
  action: { paddingHorizontal: SPACE.xs },
}));
