import { useIsFocused } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useEffectEvent } from 'react';
import { Button, EmptyState, Skeleton } from '../../components/kit/index.js';
import MissingScreen from '../../components/shell/MissingScreen.js';
import CallerDesk from '../../components/show/caller/CallerDesk.js';
import CurtainDown from '../../components/show/CurtainDown.js';
import FollowerDesk from '../../components/show/follower/FollowerDesk.js';
import StageLight from '../../components/show/StageLight.js';
import { useShow } from '../../hooks/show/useShow.js';
import { useStartAnother } from '../../hooks/show/useStartAnother.js';
import { useDraft } from '../../hooks/useKept.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useRow, useViewer } from '../../hooks/useProduction.js';
import { useActions, useIsOffline, useStore } from '../../hooks/useStore.js';

function Desk({ run, following }) {
  const live = useShow(run);
  return live.isCalling ? <CallerDesk live={live} /> : <FollowerDesk live={live} {...following} />;
}

function Run({ session, following }) {
  const navigator = useNavigator();
  const isOffline = useIsOffline();
  const run = useStore('runs', ({ runs }) => runs[session.id]);
  const startAnother = useStartAnother(session);

  if (run?.refusal || (!run?.show && isOffline)) {
    const message =
      run?.refusal ?? 'You are offline. The show will appear as soon as the server answers.';
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={run?.refusal ? 'This show could not start' : 'Reconnecting'}
        message={message}
      >
        {startAnother && !run?.refusal && (
          <Button kind="secondary" title={startAnother.label} {...startAnother} />
        )}
        <Button kind="secondary" title="Go back" onPress={navigator.back} />
      </EmptyState>
    );
  }
  if (!run?.show) return <Skeleton />;
  return run.show.endedAt ? <CurtainDown run={run} /> : <Desk run={run} following={following} />;
}

/** Performance mode: the calling desk on the device that holds the call, and following on the rest. */
export default function PerformanceScreen({ route }) {
  const { sessionId } = route.params;
  const { wish } = useActions('seat');
  const row = useRow('sessions', sessionId);
  const session = useStore('runs', ({ runs }) => runs[sessionId]?.session) ?? row;
  const isOver = useStore('runs', ({ runs }) => Boolean(runs[sessionId]?.show?.endedAt));
  const [departments, setDepartments] = useDraft('followed-departments', useViewer().departments);

  // Under another screen no standby is seen, so the caller must not count this person.
  const seat = useIsFocused() ? { departments } : { background: true };
  const takeSeat = useEffectEvent(() => session && wish(session, seat));
  const seatKey = `${session?.id} ${seat.departments}`;
  useEffect(() => takeSeat(), [seatKey]);

  if (!session) return <MissingScreen noun="show" />;
  return (
    <StageLight isOver={isOver}>
      <Run key={sessionId} session={session} following={{ departments, setDepartments }} />
    </StageLight>
  );
}
