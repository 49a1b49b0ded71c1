import { devicePatch } from '@wingcall/rules/account/profile.js';
import dayjs from 'dayjs';
import LogOut from 'lucide-react-native/icons/log-out';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useFeedback, useServices } from '../../hooks/useStore.js';
import OnlineButton from '../shell/OnlineButton.js';
import { FormField, Sheet, Toggle } from '../kit/index.js';

// It may have signed out meanwhile, or the answer to an earlier try may have been lost.
function unlessAlreadyGone(error) {
  if (error.code !== 'not_found') throw error;
}

/** Renames a device, sets whether it may approve sign-ins, or revokes it. */
export default function DeviceSheet({ device, onChanged, onClose }) {
  const { api } = useServices();
  const { say } = useFeedback();
  const ask = useConfirmedAction();
  const path = `/devices/${device.id}`;

  function finish() {
    onChanged();
    onClose();
  }

  const form = useDraftForm({
    name: `device:${device.id}`,
    schema: devicePatch,
    row: { trusted: device.trusted },
    defaultValues: { name: device.name, trusted: device.trusted },
    async onSubmit({ name, trusted }, opened) {
      await api.patch(path, trusted === opened.trusted ? { name } : { name, trusted });
      finish();
    },
  });

  function handleRevoke() {
    const question = {
      title: `Revoke “${device.name}”?`,
      message:
        'It is signed out at once. When it next connects it clears your productions, and any changes that it has not sent.',
      confirmLabel: 'Revoke',
    };
    ask(question, async () => {
      await api.delete(path).catch(unlessAlreadyGone);
      finish();
      say(`Revoked “${device.name}”`);
    });
  }

  return (
    <Sheet
      title={device.name}
      subtitle={`Signed in on ${dayjs(device.createdAt).format('D MMMM YYYY')}`}
      onClose={onClose}
      footer={<OnlineButton title="Save" isBusy={form.isBusy} onPress={form.submit} />}
    >
      <FormField form={form} name="name" label="Device name" />
      <FormField
        as={Toggle}
        form={form}
        name="trusted"
        label="Trusted"
        hint="It can approve sign-ins. Switch this off on a shared tablet."
      />
      {!device.current && (
        <OnlineButton
          kind="danger"
          icon={LogOut}
          title="Revoke this device"

          onPress={handleRevoke}
        />
      )}
    </Sheet>
  );
}
