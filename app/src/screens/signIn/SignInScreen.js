import { SIGN_IN } from '@wingcall/rules/signIn.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/kit/index.js';
import CodeStep from '../../components/signIn/CodeStep.js';
import EmailStep from '../../components/signIn/EmailStep.js';
import { SIZE } from '../../constants/tokens.js';
import { usePreference } from '../../hooks/useKept.js';
import { useServices } from '../../hooks/useStore.js';

/** An email address, then its code. The step is kept, as a phone may close the app during the mail. */
export default function SignInScreen() {
  const { api, clock } = useServices();
  const [attempt, setAttempt] = usePreference('signInAttempt');
  const [lastEmail, setLastEmail] = useState('');
  const after = (seconds) => clock.now() + seconds * 1000;

  async function handleRequest(email) {
    try {
      await api.post('/auth/code/request', { email });
      setAttempt({ email, resendAt: clock.now() + SIGN_IN.resendAfterMs });
    } catch (error) {
      if (error.code === 'locked_out')
        setAttempt({ email, lockedUntil: after(error.details.retryAfterSec) });
      else if (error.code === 'code_just_sent')
        setAttempt({ email, resendAt: after(error.details.retryAfterSec) });
      else throw error;
    }
  }

  function handleLeave() {
    setLastEmail(attempt.email);
    setAttempt(undefined);
  }

  return (
    <Screen>
      <View style={styles.form}>
        {attempt ? (
          <CodeStep
            {...attempt}
            onResend={() => handleRequest(attempt.email)}
            onLockout={(seconds) => setAttempt({ ...attempt, lockedUntil: after(seconds) })}
            onLeave={handleLeave}
          />
        ) : (
          <EmailStep email={lastEmail} onRequest={handleRequest} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: {
    flex: 1,
    width: '100%',
    maxWidth: SIZE.form,
    alignSelf: 'center',
    justifyContent: 'center',
  },
});
