import { APPROVAL } from '@wingcall/rules/account/approvals.js';
import { deviceTimeZone } from '@wingcall/rules/zones.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/kit/index.js';
import ApprovalStep from '../../components/signIn/ApprovalStep.js';
import CodeStep from '../../components/signIn/CodeStep.js';
import EmailStep from '../../components/signIn/EmailStep.js';
import { SIZE } from '../../constants/tokens.js';
import { useCodeRequest } from '../../hooks/account/useCodeEntry.js';
import { usePreference } from '../../hooks/useKept.js';
import { useActions, useServices } from '../../hooks/useStore.js';

/**
 * An email address, then its code or another device's approval. The step is kept, as a phone may
 * close the app during the mail.
 */
export default function SignInScreen() {
  const { api, clock, device } = useServices();
  const { signIn } = useActions('auth');
  const requestCode = useCodeRequest();
  const [attempt, setAttempt] = usePreference('signInAttempt');
  const [lastEmail, setLastEmail] = useState('');

  async function handleAskCode(email = attempt.email) {
    setAttempt({ email, ...(await requestCode('/auth/code/request', { email })) });
  }

  async function handleAskApproval(email = attempt.email) {
    const approval = await api.post('/auth/approvals', {
      email,
      newDeviceName: device.name,
      platform: device.platform,
      timeZone: deviceTimeZone(),
    });
    // A new device has not learnt the server's time, so it counts by its own clock.
    setAttempt({ email, approval: { ...approval, endsAt: clock.now() + APPROVAL.lifeMs } });
  }

  async function handleSession(session) {
    await signIn(session);
    setAttempt(undefined);
  }

  function handleLeave() {
    setLastEmail(attempt.email);
    setAttempt(undefined);
  }

  const ways = { onAskCode: handleAskCode, onAskApproval: handleAskApproval };
  const step = { ...attempt, ...ways, onSession: handleSession, onLeave: handleLeave };
  return (
    <Screen>
      <View style={styles.form}>
        {!attempt && <EmailStep email={lastEmail} {...ways} />}
        {attempt?.approval && <ApprovalStep key={attempt.approval.id} {...step} />}
        {attempt && !attempt.approval && (
          <CodeStep {...step} onLockout={(lockout) => setAttempt({ ...attempt, ...lockout })} />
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
