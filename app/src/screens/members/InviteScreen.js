import Mail from 'lucide-react-native/icons/mail';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import {
  EmptyState,
  Header,
  Row,
  Screen,
  Scroll,
  SectionLabel,
} from '../../components/kit/index.js';
import InviteCodeCard from '../../components/members/InviteCodeCard.js';
import InviteSheet from '../../components/members/InviteSheet.js';
import MemberRow from '../../components/members/MemberRow.js';
import MemberSheet from '../../components/members/MemberSheet.js';
import { useInvited } from '../../hooks/members/useMembers.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useAbilities } from '../../hooks/useProduction.js';

/** Both ways in: the invite code, and invitations by email with those that still wait. */
export default function InviteScreen() {
  const navigator = useNavigator();
  const { canWrite, canEdit, canAdminister } = useAbilities();
  const invited = useInvited();
  const [sheet, setSheet] = useState(null);
  const open = invited.find(({ id }) => id === sheet);

  return (
    <Screen>
      <Header title="Invite people" onBack={navigator.back} />
      {canEdit ? (
        <Scroll gap="sm">
          <InviteCodeCard />
          {canAdminister && (
            <Row
              icon={Mail}
              tone="accent"
              title="Invite by email"
              subtitle="With the role and departments that you choose"
              onPress={() => setSheet('new')}
            />
          )}
          {invited.length > 0 && <SectionLabel title="Invited" detail={invited.length} />}
          {invited.map((member) => (
            <MemberRow
              key={member.id}
              member={member}
              onPress={canAdminister ? () => setSheet(member.id) : undefined}
            />
          ))}
        </Scroll>
      ) : (
        <EmptyState
          icon={UserPlus}
          title={canWrite ? 'Ask your stage manager' : 'This production is archived'}
          message={
            canWrite
              ? 'Admins and stage managers hold the invite code.'
              : 'Nobody can join until it is reopened.'
          }
        />
      )}
      {sheet === 'new' && <InviteSheet onClose={() => setSheet(null)} />}
      {open && <MemberSheet member={open} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
