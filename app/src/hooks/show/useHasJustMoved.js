import { useEffect, useRef } from 'react';
import { Dimensions } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

const KEYBOARD_SLIDE_MS = 400;

/** Returns `hasJustMoved()`: whether a keyboard has only now lifted the desk's foot or dropped it. */
export function useHasJustMoved() {
  const movedAt = useRef(-Infinity);

  useEffect(() => {
    const noteMove = () => (movedAt.current = performance.now());
    let before = Dimensions.get('window');
    const subscriptions = [
      KeyboardEvents.addListener('keyboardWillShow', noteMove),
      KeyboardEvents.addListener('keyboardWillHide', noteMove),
      // A browser tells of its keyboard only by the window's height.
      Dimensions.addEventListener('change', ({ window: after }) => {
        if (after.width === before.width && after.height !== before.height) noteMove();
        before = after;
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return () => performance.now() - movedAt.current < KEYBOARD_SLIDE_MS;
}
