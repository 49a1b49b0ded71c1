import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens.js';

const idOf = (item) => item.id;
const Gap = () => <View style={styles.gap} />;
const STAY_AT_OFFSET = { disabled: true };

/** A list of any length, with the screen's margins. `empty` shows instead when it has no items. */
export default function List({ empty, ...props }) {
  if (props.data.length === 0 && empty) return empty;
  return (
    <FlashList
      keyExtractor={idOf}
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.md, paddingTop: SPACE.gap, paddingBottom: SPACE.md },
  gap: { height: SPACE.sm },
});
