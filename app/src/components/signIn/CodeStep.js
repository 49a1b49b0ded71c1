import { oneTimeCode, SIGN_IN } from '@wingcall/rules/signIn.js';
import { formatDuration, secondsUntil } from '@wingcall/rules/time.js';
import Lock from 'lucide-react-native/icons/lock';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction.js';
import { useNow } from '../../hooks/useNow.js';
import { useActions, useServices } from '../../hooks/useStore.js';
import { countOf } from '../../utils/wording.js';
import { Button, Text } from '../kit/index.js';
import CodeField from './CodeField.js';
import SignInFrame from './SignInFrame.js';

/** Takes the emailed code, or counts down a lockout. */
export default function CodeStep({
  email,
  resendAt = 0,
  lockedUntil = 0,
  onResend,
  onLockout,
  onLeave,
}) {
  const { api, device } = useServices();
  const { signIn } = useActions('auth');
  const now = useNow(1000, lockedUntil || resendAt);
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState(null);
  const [resend, isResending] = useAction(onResend);

  const [verify, isVerifying] = useAction(async (typed) => {
    const { error: malformed } = oneTimeCode.safeParse(typed);
    if (malformed) return setProblem(malformed.issues[0].message);
    try {
      await signIn(
        await api.post('/auth/code/verify', {
          email,
          code: typed,
          deviceName: device.name,
          platform: device.platform,
        })
      );
      onLeave();
    } catch (error) {
      if (error.code === 'locked_out') onLockout(error.details.retryAfterSec);
      else if (error.code === 'wrong_code')
        setProblem(`${error.message} ${countOf(error.details.attemptsLeft, 'try', 'tries')} left.`);
      else throw error;
      setCode('');
    }
  });

  function handleChange(digits) {
    setCode(digits);
    setProblem(null);
    if (digits.length === SIGN_IN.codeDigits && digits !== code) verify(digits);
  }

  const leave = <Button compact kind="quiet" title="Use a different email" onPress={onLeave} />;
  if (lockedUntil > now) {
    return (
      <SignInFrame
        icon={Lock}
        title="Too many wrong codes"
        message={`Sign-in by code for ${email} is locked. Try again in`}
        footer={leave}
      >
        <Text role="timer" variant="display" centred>
          {formatDuration(secondsUntil(lockedUntil, now))}
        </Text>
      </SignInFrame>
    );
  }

  const waitSec = secondsUntil(resendAt, now);
  return (
    <SignInFrame
      icon={MailOpen}
      title="Check your email"
      message={
        lockedUntil
          ? `Ask for a new code for ${email}.`
          : `We sent a 6-digit code to ${email}. It works for 10 minutes.`
      }
      footer={<Button title="Sign in" isBusy={isVerifying} onPress={() => verify(code)} />}
    >
      <CodeField
        value={code}
        error={problem}
        onChange={handleChange}
        onSubmit={() => verify(code)}
      />
      <Button
        compact
        kind="quiet"
        title={waitSec ? `Resend in ${waitSec} s` : 'Resend'}
        disabled={waitSec > 0}
        isBusy={isResending}
        onPress={resend}
      />
      {leave}
    </SignInFrame>
  );
}
