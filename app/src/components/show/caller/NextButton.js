import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../../constants/tokens.js';
import { usePalette } from '../../../contexts/PaletteContext.js';
import { DESK_TRIM_SCALE } from '../../../hooks/show/useDeskText.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { Text, Touch } from '../../kit/index.js';

// In a browser, an Enter meant for the note being typed would otherwise press Next again.
const leaveFocusAlone = (event) => event.preventDefault();

/** Next. Its size never depends on the show. */
export default function NextButton({ place: { next, isUnknown }, isArmed, onPress }) {
  const { go, goDeep } = usePalette();
  const { isShort } = useLayout();
  const words = { tone: 'onBright', numberOfLines: 1, maxFontSizeMultiplier: DESK_TRIM_SCALE };
  const whyNot = isUnknown ? 'Waiting for the runsheet' : 'No more beats';

  return (
    <Touch
      label="Next"
      disabled={!next || !isArmed}
      onPress={onPress}
      onMouseDown={leaveFocusAlone}
    >
      <LinearGradient colors={[go, goDeep]} style={[styles.face, isShort && styles.short]}>
        <Text variant="display" {...words}>
          Next
        </Text>
        <Text variant="small" bold {...words}>
          {next ? `GO · ${next.beat.title}` : whyNot}
        </Text>
      </LinearGradient>
    </Touch>
  );
}

const styles = StyleSheet.create({
  face: {
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.xl,
    // A thumb that rests here until the cue would otherwise select the word and lose the GO.
    userSelect: 'none',
  },
  short: { height: 72 },
});
