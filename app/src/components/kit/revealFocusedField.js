import { PixelRatio, TextInput } from 'react-native';
import { TYPE } from '../../constants/tokens.js';

/** Scrolls just far enough to show the focused field and its error, if it is in this scroll view. */
export function revealFocusedField(scroller, { offset, height }) {
  const field = TextInput.State.currentlyFocusedInput();
  const content = scroller?.getInnerViewRef();
  if (!field || !content?.contains(field)) return;
  const errorRoom = 2 * TYPE.small.lineHeight * PixelRatio.getFontScale();
  field.measureLayout(content, (left, top, width, fieldHeight) => {
    const y = Math.min(top, top + fieldHeight + errorRoom - height);
    if (y > offset) scroller.scrollTo({ y, animated: false });
  });
}
