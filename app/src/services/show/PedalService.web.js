const KEYS = { ' ': 'next', PageDown: 'next', PageUp: 'back' };

/** Page-turner pedals and presenters' clickers are keyboards. */
export const pedal = {
  /** Calls `onPress('next' | 'back')`, and returns the function that stops. */
  listen(onPress) {
    function handleKey(event) {
      const action = KEYS[event.key];
      if (!action || event.ctrlKey || event.metaKey || event.altKey) return;
      // With a sheet open, a space is typing, wherever the focus has strayed.
      if (event.key === ' ' && document.querySelector('[role=dialog]')) return;
      // Otherwise Space would also press whichever button has the focus.
      event.preventDefault();
      event.stopPropagation();
      if (event.type === 'keydown' && !event.repeat) onPress(action);
    }

    const listening = new AbortController();
    for (const type of ['keydown', 'keyup'])
      window.addEventListener(type, handleKey, { capture: true, signal: listening.signal });
    return () => listening.abort();
  },
};
