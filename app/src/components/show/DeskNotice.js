import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../../constants/tokens.js';
import { Banner } from '../kit/index.js';

/** A banner that takes as little room from the cues as it can. */
export default function DeskNotice({ style, ...props }) {
  return <Banner {...props} style={[styles.notice, style]} />;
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
