import { isAdmin } from '@wingcall/rules/roles.js';
import { MEMBER_ROUTES } from '../../constants/routes/members.js';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.js';
import { useMembers } from '../../hooks/members/useMembers.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useProduction, useProductionApi } from '../../hooks/useProduction.js';
import { memberName } from '../../utils/wording.js';
import { Button, Sheet, Text } from '../kit/index.js';
import MemberRow from '../members/MemberRow.js';

/** Hands the production to another admin. */
export default function TransferSheet({ onClose }) {
  const navigator = useNavigator();
  const api = useProductionApi();
  const { ownerId } = useProduction();
  const ask = useConfirmedAction();
  const heirs = useMembers().filter((member) => isAdmin(member) && member.userId !== ownerId);

  const handleChoose = (heir) =>
    ask(
      {
        title: `Make ${memberName(heir)} the owner?`,
        message: 'You stay an admin. Only they can then delete the production or give it back.',
        confirmLabel: 'Transfer',
      },
      () => api.post('/transfer', { userId: heir.userId }).then(onClose)
    );

  function handleOpenMembers() {
    onClose();
    navigator.open(MEMBER_ROUTES.list);
  }

  return (
    <Sheet title="Transfer ownership" onClose={onClose}>
      <Text tone="soft">
        {heirs.length > 0
          ? 'Choose the admin who will own this production.'
          : 'Only an admin can own a production. Make someone else an admin first.'}
      </Text>
      {heirs.map((heir) => (
        <MemberRow key={heir.id} member={heir} onPress={() => handleChoose(heir)} />
      ))}
      {heirs.length === 0 && <Button title="Open Members" onPress={handleOpenMembers} />}
    </Sheet>
  );
}
