import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SIZE } from '../constants/tokens.js';

const SHORT_HEIGHT = 500;
const CRAMPED_WIDTH = 290;

// A browser's window shrinks for the keyboard. A phone's is covered by it.
const heightCovered = (keyboard) => (keyboard.isVisible ? keyboard.height : 0);

/** `isWide` has room for two panes; `isShort` is a phone on its side or under a keyboard. */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  const covered = useKeyboardState(heightCovered);
  return { width, height, isWide: width >= SIZE.wide, isShort: height - covered < SHORT_HEIGHT };
}

/** True when text is so large for a phone, or a tablet's pane, that words need the whole line. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, SIZE.pane) / fontScale < CRAMPED_WIDTH;
}
