import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../../constants/tokens.js';
import { LargestScaleContext } from '../../contexts/LargestScaleContext.js';
import { DESK_TRIM_SCALE } from '../../hooks/show/useDeskText.js';
import { Banner } from '../kit/index.js';

/** A banner that takes as little room from the cues as it can. */
export default function DeskNotice({ style, ...props }) {
  return (
    <LargestScaleContext value={DESK_TRIM_SCALE}>
      <Banner {...props} style={[styles.notice, style]} />
    </LargestScaleContext>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: SIZE.target,
    alignContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.xs,
    paddingLeft: SPACE.gap,
    paddingRight: SPACE.xs,
  },
});
