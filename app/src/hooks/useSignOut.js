import { countOf } from '../utils/wording.js';
import { useAction } from './useAction.js';
import { useFeedback, useStores } from './useStore.js';

/** Asks, then signs out. Any store with work that the server lacks reports it in `countUnsent()`. */
export function useSignOut() {
  const stores = useStores();
  const { confirm } = useFeedback();

  return useAction(async () => {
    const unsent = Object.values(stores).reduce(
      (sum, store) => sum + (store.getState().countUnsent?.() ?? 0),
      0
    );
    const question = unsent
      ? {
          title: `${countOf(unsent, 'change')} not sent yet`,
          message:
            'Signing out clears this device, and what was not sent is lost. Reconnect first to keep it.',
          confirmLabel: 'Sign out anyway',
        }
      : {
          title: 'Sign out?',
          message:
            'Your productions are cleared from this device, and stay on the server. Anything that you typed here but did not send or save is lost.',
          confirmLabel: 'Sign out',
        };
    if (await confirm({ ...question, isDestructive: true })) await stores.auth.getState().signOut();
  });
}
