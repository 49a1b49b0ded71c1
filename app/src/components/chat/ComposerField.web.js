import { Field } from '../kit/index.js';

const hasMouse = () => window.matchMedia('(pointer: fine)').matches;
const ROWS = CSS.supports('field-sizing', 'content') ? 1 : 2;
const GROWING = { fieldSizing: 'content' };

/** At a desk Enter sends, and Shift+Enter starts a new line. On a touch screen Enter only does that. */
export default function ComposerField({ onEnter, inputStyle, ...props }) {
  function handleKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing || !hasMouse()) return;
    event.preventDefault();
    onEnter();
  }

  return (
    <Field
      multiline
      hideLabel
      rows={ROWS}
      inputStyle={[inputStyle, GROWING]}
      onKeyPress={handleKeyPress}
      {...props}
    />
  );
}
