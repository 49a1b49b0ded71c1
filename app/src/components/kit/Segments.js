import { View } from 'react-native';
import { BAR_TEXT_SCALE, fade, RADIUS, SIZE, SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { useServices } from '../../hooks/useStore.js';
import Badge from './Badge.js';
import Text from './Text.js';
import Touch from './Touch.js';

/** Switches between views of one screen. Options are `{ value, label, count? }`. */
export default function Segments({ options, value, onChange, style }) {
  const styles = useStyles();
  const { haptics } = useServices();

  function handlePress(option) {
    haptics.tick();
    onChange(option.value);
  }

  return (
    <View role="tablist" style={[styles.segments, style]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touch
            key={option.value}
            role="tab"
            aria-selected={isChosen}
            onPress={() => handlePress(option)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text
              variant="small"
              bold
              centred
              tone={isChosen ? 'onAction' : 'muted'}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              style={styles.label}
            >
              {option.label}
            </Text>
            <Badge count={option.count} style={isChosen && styles.badgeOnChosen} />
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  segments: { flexDirection: 'row', gap: SPACE.sm },
  segment: {
    flex: 1,
    minHeight: SIZE.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACE.xs,
    padding: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  chosen: { backgroundColor: palette.action },
  badgeOnChosen: { backgroundColor: fade(palette.black, 0.35) },
  label: { flexShrink: 1 },
}));
