import { isEditor, ROLE_NAMES } from '@wingcall/rules/roles.js';
import { useRowsWhere, useViewer } from '../../hooks/useProduction.js';
import { memberName } from '../../utils/wording.js';
import { Row, Sheet, Text } from '../kit/index.js';

/** Chooses the admin or stage manager who calls from here on. */
export default function HandoverSheet({ show, onChoose, onClose }) {
  const { userId } = useViewer();
  const heirs = useRowsWhere('members', 'status', 'active').filter(
    (member) => isEditor(member) && ![userId, show.callerId].includes(member.userId)
  );

  function handleChoose(member) {
    onClose();
    onChoose(member);
  }

  return (
    <Sheet title="Hand over the call" gap="sm" onClose={onClose}>
      {heirs.length === 0 && (
        <Text tone="soft">There is no other admin or stage manager to hand it to.</Text>
      )}
      {heirs.map((member) => (
        <Row
          key={member.id}
          avatar={member.displayName}
          title={memberName(member)}
          subtitle={ROLE_NAMES[member.role]}
          onPress={() => handleChoose(member)}
        />
      ))}
    </Sheet>
  );
}
