import { invitedAs, isInvited } from '@wingcall/rules/company/members.js';
import { ROLE_NAMES } from '@wingcall/rules/roles.js';
import Mail from 'lucide-react-native/icons/mail';
import { useProduction, useViewer } from '../../hooks/useProduction.js';
import { dotted, memberName } from '../../utils/wording.js';
import { Chip, Row, Text } from '../kit/index.js';

/** A member, or an invitation. Only editors, and a person themself, are sent an address. */
export default function MemberRow({ member, onPress }) {
  const { ownerId, departments } = useProduction();
  const viewer = useViewer();

  if (isInvited(member))
    return (
      <Row
        icon={Mail}
        tone="muted"
        title={member.email}
        subtitle={invitedAs(member, departments)}
        onPress={onPress}
      />
    );
  return (
    <Row
      avatar={member.displayName}
      title={memberName(member)}
      subtitle={dotted(member.title, ROLE_NAMES[member.role], member.userId === ownerId && 'Owner')}
      trailing={member.userId === viewer.userId && <Chip title="You" />}
      onPress={onPress}
    >
      {Boolean(member.email) && (
        <Text selectable={!onPress} variant="caption" tone="muted" numberOfLines={1}>
          {member.email}
        </Text>
      )}
    </Row>
  );
}
