import { formatDuration, secondsUntil } from '@wingcall/rules/time.js';
import Lock from 'lucide-react-native/icons/lock';
import { useCodeEntry } from '../../hooks/account/useCodeEntry.js';
import { useNow } from '../../hooks/useNow.js';
import { useActions, useServices, useUser } from '../../hooks/useStore.js';
import OnlineButton from '../shell/OnlineButton.js';
import { Banner, Sheet } from '../kit/index.js';
import CodeField from '../signIn/CodeField.js';
import ResendButton from '../signIn/ResendButton.js';

/** Takes the emailed code that starts the days of grace. */
export default function DeletionCodeSheet({
  resendAt,
  lockedUntil = 0,
  onResend,
  onLockout,
  onClose,
}) {
  const { api } = useServices();
  const { setUser } = useActions('auth');
  const { email } = useUser();
  const lockedSec = secondsUntil(lockedUntil, useNow(1000, lockedUntil));
  const { field, submit, isBusy } = useCodeEntry({
    onLockout,
    async verify(code) {
      setUser(await api.post('/me/deletion', { code }));
      onClose();
    },
  });

  if (lockedSec > 0) {
    return (
      <Sheet title="Confirm the deletion" onClose={onClose}>
        <Banner
          icon={Lock}
          title="Too many wrong codes"
          message={`Try again in ${formatDuration(lockedSec)}.`}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Confirm the deletion"
      subtitle={lockedUntil ? 'Ask for a new code.' : `We sent a code to ${email}.`}
      onClose={onClose}
      footer={
        <OnlineButton kind="danger" title="Confirm deletion" isBusy={isBusy} onPress={submit} />
      }
    >
      <CodeField {...field} />
      <ResendButton resendAt={resendAt} onResend={onResend} />
    </Sheet>
  );
}
