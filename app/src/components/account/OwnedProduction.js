import { GRACE_DAYS } from '@wingcall/rules/account/deletion.js';
import { isAdmin } from '@wingcall/rules/roles.js';
import Drama from 'lucide-react-native/icons/drama';
import { useState } from 'react';
import { MEMBER_ROUTES } from '../../constants/routes/members.js';
import { PRODUCTION_ROUTES } from '../../constants/routes/productions.js';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useServices } from '../../hooks/useStore.js';
import { Row } from '../kit/index.js';
import SuccessorSheet from './SuccessorSheet.js';

/** A production that stands in the way of a deletion, with the step that frees it. */
export default function OwnedProduction({ production, onChanged }) {
  const { id, name, successors, isAlone, archived } = production;
  const navigator = useNavigator();
  const { api } = useServices();
  const ask = useConfirmedAction();
  const [isTransferring, setIsTransferring] = useState(false);

  function handleDelete() {
    const question = {
      title: `Delete “${name}”?`,
      message: `Its runsheets, Book and files go now, not in ${GRACE_DAYS} days. This cannot be undone.`,
      confirmLabel: 'Delete',
    };
    ask(question, () => api.delete(`/productions/${id}`).finally(onChanged));
  }

  function nextStep() {
    if (isAlone) return { subtitle: 'Only you are in it. Delete it.', onPress: handleDelete };
    // Nobody can be made an admin of an archived production.
    if (archived ? successors.some(isAdmin) : successors.length > 0)
      return { subtitle: 'Transfer it to another admin.', onPress: () => setIsTransferring(true) };
    return {
      subtitle: archived
        ? 'It has no other admin. Reopen it, make one, and archive it again.'
        : 'Everyone else in it is leaving too. Remove them, or invite someone.',
      onPress: () =>
        navigator.open(archived ? PRODUCTION_ROUTES.settings : MEMBER_ROUTES.list, {
          productionId: id,
        }),
    };
  }

  return (
    <>
      <Row icon={Drama} title={name} {...nextStep()} />
      {isTransferring && (
        <SuccessorSheet
          production={production}
          onChanged={onChanged}
          onClose={() => setIsTransferring(false)}
        />
      )}
    </>
  );
}
