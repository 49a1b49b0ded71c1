import { invitation } from '@wingcall/rules/productions/resources.js';
import Send from 'lucide-react-native/icons/send';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useProductionApi } from '../../hooks/useProduction.js';
import { useFeedback } from '../../hooks/useStore.js';
import OnlineButton from '../shell/OnlineButton.js';
import { FormField, Sheet } from '../kit/index.js';
import MemberFields from './MemberFields.js';

/** Invites by email, one after another: the role and departments stay for the next person. */
export default function InviteSheet({ onClose }) {
  const api = useProductionApi();
  const { say } = useFeedback();
  const form = useDraftForm({
    name: 'invitation',
    schema: invitation,
    defaultValues: { email: '', role: 'crew', departments: [], title: '' },
    async onSubmit(values) {
      await api.post('/members', values);
      say(`Invitation sent to ${values.email}`);
      form.startAgain({ ...values, email: '', title: '' }, 'email');
    },
  });

  return (
    <Sheet
      title="Invite by email"
      onClose={onClose}
      footer={
        <OnlineButton
          icon={Send}
          title="Send invitation"
          isBusy={form.isBusy}
          onPress={form.submit}
        />
      }
    >
      <FormField
        autoFocus
        form={form}
        name="email"
        label="Email address"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <MemberFields form={form} />
    </Sheet>
  );
}
