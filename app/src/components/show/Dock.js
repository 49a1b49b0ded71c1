import { SPACE } from '../../constants/tokens.js';
import { LargestScaleContext } from '../../contexts/LargestScaleContext.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { DESK_TRIM_SCALE } from '../../hooks/show/useDeskText.js';
import { useDeskWidth } from '../../hooks/show/useDeskWidth.js';
import { Stack } from '../kit/index.js';

/** The corner of the desk that stays in sight, and in reach, under a sheet or dialog. */
export default function Dock({ children }) {
  const styles = useStyles();
  const width = useDeskWidth() ?? '100%';
  return (
    <Stack style={[styles.dock, { width }]}>
      <LargestScaleContext value={DESK_TRIM_SCALE}>{children}</LargestScaleContext>
    </Stack>
  );
}

const useStyles = createStyles((palette) => ({
  dock: {
    alignSelf: 'flex-end',
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.gap,
    backgroundColor: palette.ground,
  },
}));
