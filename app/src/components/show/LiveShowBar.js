import { SESSION_KINDS } from '@wingcall/rules/show/resources.js';
import Radio from 'lucide-react-native/icons/radio';
import { useEffect, useEffectEvent } from 'react';
import { SHOW_ROUTES } from '../../constants/routes/show.js';
import { useLiveSessions } from '../../hooks/show/useLivePlace.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useRow, useViewer } from '../../hooks/useProduction.js';
import { useActions } from '../../hooks/useStore.js';
import { dotted } from '../../utils/wording.js';
import TabStrip from '../shell/TabStrip.js';

function LiveShow({ session }) {
  const navigator = useNavigator();
  const { wish } = useActions('seat');
  const runsheet = useRow('runsheets', session.runsheetId);
  const { userId } = useViewer();
  const verb = (session.callerId ?? userId) === userId ? 'Call' : 'Follow';

  const keepPlace = useEffectEvent(() => wish(session, { background: true }));
  useEffect(() => keepPlace(), []);

  return (
    <TabStrip
      icon={Radio}
      tone="live"
      title={dotted(`${SESSION_KINDS[session.kind]} live`, runsheet?.title)}
      verb={verb}
      label={`${verb} the live show: ${runsheet?.title}`}
      onPress={() => navigator.open(SHOW_ROUTES.performance, { sessionId: session.id })}
    />
  );
}

/** Keeps every live show one tap away, above the tabs. */
export default function LiveShowBar() {
  return useLiveSessions().map((session) => <LiveShow key={session.id} session={session} />);
}
