import { isEditor } from '@wingcall/rules/roles.js';
import Hand from 'lucide-react-native/icons/hand';
import RadioOff from 'lucide-react-native/icons/radio-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallControl } from '../../../hooks/show/useCallControl.js';
import { useHasLasted } from '../../../hooks/show/useHasLasted.js';
import { useRow, useViewer } from '../../../hooks/useProduction.js';
import { useActions, useIsOffline } from '../../../hooks/useStore.js';
import { memberName } from '../../../utils/wording.js';
import { Button } from '../../kit/index.js';
import Alarm from '../Alarm.js';
import DeskNotice from '../DeskNotice.js';
import TimeSince from '../TimeSince.js';

const JOINING_MS = 1_000;

/** The reason that waiting for the caller's link would be no use, if there is one. */
function whyNobodyCalls({ callerDeviceId }, caller) {
  const name = memberName(caller);
  if (caller?.status !== 'active' || !isEditor(caller))
    return `${name} can no longer call. A stage manager must take over.`;
  return callerDeviceId ? null : `${name} was handed the call, and has not opened the show.`;
}

/** Says in words why this screen may be behind: our link, the caller's, or a change of caller. */
export default function LinkNotices({ live }) {
  const { session, show, outline, lostCall, hearsCaller } = live;
  const viewer = useViewer();
  const isOffline = useIsOffline();
  const isSlowToJoin = useHasLasted(!live.isCurrent, JOINING_MS);
  const control = useCallControl(live);
  const heardAt = useActions('link').lastHeardAt();
  const { dismissLostCall } = useActions('runs');
  const caller = useRow('members', show.callerId);
  const callerName = memberName(caller);
  const isOwnCall = show.callerId === viewer.userId;
  const isCallerAway = live.isCurrent && !hearsCaller;
  const vacancy = isCallerAway && whyNobodyCalls(show, caller);
  const ownLastBeat =
    lostCall?.beatId !== show.currentBeatId && outline.stepByBeatId.get(lostCall?.beatId)?.beat;

  return (
    <>
      {(isOffline || isSlowToJoin) && (
        <Alarm icon={WifiOff} title="Reconnecting">
          {isOffline ? 'You are offline.' : 'Asking the server where the show is.'}
          {isOffline && heardAt && (
            <>
              {' '}
              Last in touch <TimeSince moment={heardAt} /> ago.
            </>
          )}
        </Alarm>
      )}
      {vacancy && (
        <Alarm icon={RadioOff} title="Nobody is calling">
          {vacancy}
        </Alarm>
      )}
      {isCallerAway && !vacancy && (
        <Alarm icon={RadioOff} title="The caller is offline">
          {show.linkLost
            ? `Paused until ${callerName} is back.`
            : 'Your own link is fine. The show may be ahead of this screen.'}
        </Alarm>
      )}
      {lostCall && !vacancy && (
        <DeskNotice
          icon={Hand}
          tone="accent"
          title={isOwnCall ? 'Your other device is calling' : `${callerName} is calling`}
          message={
            ownLastBeat
              ? `You had reached “${ownLastBeat.title}”. This device no longer moves the show.`
              : 'This device no longer moves the show.'
          }
          action={{ label: 'OK', run: () => dismissLostCall(session.id) }}
        />
      )}
      {live.isCurrent && (isCallerAway || (isOwnCall && !lostCall)) && control.mayTake() && (
        <Button compact icon={Hand} title="Take the call" onPress={control.take} />
      )}
    </>
  );
}
