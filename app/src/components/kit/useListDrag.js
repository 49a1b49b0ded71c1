import { useEffect, useMemo, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { SIZE, SPACE } from '../../constants/tokens.js';
import { useServices } from '../../hooks/useStore.js';
import { createListDrag } from '../../utils/listDrag.js';

// The handles' column, with room for a browser's scroll bar.
const HANDLE_STRIP = { right: -SPACE.gap, width: SIZE.target + SPACE.md };

/** The gesture sits on the list, not on a row, because rows are recycled while it scrolls. */
export function useListDrag({ data, canDrag, onMove }) {
  const { haptics } = useServices();
  const listRef = useRef(null);
  const ghostY = useSharedValue(0);
  const markerY = useSharedValue(0);
  const [dragged, setDragged] = useState(null);
  const [drag] = useState(() =>
    createListDrag({ ghostY, markerY, setDragged, tick: haptics.tick })
  );

  useEffect(() => drag.follow({ listRef, data, onMove }));
  useEffect(() => drag.cancel, [drag]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .enabled(canDrag && data.length > 1)
        .hitSlop(HANDLE_STRIP)
        .minDistance(3)
        .onBegin(({ y }) => drag.press(y))
        .onStart(({ y }) => drag.start(y))
        .onUpdate(({ y }) => drag.move(y))
        .onEnd((event, wasReleased) => wasReleased && drag.drop())
        .onFinalize(() => drag.cancel()),
    [drag, canDrag, data.length]
  );

  return { listRef, gesture, dragged, ghostY, markerY, wasJustDragged: drag.wasJustDragged };
}
