import { membersByDepartment, searchMembers } from '@wingcall/rules/company/members.js';
import Shapes from 'lucide-react-native/icons/shapes';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import CompanyHeader from '../../components/company/CompanyHeader.js';
import {
  EmptyState,
  HeaderButton,
  IconButton,
  List,
  Screen,
  SearchField,
  SectionLabel,
} from '../../components/kit/index.js';
import MemberRow from '../../components/members/MemberRow.js';
import MemberSheet from '../../components/members/MemberSheet.js';
import { MEMBER_ROUTES } from '../../constants/routes/members.js';
import { SPACE } from '../../constants/tokens.js';
import { useInvited, useMembers } from '../../hooks/members/useMembers.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useAbilities, useDepartments } from '../../hooks/useProduction.js';
import { countOf } from '../../utils/wording.js';

const itemsOf = ({ name, members }, index) => [
  { id: String(index), name, count: members.length },
  ...members.map((member) => ({ id: `${index}/${member.id}`, member })),
];

/** The company by department. Admins open a person to change or remove them. */
export default function MembersScreen() {
  const navigator = useNavigator();
  const members = useMembers();
  const invited = useInvited();
  const departments = useDepartments();
  const { canEdit, canAdminister } = useAbilities();
  const [query, setQuery] = useState('');
  const [openId, setOpenId] = useState(null);

  const open = canAdminister && [...members, ...invited].find(({ id }) => id === openId);
  const groups = [
    ...membersByDepartment(searchMembers(members, query), departments),
    { name: 'Invited', members: searchMembers(invited, query) },
  ].filter((group) => group.members.length > 0);

  const renderItem = ({ item: { member, name, count } }) =>
    member ? (
      <MemberRow member={member} onPress={canAdminister ? () => setOpenId(member.id) : undefined} />
    ) : (
      <SectionLabel title={name} detail={count} />
    );

  return (
    <Screen>
      <CompanyHeader title="Members" detail={countOf(members.length, 'person', 'people')}>
        {canAdminister && (
          <IconButton
            icon={Shapes}
            label="Departments"
            onPress={() => navigator.open(MEMBER_ROUTES.departments)}
          />
        )}
        {canEdit && (
          <HeaderButton
            icon={UserPlus}
            title="Invite"
            onPress={() => navigator.open(MEMBER_ROUTES.invite)}
          />
        )}
      </CompanyHeader>
      <SearchField label="Search members" value={query} onChange={setQuery} style={styles.search} />
      <List
        tabIndex={0}
        data={groups.flatMap(itemsOf)}
        getItemType={({ member }) => (member ? 'member' : 'heading')}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon={UserSearch}
            title="Nobody found"
            message="Try part of a name, title or character."
          />
        }
      />
      {open && <MemberSheet member={open} onClose={() => setOpenId(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: SPACE.md, marginTop: SPACE.gap } });
