import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { BAR_TEXT_SCALE, fade, SIZE, SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { useBackButton } from '../../hooks/useBackButton.js';
import { useIsCramped, useLayout } from '../../hooks/useLayout.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import Stack from './Stack.js';
import Text from './Text.js';
import Touch from './Touch.js';
import { useHeaderEdge } from './useHeaderEdge.js';

const LONG_TITLE_CHARS = 14;

/**
 * A screen's own header, with its buttons as children. With `onBack` it is the compact form.
 * `eyebrow` is `{ title, label, onPress }`: the line above the title, which makes both a button.
 */
export default function Header({ title, subtitle, eyebrow, onBack, children }) {
  const styles = useStyles();
  const { isShort, isWide } = useLayout();
  const mostChars = LONG_TITLE_CHARS / (useIsCramped() ? BAR_TEXT_SCALE : 1);
  const isLong = !isWide && title.length > mostChars;
  const handleLayout = useHeaderEdge();
  useBackButton(onBack);

  return (
    <View onLayout={handleLayout} style={[styles.header, isShort && styles.short]}>
      {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
      <View style={styles.titles}>
        {eyebrow && (
          <Stack row gap="xs" aria-hidden>
            <Text
              variant="small"
              tone="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              style={styles.eyebrow}
            >
              {eyebrow.title}
            </Text>
            <Icon icon={ChevronDown} tone="muted" size={14} />
          </Stack>
        )}
        <Text
          role="heading"
          variant={onBack || isShort || isLong ? 'heading' : 'title'}
          tone="title"
          numberOfLines={isLong && !isShort ? 2 : 1}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text
            variant="caption"
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
          >
            {subtitle}
          </Text>
        )}
        {eyebrow && <Touch label={eyebrow.label} onPress={eyebrow.onPress} style={styles.cover} />}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginHorizontal: SPACE.md,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.gap,
    borderBottomWidth: 2,
    borderBottomColor: fade(palette.title, 0.3),
  },
  short: { paddingTop: SPACE.xs, paddingBottom: SPACE.xs },
  titles: { flex: 1, minHeight: SIZE.target, justifyContent: 'center' },
  eyebrow: { flexShrink: 1 },
  cover: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
}));
