import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { BAR_TEXT_SCALE, RADIUS, SIZE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { useActions, useStore } from '../../hooks/useStore.js';
import { IconButton, Stack, Text, Touch } from '../kit/index.js';

const RATES = [0.5, 0.6, 0.7, 0.75, 0.8, 0.85, 0.9, 0.95, 1, 1.05, 1.1, 1.15, 1.25, 1.5];

/** Slower or faster, at the same pitch. Tapping the figure goes back to full speed. */
export default function SpeedControl() {
  const styles = useStyles();
  const rate = useStore('player', (state) => state.rate);
  const { setRate } = useActions('player');
  const percent = `${Math.round(rate * 100)}%`;

  function stepBy(step) {
    const next = RATES[RATES.indexOf(rate) + step];
    return { disabled: !next, onPress: () => setRate(next) };
  }

  return (
    <Stack row gap="none" style={styles.pill}>
      <IconButton bare tone="text" icon={Minus} label="Slower" {...stepBy(-1)} />
      <Touch label={`Speed ${percent}. Reset`} onPress={() => setRate(1)} style={styles.figure}>
        <Text
          variant="small"
          bold
          tone={rate === 1 ? 'text' : 'title'}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {percent}
        </Text>
        <Text variant="caption" tone="soft" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          Speed
        </Text>
      </Touch>
      <IconButton bare tone="text" icon={Plus} label="Faster" {...stepBy(1)} />
    </Stack>
  );
}

const useStyles = createStyles((palette) => ({
  pill: { borderRadius: RADIUS.round, backgroundColor: palette.raised },
  figure: {
    minWidth: SIZE.target,
    minHeight: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
