import { SHOW_TIMING } from '@wingcall/rules/show/timing.js';

/** The desk button behind a call, or null for a call made some other way. */
function buttonOf({ type, kind, beatId, reason, text, beatIds }) {
  // A jump to the top is a rehearsal's Back.
  if (type === 'end' || (kind === 'jump' && beatId) || reason || text || beatIds?.length > 1)
    return null;
  return type === 'resume' ? 'hold' : type;
}

/**
 * Returns `isSecondTap(call)`: whether the same button has only just been pressed. Standby and Hold
 * need it as much as Next, since they turn into Cancel and Resume under the finger.
 */
export function createTapGuard() {
  let last = {};
  return (call) => {
    const tap = { button: buttonOf(call), at: performance.now() };
    if (tap.button && tap.button === last.button && tap.at - last.at < SHOW_TIMING.doubleTapMs)
      return true;
    last = tap;
    return false;
  };
}
