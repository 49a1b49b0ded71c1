import { formatDuration, secondsUntil } from '@wingcall/rules/time.js';
import Lock from 'lucide-react-native/icons/lock';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useCodeEntry } from '../../hooks/account/useCodeEntry.js';
import { useAction } from '../../hooks/useAction.js';
import { useNow } from '../../hooks/useNow.js';
import { useServices } from '../../hooks/useStore.js';
import { Button, Text } from '../kit/index.js';
import CodeField from './CodeField.js';
import ResendButton from './ResendButton.js';
import SignInFrame from './SignInFrame.js';

/** Takes the emailed code, or counts down a lockout. */
export default function CodeStep({
  email,
  resendAt,
  lockedUntil = 0,
  onSession,
  onAskApproval,
  onAskCode,
  onLockout,
  onLeave,
}) {
  const { api, device } = useServices();
  const lockedSec = secondsUntil(lockedUntil, useNow(1000, lockedUntil));
  const [askApproval, isAsking] = useAction(onAskApproval);
  const { field, submit, isBusy } = useCodeEntry({
    onLockout,
    async verify(code) {
      const answer = { email, code, deviceName: device.name, platform: device.platform };
      await onSession(await api.post('/auth/code/verify', answer));
    },
  });

  if (lockedSec > 0) {
    return (
      <SignInFrame
        icon={Lock}
        title="Too many wrong codes"
        message={`Sign-in by code for ${email} is locked. Try again in`}
        onLeave={onLeave}
      >
        <Text role="timer" variant="display" centred>
          {formatDuration(lockedSec)}
        </Text>
        <Button
          kind="secondary"
          title="Approve from another device"
          isBusy={isAsking}
          onPress={askApproval}
        />
      </SignInFrame>
    );
  }

  return (
    <SignInFrame
      icon={MailOpen}
      title="Check your email"
      message={
        lockedUntil
          ? `Ask for a new code for ${email}.`
          : `We sent a 6-digit code to ${email}. It works for 10 minutes.`
      }
      footer={<Button title="Sign in" isBusy={isBusy} onPress={submit} />}
      onLeave={onLeave}
    >
      <CodeField {...field} />
      <ResendButton resendAt={resendAt} onResend={onAskCode} />
    </SignInFrame>
  );
}
