import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import ListCell from './ListCell.js';

const idOf = (item) => item.id;
const Gap = () => <View style={styles.gap} />;
const STAY_AT_OFFSET = { disabled: true };

function Rows({ ref, openAt, ...props }) {
  const list = useRef(null);

  useImperativeHandle(ref, () => list.current);

  // FlashList's own `initialScrollIndex` can leave a blank list where rows differ in height.
  function handleLoad() {
    if (openAt > 0)
      list.current?.scrollToIndex({ index: openAt, viewPosition: 0.25, animated: false });
  }

  return (
    <FlashList
      ref={list}
      keyExtractor={idOf}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      contentContainerStyle={styles.content}
      onLoad={handleLoad}
      {...props}
    />
  );
}

/**
 * A list of any length, with the screen's margins. It opens at the row `openAt`, and `empty` shows
 * instead when it has no items.
 */
export default function List({ empty, ...props }) {
  return props.data.length === 0 && empty ? empty : <Rows {...props} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.md, paddingTop: SPACE.gap, paddingBottom: SPACE.md },
  gap: { height: SPACE.sm },
});
