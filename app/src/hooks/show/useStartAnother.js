import Play from 'lucide-react-native/icons/play';
import { SHOW_ROUTES } from '../../constants/routes/show.js';
import { useConfirmedAction } from '../useConfirmedAction.js';
import { useNavigator } from '../useNavigator.js';
import { useAbilities } from '../useProduction.js';
import { useActions, useIsOffline } from '../useStore.js';

/**
 * A menu item for an editor who is offline. With no server to pass the call on, a new show is the
 * only way to call from this device.
 */
export function useStartAnother(session) {
  const navigator = useNavigator();
  const { canEdit } = useAbilities();
  const isOffline = useIsOffline();
  const { begin } = useActions('runs');
  const ask = useConfirmedAction();
  if (!canEdit || !isOffline) return null;

  const question = {
    title: `Start a new ${session.kind}?`,
    message:
      'You call it from this device. If the other is still live when you reconnect, yours ends and keeps its timings.',
    confirmLabel: 'Start',
    isDestructive: false,
  };
  const start = () => navigator.open(SHOW_ROUTES.performance, { sessionId: begin(session) });
  return {
    label: `Start a new ${session.kind} here`,
    icon: Play,
    onPress: () => ask(question, start),
  };
}
