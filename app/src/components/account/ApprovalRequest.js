import { approvalStatus } from '@wingcall/rules/account/approvals.js';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction.js';
import { useNow } from '../../hooks/useNow.js';
import { useRequest } from '../../hooks/useRequest.js';
import { useActions, useFeedback, useIsOffline, useServices } from '../../hooks/useStore.js';
import { NEEDS_CONNECTION } from '../../utils/wording.js';
import { Banner, Button, Page, Stack, Text } from '../kit/index.js';
import ApprovalFacts from './ApprovalFacts.js';
import ApprovalOutcome from './ApprovalOutcome.js';
import NumberChoices from './NumberChoices.js';

const NOT_TRUSTED = 'It is not trusted to approve sign-ins. Approve on another of your devices.';

/** One request: the choice while it is pending, and then how it ended. */
export default function ApprovalRequest({ approval }) {
  const { api, screenLock } = useServices();
  const { decide } = useActions('approvals');
  const { say } = useFeedback();
  const isOffline = useIsOffline();
  const now = useNow(1000, Date.parse(approval.expiresAt));
  const [number, setNumber] = useState(null);
  const devices = useRequest(() => api.get('/devices'));
  const lockObstacle = useRequest(screenLock.obstacle);

  const [deny, isDenying] = useAction(() => decide(approval.id, { approved: false }));
  const [approve, isApproving] = useAction(async () => {
    if (await screenLock.confirm('Approve the sign-in'))
      await decide(approval.id, { approved: true, number });
    else say('Not approved: this device could not confirm that it is you.', { tone: 'warning' });
  });

  const status = approvalStatus(approval, now);
  if (status !== 'pending') return <ApprovalOutcome {...approval} status={status} />;

  const isUntrusted = devices.data?.some(({ current, trusted }) => current && !trusted);
  const obstacle = isUntrusted ? NOT_TRUSTED : lockObstacle.data;
  const buttons = (
    <Stack row wrap>
      <Button grow kind="danger" title="Deny" isBusy={isDenying} onPress={deny} />
      {!obstacle && (
        <Button
          grow
          icon={number !== null && LockKeyhole}
          title={number === null ? 'Pick the number' : 'Approve'}
          disabled={number === null}
          isBusy={isApproving}
          onPress={approve}
        />
      )}
    </Stack>
  );

  return (
    <Page footer={buttons}>
      {isOffline && (
        <Banner icon={CloudOff} title={NEEDS_CONNECTION} message="Reconnect to answer." />
      )}
      <ApprovalFacts approval={approval} now={now} />
      {obstacle ? (
        <Banner icon={ShieldAlert} title="This device can only deny" message={obstacle} />
      ) : (
        <NumberChoices choices={approval.choices} value={number} onChange={setNumber} />
      )}
      <Text variant="small" tone="muted" centred>
        If the new device is not in front of you, deny it. Never take the number from someone else.
      </Text>
    </Page>
  );
}
