import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

let holders = 0;

export const screenLight = {
  /** Keeps the screen lit until the returned function is called. */
  keepOn(onRefused) {
    const tag = `performance-${++holders}`;
    const light = () => activateKeepAwakeAsync(tag).catch(onRefused);
    let lit = light();
    // A browser drops its wake lock whenever the tab is hidden.
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') lit = light();
    });
    return () => {
      foreground.remove();
      lit.then(() => deactivateKeepAwake(tag)).catch(() => {});
    };
  },
};
