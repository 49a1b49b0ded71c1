import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { together } from '../utils/emitter.js';

/** Hints that the server may be reachable again. Nothing is ever held back because of them. */
export function createNetworkService() {
  // Left alone, NetInfo keeps probing a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onMaybeBack(listener) {
      const foreground = AppState.addEventListener(
        'change',
        (state) => state === 'active' && listener()
      );
      let wasConnected = true;
      const stopWatching = NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected && !wasConnected) listener();
        wasConnected = isConnected;
      });
      return together(stopWatching, () => foreground.remove());
    },
  };
}
