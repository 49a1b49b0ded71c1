import { isAdmin } from '@wingcall/rules/roles.js';
import Crown from 'lucide-react-native/icons/crown';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useStore.js';
import { memberName } from '../../utils/wording.js';
import OnlineButton from '../shell/OnlineButton.js';
import { Picker, Sheet } from '../kit/index.js';

/** Hands a production to another admin or, if there is none, to a member who becomes one. */
export default function SuccessorSheet({
  production: { id, name, successors },
  onChanged,
  onClose,
}) {
  const { api } = useServices();
  const [userId, setUserId] = useState(null);
  const hasAdmin = successors.some(isAdmin);
  const candidates = hasAdmin ? successors.filter(isAdmin) : successors;

  const [transfer, isTransferring] = useAction(async () => {
    if (!hasAdmin) await api.patch(`/productions/${id}/members/${userId}`, { role: 'admin' });
    // A transfer whose answer was lost has still happened, and a second try is refused.
    await api.post(`/productions/${id}/transfer`, { userId }).finally(onChanged);
    onClose();
  });

  return (
    <Sheet
      title={`Transfer “${name}”`}
      subtitle={!hasAdmin && 'It has no other admin, so the new owner becomes one.'}
      onClose={onClose}
      footer={
        <OnlineButton
          icon={Crown}
          title="Transfer"
          disabled={!userId}
          isBusy={isTransferring}
          onPress={transfer}
        />
      }
    >
      <Picker
        label="New owner"
        hint="You stay an admin until your data is deleted."
        options={candidates.map((member) => ({ value: member.userId, label: memberName(member) }))}
        value={userId}
        onChange={setUserId}
      />
    </Sheet>
  );
}
