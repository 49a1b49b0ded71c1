import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/tokens.js';
import { useChatTimes } from '../../hooks/chat/useChat.js';
import { Button, List, Text } from '../kit/index.js';
import MessageRow from './MessageRow.js';

/** Within this share of a screen from the end, the list follows new messages. */
const NEAR_END = 0.3;
const STAYING = { startRenderingFromBottom: true };
const FOLLOWING = {
  ...STAYING,
  autoscrollToBottomThreshold: NEAR_END,
  animateAutoScrollToBottom: false,
};

/** Where more of the history is on its way. It keeps one height, so that the list does not move. */
function PageEdge({ failure, onRetry }) {
  return (
    <View style={styles.edge}>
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
  const times = useChatTimes();
  const list = useRef(null);
  /** While scrolled back, the id of what was then the last message. */
  const [leftAtId, setLeftAtId] = useState(null);
  const [startIndex] = useState(() =>
    rows.findIndex((row) => (target ? row.message.position >= target : row.isFirstUnread))
  );

  function showLatest() {
    if (hasNewer || leftAtId) conversation.showLatest();
    else list.current.scrollToEnd({ animated: false });
  }
  useImperativeHandle(ref, () => ({ showLatest }));

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const isAway = contentSize.height - contentOffset.y > layoutMeasurement.height * (1 + NEAR_END);
    setLeftAtId((id) => (isAway ? (id ?? rows.at(-1).id) : null));
  }

  const hasArrivals = !hasNewer && leftAtId !== rows.at(-1).id;

  return (
    <View style={styles.frame}>
      <List
        ref={list}
        data={rows}
        renderItem={({ item: { id, ...row } }) => (
          <MessageRow
            {...row}
            {...rowProps}
            times={times}
            isTarget={row.message.position === target}
          />
        )}
        initialScrollIndex={startIndex < 0 ? undefined : Math.max(0, startIndex - 1)}
        maintainVisibleContentPosition={hasNewer ? STAYING : FOLLOWING}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          hasOlder ? (
            <PageEdge failure={failure} onRetry={loadOlder} />
          ) : (
            <View style={styles.edge} />
          )
        }
        ListFooterComponent={hasNewer ? <PageEdge failure={failure} onRetry={loadNewer} /> : null}
        onStartReached={loadOlder}
        onStartReachedThreshold={1}
        onEndReached={loadNewer}
        onScroll={handleScroll}
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      />
      {(hasNewer || leftAtId !== null) && (
        <Button
          compact
          icon={ArrowDown}
          title={hasArrivals ? 'New below' : 'Latest'}
          onPress={showLatest}
          style={styles.latest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  edge: { minHeight: SIZE.target, alignItems: 'center', justifyContent: 'center' },
  latest: { position: 'absolute', right: SPACE.md, bottom: SPACE.sm },
});
