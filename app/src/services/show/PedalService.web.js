const KEYS = { ' ': 'next', PageDown: 'next', PageUp: 'back' };
const OPEN_FIELD = '[role=dialog] :is(textarea, input:not([type=checkbox]))';

/** Page-turner pedals and presenters' clickers are keyboards. */
export const pedal = {
  /** Calls `onPress('next' | 'back')`, and returns the function that stops. */
  listen(onPress) {
    function handleKey(event) {
      const action = KEYS[event.key];
      if (!action || event.ctrlKey || event.metaKey || event.altKey) return;
      // With a field on screen, a space is typing, wherever the focus has strayed.
      const isTyping = event.key === ' ' && document.querySelector(OPEN_FIELD);
      if (isTyping && event.target.matches('input, textarea')) return;
      // Otherwise Space would also press whichever button has the focus.
      event.preventDefault();
      event.stopPropagation();
      if (event.type === 'keydown' && !event.repeat && !isTyping) onPress(action);
    }

    const listening = new AbortController();
    for (const type of ['keydown', 'keyup'])
      window.addEventListener(type, handleKey, { capture: true, signal: listening.signal });
    return () => listening.abort();
  },
};
