import { searchMembers } from '@wingcall/rules/company/members.js';
import { ROLE_NAMES } from '@wingcall/rules/roles.js';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useBlockedIds } from '../../hooks/chat/useBlocks.js';
import { usePeopleIn } from '../../hooks/chat/useChat.js';
import { useDirectRooms } from '../../hooks/chat/useOpenRoom.js';
import { useViewer } from '../../hooks/useProduction.js';
import { dotted, memberName } from '../../utils/wording.js';
import { EmptyState, List, Row, SearchField, Sheet } from '../kit/index.js';

/** The other people in a room. Choosing one opens a direct conversation. */
export default function PeopleSheet({ title, room, onClose }) {
  const viewer = useViewer();
  const others = usePeopleIn(room).filter(({ userId }) => userId !== viewer.userId);
  const blockedIds = useBlockedIds();
  const { writeTo, obstacleTo } = useDirectRooms(onClose);
  const [query, setQuery] = useState('');

  function renderPerson({ item: member }) {
    const obstacle = obstacleTo(member.userId);
    const part = member.title || ROLE_NAMES[member.role];
    return (
      <Row
        avatar={member.displayName}
        title={memberName(member)}
        subtitle={dotted(part, blockedIds.includes(member.userId) && 'Blocked', obstacle)}
        onPress={obstacle ? undefined : () => writeTo(member.userId)}
      />
    );
  }

  return (
    <Sheet tall title={title} subtitle="Choose someone to write to" onClose={onClose}>
      <SearchField label="Search people" value={query} onChange={setQuery} style={styles.search} />
      <List
        data={searchMembers(others, query)}
        renderItem={renderPerson}
        empty={
          <EmptyState
            icon={Users}
            title={query ? 'Nobody by that name' : 'Nobody else yet'}
            message={
              !query && 'Admins invite people and set their departments from the Company tab.'
            }
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: SPACE.md, marginTop: SPACE.gap } });
