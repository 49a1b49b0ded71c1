import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { useStore } from '../../hooks/useStore.js';
import CompanyCallNotice from './CompanyCallNotice.js';

/** Shows a call to the company over any screen. Performance mode has it in its status strip. */
export default function CompanyCallOverlay() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isPerforming = useStore('feedback', (state) => state.isPerforming);
  if (isPerforming) return null;
  return (
    <View style={[styles.layer, { top: top + SPACE.sm }]}>
      <CompanyCallNotice style={styles.notice} />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  layer: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  notice: { width: '100%', maxWidth: SIZE.sheet, backgroundColor: palette.sheet },
}));
