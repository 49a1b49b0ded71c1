import CallDetail from '../../components/callTimes/CallDetail.js';
import DetailScreen from '../../components/company/DetailScreen.js';

/** One call on a screen of its own, which is where pushes and mail lead. */
export default function CallScreen({ route }) {
  return (
    <DetailScreen kind="call-times" id={route.params.callId} noun="call">
      {(call, goBack) => <CallDetail call={call} onDeleted={goBack} />}
    </DetailScreen>
  );
}
