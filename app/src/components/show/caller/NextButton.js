import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../../constants/tokens.js';
import { usePalette } from '../../../contexts/PaletteContext.js';
import { useDeskWidth } from '../../../hooks/show/useDeskWidth.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { Text, Touch } from '../../kit/index.js';

/** Next. Its size never depends on the show, and `isDocked` puts it in the same place under a sheet. */
export default function NextButton({ step, isDocked, onPress }) {
  const { go, goDeep } = usePalette();
  const { isShort } = useLayout();
  const width = useDeskWidth() ?? '100%';
  const words = { tone: 'onBright', numberOfLines: 1, maxFontSizeMultiplier: 1.1 };

  const button = (
    <Touch label="Next" disabled={!step} onPress={onPress}>
      <LinearGradient colors={[go, goDeep]} style={[styles.face, isShort && styles.short]}>
        <Text variant="display" {...words}>
          Next
        </Text>
        <Text variant="small" bold {...words}>
          {step ? `GO · ${step.beat.title}` : 'No more beats'}
        </Text>
      </LinearGradient>
    </Touch>
  );
  return isDocked ? <View style={[styles.dock, { width }]}>{button}</View> : button;
}

const styles = StyleSheet.create({
  face: {
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.xl,
  },
  short: { height: 68 },
  dock: {
    alignSelf: 'flex-end',
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.gap,
  },
});
