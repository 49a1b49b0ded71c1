import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { List } from '../kit/index.js';

const KEEP_PLACE = { disabled: false };
const ANY_PART = { itemVisiblePercentThreshold: 1, minimumViewTime: 150 };
// Marks on a row's last line hang up to this far below its words.
const MARGIN_OVERHANG = 150;

/**
 * Scene rows in a list that jumps, without animation, to each new `target`: `{ pageId, offset,
 * depth }`, where depth runs from 0 at the top of the screen to 1 at its foot.
 */
export default function ScriptList({ rows, target, ...props }) {
  const [list, setList] = useState(null);
  const reached = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);

  const jump = useEffectEvent(({ pageId, offset, depth }) => {
    const index = rows.findLastIndex(
      ({ page, block, opensScene }) =>
        page.id === pageId && (opensScene || block.startOffset <= offset)
    );
    if (index < 0) return;
    const { startOffset, endOffset } = rows[index].block;
    if (index === 0 && offset <= startOffset) return list.scrollToTop({ animated: false });
    const share = Math.min(1, Math.max(0, offset - startOffset) / (endOffset - startOffset));
    const { height } = list.getWindowSize();
    const overhang = Math.min(share * MARGIN_OVERHANG, height / 2);
    const viewOffset = share * height - Math.max(depth * height, overhang);
    list.scrollToIndex({ index, viewPosition: share, viewOffset, animated: false });
  });

  useEffect(() => {
    if (!list || !isLoaded || reached.current === target) return;
    reached.current = target;
    jump(target);
  }, [list, isLoaded, target]);

  return (
    <List
      ref={setList}
      data={rows}
      tabIndex={0}
      ItemSeparatorComponent={null}
      maintainVisibleContentPosition={KEEP_PLACE}
      viewabilityConfig={ANY_PART}
      contentContainerStyle={styles.content}
      onLoad={() => setIsLoaded(true)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.lg },
});
