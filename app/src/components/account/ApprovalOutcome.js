import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useNavigator } from '../../hooks/useNavigator.js';
import { Button, EmptyState } from '../kit/index.js';

const OUTCOMES = {
  approved: {
    icon: ShieldCheck,
    tone: 'live',
    title: 'Sign-in approved',
    result: 'can now use your account.',
  },
  denied: { icon: ShieldX, tone: 'danger', title: 'Sign-in denied', result: 'was not let in.' },
  expired: {
    icon: TimerOff,
    tone: 'warning',
    title: 'Request expired',
    result: 'was not let in. It can ask again.',
  },
};

/** How a sign-in request ended. */
export default function ApprovalOutcome({ status, newDeviceName = 'The new device' }) {
  const navigator = useNavigator();
  const { result, ...look } = OUTCOMES[status];
  return (
    <EmptyState {...look} message={`${newDeviceName} ${result}`}>
      <Button title="Done" onPress={navigator.back} />
    </EmptyState>
  );
}
