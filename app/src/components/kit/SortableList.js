import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { RADIUS, SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { JustDraggedContext } from './DragHandle.js';
import List from './List.js';
import { useListDrag } from './useListDrag.js';

/**
 * A `List` whose rows are dragged by a `DragHandle` at their right edge. Only a copy of the row
 * moves, so the list stays virtual. `onMove(item, after)` gets no `after` for the top.
 */
export default function SortableList({
  ref,
  data,
  renderRow,
  renderAbove,
  canDrag = true,
  onMove,
  ...props
}) {
  const styles = useStyles();
  const { listRef, gesture, dragged, ghostY, markerY, wasJustDragged } = useListDrag({
    data,
    canDrag,
    onMove,
  });
  useImperativeHandle(ref, () => listRef.current);
  const ghostPlace = useAnimatedStyle(() => ({ transform: [{ translateY: ghostY.get() }] }));
  const markerPlace = useAnimatedStyle(() => ({ transform: [{ translateY: markerY.get() }] }));

  const renderItem = ({ item, index }) => (
    <>
      {renderAbove?.(item, index)}
      <View style={item === dragged && styles.lifted}>{renderRow(item, index)}</View>
    </>
  );

  return (
    <JustDraggedContext value={wasJustDragged}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.frame}>
          <List ref={listRef} data={data} renderItem={renderItem} {...props} />
          {dragged && (
            <Animated.View aria-hidden style={[styles.ghost, ghostPlace]}>
              {renderRow(dragged, data.indexOf(dragged))}
            </Animated.View>
          )}
          {dragged && <Animated.View style={[styles.marker, markerPlace]} />}
        </View>
      </GestureDetector>
    </JustDraggedContext>
  );
}

const floating = { position: 'absolute', top: 0, pointerEvents: 'none' };

const useStyles = createStyles((palette) => ({
  frame: { flex: 1, overflow: 'hidden' },
  lifted: { opacity: 0.3 },
  ghost: {
    ...floating,
    left: SPACE.xl,
    right: SPACE.md,
    opacity: 0.92,
    borderRadius: RADIUS.lg,
    backgroundColor: palette.sheet,
  },
  marker: {
    ...floating,
    left: SPACE.sm,
    right: SPACE.sm,
    height: 3,
    borderRadius: RADIUS.round,
    backgroundColor: palette.title,
  },
}));
