import Crown from 'lucide-react-native/icons/crown';
import Drama from 'lucide-react-native/icons/drama';
import { useState } from 'react';
import { MEMBER_ROUTES } from '../../constants/routes/members.js';
import { useConfirmedAction } from '../../hooks/company/useConfirmedAction.js';
import { useAction } from '../../hooks/useAction.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useServices } from '../../hooks/useStore.js';
import { memberName } from '../../utils/wording.js';
import OnlineButton from '../company/OnlineButton.js';
import { Picker, Row, Sheet } from '../kit/index.js';

/** A production that stands in the way of a deletion, with the step that frees it. */
export default function OwnedProduction({ production, onFreed }) {
  const { id, name, admins, isAlone, archived } = production;
  const navigator = useNavigator();
  const { api } = useServices();
  const ask = useConfirmedAction();
  const [heirId, setHeirId] = useState(null);

  const [transfer, isTransferring] = useAction(async () => {
    await api.post(`/productions/${id}/transfer`, { userId: heirId });
    setHeirId(null);
    onFreed();
  });

  function handleDelete() {
    const question = {
      title: `Delete “${name}”?`,
      message: 'Its runsheets, Book and files go now, not in 14 days. This cannot be undone.',
      confirmLabel: 'Delete',
    };
    ask(question, () => api.delete(`/productions/${id}`).then(onFreed));
  }

  function nextStep() {
    if (isAlone) return { subtitle: 'Only you are in it. Delete it.', onPress: handleDelete };
    if (admins.length > 0)
      return {
        subtitle: 'Transfer it to another admin.',
        onPress: () => setHeirId(admins[0].userId),
      };
    return {
      subtitle: archived
        ? 'It has no other admin. Restore it from the archive, and make one.'
        : 'It has no other admin. Make one, then come back.',
      onPress: () => navigator.open(MEMBER_ROUTES.list, { productionId: id }),
    };
  }

  return (
    <>
      <Row icon={Drama} title={name} {...nextStep()} />
      {heirId && (
        <Sheet
          title={`Transfer “${name}”`}
          onClose={() => setHeirId(null)}
          footer={
            <OnlineButton
              icon={Crown}
              title="Transfer"
              isBusy={isTransferring}
              onPress={transfer}
            />
          }
        >
          <Picker
            label="New owner"
            hint="You stay an admin until your data is deleted."
            options={admins.map((admin) => ({ value: admin.userId, label: memberName(admin) }))}
            value={heirId}
            onChange={setHeirId}
          />
        </Sheet>
      )}
    </>
  );
}
