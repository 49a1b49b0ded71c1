import Share2 from 'lucide-react-native/icons/share-2';
import { NEEDS_CONNECTION } from '../../utils/wording.js';
import { useAction } from '../useAction.js';
import {
  useActions,
  useFeedback,
  useIsOffline,
  useServices,
  useStore,
  useStores,
} from '../useStore.js';

/** Whether a file's content can be had now: from the server, or from a whole copy on this device. */
export function useIsReachable(file) {
  const isHeld = useStore('copies', ({ isWhole }) => isWhole(file));
  return !useIsOffline() || isHeld;
}

/** `[share, isBusy]`. While the file is being fetched, a toast offers to cancel. */
export function useShareFile(file) {
  const { transfers } = useServices();
  const { feedback } = useStores();
  const { say, dismiss } = useFeedback();
  const copies = useActions('copies');

  return useAction(async () => {
    const local = await copies.addressOf(file.id);
    if (local) return transfers.shareCopy(local, file);
    const stop = new AbortController();
    say(`Getting “${file.name}”…`, { action: { label: 'Cancel', run: () => stop.abort() } });
    const { toast } = feedback.getState();
    await transfers.share(`/files/${file.id}/content`, file, { signal: stop.signal });
    dismiss(toast);
  });
}

/** Share, as an item of a `Menu`, which stays open while the file is fetched. */
export function useShareItem(file, onClose) {
  const isReachable = useIsReachable(file);
  const [share, isSharing] = useShareFile(file);
  return {
    label: 'Share',
    icon: Share2,
    disabled: !isReachable || isSharing,
    hint: !isReachable && NEEDS_CONNECTION,
    staysOpen: true,
    onPress: () => share().then(onClose),
  };
}
