import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../../hooks/useLayout.js';
import Stack from './Stack.js';

/** Fields that share a line equally. Under large text, each has a line of its own. */
export default function Abreast({ leastWidth = 0, style, children }) {
  const isRow = !useIsCramped();
  return (
    <Stack row={isRow} wrap={isRow} gap="gap" style={[styles.fields, style]}>
      {Children.map(children, (child) => (
        <View style={isRow && { flexGrow: 1, flexBasis: leastWidth }}>{child}</View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ fields: { alignItems: 'stretch' } });
