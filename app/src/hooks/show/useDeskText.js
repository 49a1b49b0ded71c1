import { useWindowDimensions } from 'react-native';
import { BAR_TEXT_SCALE } from '../../constants/tokens.js';

const HEIGHT_FOR_ESSENTIALS = 440;
const HEIGHT_FOR_EVERYTHING = 580;
const CUE_HEIGHT = 56;

/** The most that text grows in the desk's header, notices and lamps. */
export const DESK_TRIM_SCALE = 1.1;

/**
 * A desk is read at a glance, never scrolled. So large text makes it `isBrief`, with cue numbers in
 * place of cards, and then grows only to the `largestScale` at which those still fit.
 * `mostDescribed` is how many of the next beat's cues have room for their text.
 */
export function useDeskText() {
  const { height, fontScale } = useWindowDimensions();
  const room = height / fontScale;
  const isBrief = fontScale > 1 && room < HEIGHT_FOR_EVERYTHING;
  return {
    isBrief,
    mostDescribed: isBrief ? 0 : Math.max(2, (room - HEIGHT_FOR_ESSENTIALS) / CUE_HEIGHT),
    largestScale: Math.min(2, Math.max(BAR_TEXT_SCALE, height / HEIGHT_FOR_ESSENTIALS)),
  };
}
