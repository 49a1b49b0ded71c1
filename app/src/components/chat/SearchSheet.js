import { CHAT_LIMITS } from '@wingcall/rules/chat/limits.js';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BAR_TEXT_SCALE, SPACE } from '../../constants/tokens.js';
import { LargestScaleContext } from '../../contexts/LargestScaleContext.js';
import { useMessageSearch } from '../../hooks/chat/useMessageSearch.js';
import { useDayTimes } from '../../hooks/company/useDayTimes.js';
import { useTable } from '../../hooks/useProduction.js';
import { dotted, memberName } from '../../utils/wording.js';
import { Banner, EmptyState, List, Row, SearchField, Sheet, Skeleton, Text } from '../kit/index.js';

/** Searches one room, or without one all of the person's. `onChoose` gets `{ roomId, position }`. */
export default function SearchSheet({ room, onChoose, onClose }) {
  const times = useDayTimes();
  const members = useTable('members');
  const rooms = useTable('rooms');
  const [query, setQuery] = useState('');
  const { results, isSearching, failure, retry, loadMore } = useMessageSearch(query, room?.id);

  function handleChoose({ roomId, position }) {
    onClose();
    onChoose({ roomId, position });
  }

  const renderResult = ({ item: message }) => (
    <Row title={memberName(members.get(message.authorId))} onPress={() => handleChoose(message)}>
      <Text variant="small" tone="soft" numberOfLines={3}>
        {message.text}
      </Text>
      <Text variant="caption" tone="muted">
        {dotted(!room && rooms.get(message.roomId)?.name, times.full(message.createdAt))}
      </Text>
    </Row>
  );

  const nothingFound = (
    <EmptyState
      icon={SearchX}
      title={failure ? 'Not in recent messages' : 'No messages found'}
      message="Try fewer words."
    />
  );

  return (
    <Sheet tall title={room ? 'Search this room' : 'Search all messages'} onClose={onClose}>
      <SearchField
        autoFocus
        label="Words to find"
        maxLength={CHAT_LIMITS.searchChars}
        value={query}
        onChange={setQuery}
        style={styles.inset}
      />
      {failure && (
        <LargestScaleContext value={BAR_TEXT_SCALE}>
          <Banner
            icon={CloudOff}
            message="Older messages could not be searched."
            action={{ label: 'Retry', run: retry }}
            style={[styles.inset, styles.slim]}
          />
        </LargestScaleContext>
      )}
      {results ? (
        <List
          key={query}
          data={results}
          renderItem={renderResult}
          onEndReached={loadMore}
          empty={isSearching ? <Skeleton /> : nothingFound}
        />
      ) : (
        <EmptyState
          icon={Search}
          title="What was said?"
          message="Type any words from the message."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: SPACE.md, marginTop: SPACE.gap },
  slim: { paddingVertical: SPACE.xs },
});
