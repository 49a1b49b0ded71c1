import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { useDayTimes } from '../../hooks/company/useDayTimes.js';
import { Button, List, Text } from '../kit/index.js';
import MessageRow from './MessageRow.js';

/** Within this share of a screen from the end, the list follows new messages. */
const NEAR_END = 0.3;
const FEW_UNREAD = 3;

/** The row to open at, or null for the end, where a few unread messages are in sight anyway. */
function startIndexOf(rows, target) {
  const index = rows.findIndex((row) =>
    target ? row.message.position >= target : row.isFirstUnread
  );
  return index < 0 || (!target && rows.length - index <= FEW_UNREAD) ? null : index;
}

/** Says that more of the history is on its way. */
function PageEdge({ failure, onRetry, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.edge, style]}>
      {failure ? (
        <Button compact kind="quiet" title="Could not load more. Retry" onPress={onRetry} />
      ) : (
        <Text variant="small" tone="muted">
          Loading more…
        </Text>
      )}
    </View>
  );
}

/** The scrolling messages. It opens at the target, the first unread one, or the end. */
export default function MessageList({ ref, conversation, ...rowProps }) {
  const { rows, target, hasOlder, hasNewer, failure, loadOlder, loadNewer } = conversation;
  const styles = useStyles();
  const times = useDayTimes();
  const list = useRef(null);
  /** While scrolled back, the id of what was then the last message. */
  const [leftAtId, setLeftAtId] = useState(null);
  const [isAtTop, setIsAtTop] = useState(false);
  const [startIndex] = useState(() => startIndexOf(rows, target));
  // Scrolling to an index misses among rows of unequal height. So the list starts with that row on
  // top, and then gains the earlier ones above it, as it would a page of history. A list
  // header would upset this, which is why the notice of older messages floats.
  const [isOpening, setIsOpening] = useState(startIndex !== null);

  const view = useRef({ height: 0, isAtEnd: startIndex === null });

  function showLatest() {
    if (hasNewer || leftAtId) conversation.showLatest();
    else list.current.scrollToEnd({ animated: false });
  }
  useImperativeHandle(ref, () => ({ showLatest }));

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const isAway = contentSize.height - contentOffset.y > layoutMeasurement.height * (1 + NEAR_END);
    view.current.isAtEnd = !isAway;
    setIsAtTop(contentOffset.y < SIZE.target);
    setLeftAtId((id) => (isAway ? (id ?? rows.at(-1).id) : null));
  }

  // FlashList lets the keyboard cover the end if the list has only just moved.
  function handleLayout({ nativeEvent: { layout } }) {
    const { height, isAtEnd } = view.current;
    view.current.height = layout.height;
    if (isAtEnd && !hasNewer && layout.height < height)
      list.current?.scrollToEnd({ animated: false });
  }

  const hasArrivals = !hasNewer && leftAtId !== rows.at(-1).id;

  return (
    <View onLayout={handleLayout} style={styles.frame}>
      <List
        ref={list}
        data={isOpening ? rows.slice(startIndex) : rows}
        renderItem={({ item: { id, ...row } }) => (
          <MessageRow
            {...row}
            {...rowProps}
            times={times}
            isTarget={row.message.position === target}
          />
        )}
        onLoad={() => setIsOpening(false)}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: startIndex === null,
          autoscrollToBottomThreshold: hasNewer ? undefined : NEAR_END,
          animateAutoScrollToBottom: false,
        }}
        ItemSeparatorComponent={null}
        ListFooterComponent={hasNewer ? <PageEdge failure={failure} onRetry={loadNewer} /> : null}
        onStartReached={isOpening ? undefined : loadOlder}
        onStartReachedThreshold={1}
        onEndReached={loadNewer}
        onScroll={handleScroll}
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      />
      {hasOlder && isAtTop && (
        <PageEdge failure={failure} onRetry={loadOlder} style={[styles.floating, styles.older]} />
      )}
      {(hasNewer || leftAtId !== null) && (
        <Button
          compact
          kind="secondary"
          icon={ArrowDown}
          title={hasArrivals ? 'New below' : 'Latest'}
          onPress={showLatest}
          style={[styles.floating, styles.latest]}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  frame: { flex: 1 },
  content: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  edge: { minHeight: SIZE.target, alignItems: 'center', justifyContent: 'center' },
  floating: {
    position: 'absolute',
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.sheet,
  },
  older: { top: SPACE.sm, alignSelf: 'center', paddingHorizontal: SPACE.md },
  latest: { right: SPACE.md, bottom: SPACE.sm },
}));
