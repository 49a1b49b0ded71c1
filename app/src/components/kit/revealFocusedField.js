import { TextInput } from 'react-native';
import { SPACE } from '../../constants/tokens.js';

/** Scrolls just far enough to show the focused field, if it is in this scroll view. */
export function revealFocusedField(scroller, { offset, height }) {
  const field = TextInput.State.currentlyFocusedInput();
  const content = scroller?.getInnerViewRef();
  if (!field || !content?.contains(field)) return;
  field.measureLayout(content, (left, top, width, fieldHeight) => {
    const y = Math.min(top, top + fieldHeight + SPACE.lg - height);
    if (y > offset) scroller.scrollTo({ y, animated: false });
  });
}
