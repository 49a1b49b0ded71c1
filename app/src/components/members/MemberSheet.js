import { pick } from '@wingcall/rules/collections.js';
import { isInvited } from '@wingcall/rules/company/members.js';
import { members } from '@wingcall/rules/productions/resources.js';
import { changedFields } from '@wingcall/rules/sync/merge.js';
import Send from 'lucide-react-native/icons/send';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useProduction, useProductionApi, useViewer } from '../../hooks/useProduction.js';
import { useFeedback, useIsOffline } from '../../hooks/useStore.js';
import { memberName } from '../../utils/wording.js';
import OnlineButton from '../shell/OnlineButton.js';
import { Button, Sheet } from '../kit/index.js';
import MemberFields from './MemberFields.js';

const removalQuestion = (member) =>
  isInvited(member)
    ? {
        title: 'Withdraw this invitation?',
        message: `The link sent to ${member.email} stops working.`,
        confirmLabel: 'Withdraw',
      }
    : {
        title: `Remove ${memberName(member)}?`,
        message:
          'They lose this production and its calls at once, and are not emailed. What they shared stays. The invite code is renewed, so that they cannot rejoin with it.',
        confirmLabel: 'Remove',
      };

/** Where an admin changes or removes a member, or an invitation. */
export default function MemberSheet({ member, onClose }) {
  const api = useProductionApi();
  const viewer = useViewer();
  const { ownerId } = useProduction();
  const isOffline = useIsOffline();
  const { say } = useFeedback();
  const ask = useConfirmedAction();
  const path = `/members/${member.id}`;

  const form = useDraftForm({
    name: `member:${member.id}`,
    schema: members.patchSchema,
    row: member,
    defaultValues: pick(member, ['role', 'departments', 'title']),
    async onSubmit(values, opened, { sendsAgain } = {}) {
      if (sendsAgain) await api.post('/members', { ...values, email: member.email });
      else await api.patch(path, changedFields(members, opened, values));
      onClose();
      if (sendsAgain) say(`Invitation sent to ${member.email}`);
    },
  });

  return (
    <Sheet
      title={isInvited(member) ? 'Invitation' : memberName(member)}
      subtitle={member.email}
      onClose={onClose}
      footer={<OnlineButton title="Save" isBusy={form.isBusy} onPress={form.submit} />}
    >
      <MemberFields form={form} />
      {isInvited(member) && (
        <Button
          kind="secondary"
          icon={Send}
          title="Send again"
          disabled={isOffline}
          onPress={() => form.submit({ sendsAgain: true })}
        />
      )}
      {![viewer.userId, ownerId].includes(member.userId) && (
        <Button
          kind="danger"
          icon={UserMinus}
          title={isInvited(member) ? 'Withdraw invitation' : 'Remove from production'}
          disabled={isOffline}
          onPress={() => ask(removalQuestion(member), () => api.delete(path).then(onClose))}
        />
      )}
    </Sheet>
  );
}
