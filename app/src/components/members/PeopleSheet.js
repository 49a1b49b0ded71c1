import { searchMembers } from '@wingcall/rules/company/members.js';
import { ROLE_NAMES } from '@wingcall/rules/roles.js';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useMembers } from '../../hooks/members/useMembers.js';
import { dotted, memberName } from '../../utils/wording.js';
import {
  Avatar,
  Button,
  Icon,
  List,
  SearchField,
  Sheet,
  Stack,
  Text,
  Touch,
} from '../kit/index.js';

function PersonChoice({ member, isChosen, onPress }) {
  return (
    <Touch role="checkbox" aria-checked={isChosen} onPress={onPress} style={styles.person}>
      <Avatar name={member.displayName} />
      <Stack grow gap="none">
        <Text bold numberOfLines={2}>
          {memberName(member)}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {dotted(member.title, ROLE_NAMES[member.role])}
        </Text>
      </Stack>
      <Icon icon={isChosen ? CircleCheck : Circle} tone={isChosen ? 'accent' : 'muted'} size={24} />
    </Touch>
  );
}

/** Ticks any number of members in a list that can be searched. `value` is their user ids. */
export default function PeopleSheet({ value, onChange, onClose }) {
  const [query, setQuery] = useState('');
  const found = searchMembers(useMembers(), query);

  const handleToggle = (userId) =>
    onChange(value.includes(userId) ? value.filter((id) => id !== userId) : [...value, userId]);

  return (
    <Sheet tall title="Choose people" onClose={onClose}>
      <SearchField label="Search people" value={query} onChange={setQuery} style={styles.search} />
      <List
        data={found}
        extraData={value}
        ListEmptyComponent={<Text tone="muted">Nobody in the company has that name.</Text>}
        renderItem={({ item }) => (
          <PersonChoice
            member={item}
            isChosen={value.includes(item.userId)}
            onPress={() => handleToggle(item.userId)}
          />
        )}
      />
      <Button title="Done" onPress={onClose} style={styles.done} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACE.md, marginTop: SPACE.sm },
  person: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  done: { marginHorizontal: SPACE.md, marginTop: SPACE.sm, marginBottom: SPACE.gap },
});
