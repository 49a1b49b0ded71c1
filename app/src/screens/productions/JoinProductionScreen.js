import { refuseField } from '@wingcall/rules/errors.js';
import { inviteCode } from '@wingcall/rules/productions/inviteCode.js';
import { z } from 'zod';
import { FormField } from '../../components/kit/index.js';
import EntryScreen from '../../components/productions/EntryScreen.js';
import { useEntryForm } from '../../hooks/productions/useEntryForm.js';
import { useServices } from '../../hooks/useStore.js';

const schema = z.object({ inviteCode });

function showByTheField(error) {
  throw error.code === 'unknown_invite' ? refuseField('inviteCode', error.message) : error;
}

/** Joins by invite code, which an invite link fills in. */
export default function JoinProductionScreen({ route }) {
  const { api } = useServices();
  const code = route.params?.code ?? '';
  const form = useEntryForm({
    name: `join:${code}`,
    schema,
    defaultValues: { inviteCode: code },
    enter: (values) => api.post('/productions/join', values).catch(showByTheField),
  });
  return (
    <EntryScreen title="Join a production" submitTitle="Join production" form={form}>
      <FormField
        isCode
        form={form}
        name="inviteCode"
        label="Invite code"
        hint="Eight letters and digits, from your stage manager."
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </EntryScreen>
  );
}
