import { useWindowDimensions } from 'react-native';
import { SIZE } from '../constants/tokens.js';

const SHORT_HEIGHT = 500;

/** `isWide` has room for two panes; `isShort` is a phone on its side or under a keyboard. */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  return { width, height, isWide: width >= SIZE.wide, isShort: height < SHORT_HEIGHT };
}
