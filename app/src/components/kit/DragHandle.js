import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { createContext, use } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SIZE } from '../../constants/tokens.js';
import Icon from './Icon.js';
import Touch from './Touch.js';

/** Tells whether a press is really the end of a drag, as a browser reports one. */
export const JustDraggedContext = createContext(() => false);

/** The grip at the right edge of a `SortableList` row. A tap opens the row's menu instead. */
export default function DragHandle({ label, onPress }) {
  const wasJustDragged = use(JustDraggedContext);
  return (
    <Touch label={label} onPress={() => wasJustDragged() || onPress()} style={styles.handle}>
      <Icon icon={GripVertical} tone="muted" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: SIZE.target,
    minHeight: SIZE.target,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    ...Platform.select({ web: { touchAction: 'none', cursor: 'grab' } }),
  },
});
