import { mapValues } from '@wingcall/rules/collections.js';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens.js';

/** Children in a column, or a centred `row`, a named `gap` apart. */
export default function Stack({ row, gap = 'sm', wrap, grow, style, ...props }) {
  const layout = [row && styles.row, wrap && styles.wrap, grow && styles.grow];
  return <View {...props} style={[layout, gaps[gap], style]} />;
}

const gaps = StyleSheet.create(mapValues(SPACE, (gap) => ({ gap })));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
});
