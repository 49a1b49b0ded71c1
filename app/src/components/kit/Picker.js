import Check from 'lucide-react-native/icons/check';
import { useRef } from 'react';
import { View } from 'react-native';
import { BAR_TEXT_SCALE, fade, RADIUS, SIZE, SPACE } from '../../constants/tokens.js';
import { createStyles, usePalette } from '../../contexts/PaletteContext.js';
import { useServices } from '../../hooks/useStore.js';
import Icon from './Icon.js';
import Labelled from './Labelled.js';
import ScrollingLine from './ScrollingLine.js';
import Text from './Text.js';
import Touch from './Touch.js';

const NARROWEST_LINE = 220;

const toggled = (values, value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

/**
 * Chooses one of a few `{ value, label, icon?, tone? }` options, or an array of them if `multiple`.
 * `asFilter` puts them on one scrolling line with no visible label.
 */
export default function Picker({
  label,
  hint,
  error,
  options,
  value,
  onChange,
  multiple,
  asFilter,
}) {
  const styles = useStyles();
  const palette = usePalette();
  const { haptics } = useServices();

  const line = useRef(null);
  function reveal({ nativeEvent }) {
    const { x, width } = nativeEvent.layout;
    line.current?.scrollTo({ x: Math.min(x, x + width - NARROWEST_LINE), animated: false });
  }

  // A kept draft may name a choice that has since gone, and so cannot be unticked.
  const isOffered = (chosen) => options.some((option) => option.value === chosen);

  function handlePress(choice) {
    haptics.tick();
    onChange(multiple ? toggled(value.filter(isOffered), choice) : choice);
  }

  const choices = (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.choices, !asFilter && styles.wrapped]}
    >
      {options.map(({ tone = 'accent', ...option }) => {
        const isChosen = multiple ? value.includes(option.value) : option.value === value;
        const icon = option.icon ?? (isChosen && Check);
        const chosen = isChosen && {
          borderColor: palette[tone],
          backgroundColor: fade(palette[tone], 0.16),
        };
        return (
          <Touch
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={isChosen}
            onLayout={asFilter && isChosen && !multiple ? reveal : undefined}
            onPress={() => handlePress(option.value)}
            style={[styles.choice, !asFilter && styles.withinLine, chosen]}
          >
            {icon && <Icon icon={icon} tone={tone} size={16} />}
            <Text
              variant="small"
              bold={isChosen}
              tone={isChosen ? 'text' : 'soft'}
              maxFontSizeMultiplier={asFilter ? BAR_TEXT_SCALE : undefined}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );

  if (!asFilter)
    return (
      <Labelled label={label} hint={hint} error={error}>
        {choices}
      </Labelled>
    );
  return <ScrollingLine ref={line}>{choices}</ScrollingLine>;
}

const useStyles = createStyles((palette) => ({
  choices: { flexDirection: 'row', gap: SPACE.sm },
  wrapped: { flexWrap: 'wrap' },
  choice: {
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    maxWidth: 320,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.gap,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  withinLine: { maxWidth: '100%' },
  label: { flexShrink: 1 },
}));
