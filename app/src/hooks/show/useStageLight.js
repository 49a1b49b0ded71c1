import { usePreference } from '../useKept.js';

/** How dark performance mode is on this device. `brightness` runs up to 1. */
export function useStageLight() {
  const [isRed, setIsRed] = usePreference('stageIsRed', false);
  const [brightness, setBrightness] = usePreference('stageBrightness', 1);
  return { isRed, setIsRed, brightness, setBrightness };
}
