import { secondsUntil } from '@wingcall/rules/time.js';
import { useAction } from '../../hooks/useAction.js';
import { useNow } from '../../hooks/useNow.js';
import { Button } from '../kit/index.js';

/** Counts down to when another code may be asked for. */
export default function ResendButton({ resendAt = 0, onResend }) {
  const waitSec = secondsUntil(resendAt, useNow(1000, resendAt));
  const [resend, isResending] = useAction(onResend);
  return (
    <Button
      compact
      kind="quiet"
      title={waitSec ? `Resend in ${waitSec} s` : 'Resend'}
      disabled={waitSec > 0}
      isBusy={isResending}
      onPress={resend}
    />
  );
}
