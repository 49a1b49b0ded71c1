import CallDetail from '../../components/callTimes/CallDetail.js';
import { Header, Screen } from '../../components/kit/index.js';
import MissingScreen from '../../components/shell/MissingScreen.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useProduction, useRow } from '../../hooks/useProduction.js';

/** One call on a screen of its own, which is where pushes and mail lead. */
export default function CallScreen({ route }) {
  const navigator = useNavigator();
  const { name } = useProduction();
  const call = useRow('call-times', route.params.callId);

  if (!call) return <MissingScreen noun="call" />;
  return (
    <Screen>
      <Header title="Call" subtitle={name} onBack={navigator.back} />
      <CallDetail key={call.id} call={call} onDeleted={navigator.back} />
    </Screen>
  );
}
