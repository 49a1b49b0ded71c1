import { APPROVAL } from '@wingcall/rules/account/approvals.js';
import { formatDuration, secondsUntil } from '@wingcall/rules/time.js';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ShieldX from 'lucide-react-native/icons/shield-x';
import TimerOff from 'lucide-react-native/icons/timer-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';
import { useApprovalAnswer } from '../../hooks/account/useApprovalAnswer.js';
import { useAction } from '../../hooks/useAction.js';
import { useNow } from '../../hooks/useNow.js';
import { Button, HeroCard, Progress, Text } from '../kit/index.js';
import SignInFrame from './SignInFrame.js';

const ENDINGS = {
  denied: {
    icon: ShieldX,
    title: 'Sign-in denied on your other device',
    message: 'If that was a mistake, ask again.',
  },
  expired: {
    icon: TimerOff,
    title: 'Request expired',
    message: 'Nobody answered within 2 minutes. If this is your first device, use a code.',
  },
  // The session is handed over once, and that answer never arrived.
  approved: {
    icon: WifiOff,
    title: 'The approval got lost',
    message: 'The connection dropped just as it came through.',
  },
};

/** Shows the number to pick on the other device, and waits for its answer. */
export default function ApprovalStep({
  email,
  approval,
  onSession,
  onAskApproval,
  onAskCode,
  onLeave,
}) {
  const [finish] = useAction(onSession);
  const { status, isUnreachable } = useApprovalAnswer(approval, finish);
  const secondsLeft = secondsUntil(approval.endsAt, useNow(1000, approval.endsAt));
  const [askAgain, isAsking] = useAction(onAskApproval);
  const [askCode, isSending] = useAction(onAskCode);

  const byCode = (
    <Button kind="secondary" title="Email me a code instead" isBusy={isSending} onPress={askCode} />
  );
  const ending = ENDINGS[status] ?? (secondsLeft === 0 && ENDINGS.expired);
  if (ending) {
    return (
      <SignInFrame {...ending} onLeave={onLeave}>
        <Button title="Ask again" isBusy={isAsking} onPress={askAgain} />
        {byCode}
      </SignInFrame>
    );
  }

  return (
    <SignInFrame
      icon={MonitorSmartphone}
      title="Pick this number"
      message={`Open Wingcall on a device where ${email} is signed in.`}
      onLeave={onLeave}
    >
      <HeroCard>
        <Text role="heading" aria-level={2} variant="display" centred style={styles.number}>
          {approval.number}
        </Text>
        <Progress label="Time left" value={(secondsLeft * 1000) / APPROVAL.lifeMs} />
        <Text role="timer" variant="small" tone={isUnreachable ? 'warning' : 'soft'} centred>
          {isUnreachable ? 'Reconnecting' : 'Waiting for approval'} · {formatDuration(secondsLeft)}
        </Text>
      </HeroCard>
      {byCode}
    </SignInFrame>
  );
}

const styles = StyleSheet.create({ number: { fontSize: 72, lineHeight: 84 } });
