import { use } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../../constants/tokens.js';
import { createStyles } from '../../../contexts/PaletteContext.js';
import { DESK_TRIM_SCALE } from '../../../hooks/show/useDeskText.js';
import { useRow, useRowsWhere } from '../../../hooks/useProduction.js';
import { Stack, Text } from '../../kit/index.js';
import MarkChips from '../MarkChips.js';
import { CallContext } from './CallContext.js';
import CalledMark from './CalledMark.js';

/** The next beat when it has no words in the Book, so that a caller reading it misses nothing. */
export default function UnmarkedNext() {
  const styles = useStyles();
  const { nextBeatId } = use(CallContext);
  const beat = useRow('beats', nextBeatId);
  const mark = {
    kind: 'cue',
    beat,
    cards: useRowsWhere('cards', 'beatId', beat.id).filter(({ isCut }) => !isCut),
  };

  return (
    <View style={styles.strip}>
      <Stack grow gap="xs">
        <Text
          variant="label"
          tone="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={DESK_TRIM_SCALE}
        >
          Not on a line
        </Text>
        <Text variant="script" numberOfLines={4}>
          {beat.trigger || beat.title}
        </Text>
      </Stack>
      <View style={styles.cues}>
        <CalledMark mark={mark}>
          <Stack row wrap gap="xs" style={styles.chips}>
            <MarkChips mark={mark} />
          </Stack>
        </CalledMark>
      </View>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  strip: {
    flexDirection: 'row',
    gap: SPACE.gap,
    marginHorizontal: SPACE.md,
    paddingTop: SPACE.gap,
    borderTopWidth: 1,
    borderTopColor: palette.outline,
  },
  cues: { maxWidth: '55%' },
  chips: { maxWidth: '100%' },
}));
