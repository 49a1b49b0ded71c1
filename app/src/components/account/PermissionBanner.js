import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { usePermissionNotice } from '../../hooks/account/usePermissionNotice.js';
import { Banner } from '../kit/index.js';

/** Asks for notifications, or says what is lost without them. */
export default function PermissionBanner() {
  const notice = usePermissionNotice();
  if (!notice) return null;
  return notice.isRefused ? (
    <Banner icon={BellOff} {...notice} />
  ) : (
    <Banner icon={BellRing} tone="accent" {...notice} />
  );
}
