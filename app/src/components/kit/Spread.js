import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens.js';

/** Two things at the ends of a line. The second drops below rather than squeeze the first. */
export default function Spread({ style, children }) {
  return <View style={[styles.line, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
});
