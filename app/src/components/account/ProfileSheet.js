import { profilePatch } from '@wingcall/rules/account/profile.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useActions, useServices, useUser } from '../../hooks/useStore.js';
import OnlineButton from '../shell/OnlineButton.js';
import { FormField, Sheet } from '../kit/index.js';

/** Changes the person's name in every production. */
export default function ProfileSheet({ onClose }) {
  const { api } = useServices();
  const { setUser } = useActions('auth');
  const { displayName, email } = useUser();
  const form = useDraftForm({
    name: 'profile',
    schema: profilePatch,
    defaultValues: { displayName },
    async onSubmit(values) {
      setUser(await api.patch('/me', values));
      onClose();
    },
  });

  return (
    <Sheet
      title="Edit profile"
      subtitle={email}
      onClose={onClose}
      footer={<OnlineButton title="Save" isBusy={form.isBusy} onPress={form.submit} />}
    >
      <FormField
        autoFocus
        form={form}
        name="displayName"
        label="Your name"
        hint="Everyone in your productions sees it."
        autoComplete="name"
        autoCapitalize="words"
      />
    </Sheet>
  );
}
