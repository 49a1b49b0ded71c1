import { Platform } from 'react-native';
import { SYSTEM_DELAYS_MS } from '../constants/systemDelays.js';
import { createTurns } from '../utils/turns.js';

/**
 * iOS presents one modal at a time, and drops another until the first has gone. A modal that
 * closes beneath a picker stays up, empty, and swallows every touch. So all of them take turns.
 */
export function createPresenterService() {
  const { join } = createTurns({ restMs: SYSTEM_DELAYS_MS.iosModalGone });

  return {
    join,

    /** Runs `show`, which opens a picker or the share sheet, while no sheet is up. */
    async present(show) {
      if (Platform.OS !== 'ios') return show();
      let leave;
      await new Promise((resolve) => (leave = join(resolve)));
      try {
        return await show();
      } finally {
        // It answers as it starts to slide away.
        await new Promise((resolve) => setTimeout(resolve, SYSTEM_DELAYS_MS.iosPickerGone));
        leave();
      }
    },
  };
}
