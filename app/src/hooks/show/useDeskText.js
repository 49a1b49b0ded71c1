import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_TEXT_SCALE } from '../../constants/tokens.js';

const HEIGHT_FOR_ESSENTIALS = 440;
const HEIGHT_FOR_EVERYTHING = 580;
const HEIGHT_FOR_COMFORT = 700;
const CUE_HEIGHT = 56;

/** The most that text grows in the desk's header, notices and lamps. */
export const DESK_TRIM_SCALE = 1.1;

/**
 * A desk is read at a glance, never scrolled. So large text makes it `isBrief`, with cue numbers in
 * place of cards, and then grows only to the `largestScale` at which those still fit.
 * One that `isSmall` packs its parts closer. `mostDescribed` is how many of the next beat's cues
 * have room for their text.
 */
export function useDeskText() {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const clearHeight = height - top - bottom;
  const room = clearHeight / fontScale;
  const largestScale = Math.min(2, Math.max(BAR_TEXT_SCALE, clearHeight / HEIGHT_FOR_ESSENTIALS));
  const isBrief = fontScale > 1 && room < HEIGHT_FOR_EVERYTHING;
  return {
    isBrief,
    isSmall: room < HEIGHT_FOR_COMFORT,
    mostDescribed: isBrief ? 0 : Math.max(2, (room - HEIGHT_FOR_ESSENTIALS) / CUE_HEIGHT),
    largestScale,
    scale: Math.min(fontScale, largestScale),
  };
}
