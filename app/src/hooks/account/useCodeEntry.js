import { oneTimeCode, SIGN_IN } from '@wingcall/rules/signIn.js';
import { useState } from 'react';
import { countOf } from '../../utils/wording.js';
import { useAction } from '../useAction.js';
import { useServices } from '../useStore.js';

/** Gives `request(path, body)`, which has a code mailed and resolves to the wait that follows. */
export function useCodeRequest() {
  const { api, clock } = useServices();
  return async (path, body) => {
    try {
      await api.post(path, body);
      return { resendAt: clock.now() + SIGN_IN.resendAfterMs };
    } catch (error) {
      const until = clock.now() + error.details.retryAfterSec * 1000;
      if (error.code === 'locked_out') return { lockedUntil: until };
      if (error.code === 'code_just_sent') return { resendAt: until };
      throw error;
    }
  };
}

/** The `field` props of a `CodeField` that sends its code to `verify` on the sixth digit. */
export function useCodeEntry({ verify, onLockout }) {
  const { clock } = useServices();
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState(null);

  const [send, isBusy] = useAction(async (typed) => {
    const { error: malformed } = oneTimeCode.safeParse(typed);
    if (malformed) return setProblem(malformed.issues[0].message);
    try {
      await verify(typed);
    } catch (error) {
      if (error.code === 'locked_out')
        onLockout({ lockedUntil: clock.now() + error.details.retryAfterSec * 1000 });
      else if (error.code === 'wrong_code')
        setProblem(`${error.message} ${countOf(error.details.attemptsLeft, 'try', 'tries')} left.`);
      else throw error;
      setCode('');
    }
  });

  function onChange(digits) {
    setCode(digits);
    setProblem(null);
    if (digits.length === SIGN_IN.codeDigits && digits !== code) send(digits);
  }

  const submit = () => send(code);
  return { field: { value: code, error: problem, onChange, onSubmit: submit }, submit, isBusy };
}
