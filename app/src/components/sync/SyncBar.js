import CloudOff from 'lucide-react-native/icons/cloud-off';
import GitCompare from 'lucide-react-native/icons/git-compare';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { SYNC_ROUTES } from '../../constants/routes/sync.js';
import { useOwnEdits } from '../../hooks/sync/useOwnEdits.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useIsOffline } from '../../hooks/useStore.js';
import { countOf, dotted } from '../../utils/wording.js';
import TabStrip from '../shell/TabStrip.js';

/** Above the tabs: that the device is offline, and any edit that waits or needs a look. */
export default function SyncBar() {
  const navigator = useNavigator();
  const isOffline = useIsOffline();
  const { waiting, refused, lost, isStuck } = useOwnEdits();

  const title = dotted(
    isOffline && 'Offline',
    (isOffline || isStuck) && waiting.length > 0 && `${countOf(waiting.length, 'edit')} waiting`,
    refused.length > 0 && `Couldn’t save ${countOf(refused.length, 'edit')}`,
    lost.length > 0 && `${countOf(lost.length, 'edit')} of yours replaced`
  );
  if (!title) return null;
  const icon = refused.length > 0 ? TriangleAlert : lost.length > 0 ? GitCompare : CloudOff;
  return (
    <TabStrip
      icon={icon}
      tone={refused.length > 0 ? 'danger' : 'warning'}
      title={title}
      onPress={() => navigator.open(SYNC_ROUTES.unsent)}
    />
  );
}
