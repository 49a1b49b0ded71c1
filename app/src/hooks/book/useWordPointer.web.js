import { useEffect, useEffectEvent, useState } from 'react';

const DRAG_PX = 5;

const pieceOf = (node) => (node?.closest ? node : node?.parentElement)?.closest('[data-at]');

/** The offset in the scene of a place in the page, or null if that is outside the script. */
function offsetOf(surface, node, position) {
  if (!surface.contains(node)) return null;
  const own = pieceOf(node);
  if (own)
    return Number(own.dataset.at) + (own === node && position ? own.textContent.length : position);
  const pieces = [...(node.querySelectorAll?.('[data-at]') ?? [])];
  const following = pieces.find((piece) => node.childNodes[position]?.contains(piece));
  if (following) return offsetOf(surface, following, 0);
  return pieces.length > 0 ? offsetOf(surface, pieces.at(-1), 1) : null;
}

function offsetAt(surface, { clientX, clientY }) {
  const caret = document.caretPositionFromPoint?.(clientX, clientY);
  if (caret) return offsetOf(surface, caret.offsetNode, caret.offset);
  // Safari before 26 has only the older call.
  const range = document.caretRangeFromPoint?.(clientX, clientY);
  return range ? offsetOf(surface, range.startContainer, range.startOffset) : null;
}

/**
 * How a mouse or a finger reaches the words: a tap or click, a drag, or the browser's own selection
 * after a long press. A drag is followed by hand, as painting it would break the browser's selection.
 */
export function useWordPointer({ isPicking, onTap, onStretch }) {
  const [surface, setSurface] = useState(null);
  const tap = useEffectEvent(onTap);
  const stretch = useEffectEvent(onStretch);

  useEffect(() => {
    if (!isPicking && surface?.contains(getSelection().anchorNode))
      getSelection().removeAllRanges();
  }, [isPicking, surface]);

  useEffect(() => {
    if (!surface) return undefined;
    const listening = new AbortController();
    const on = (target, type, listener) =>
      target.addEventListener(type, listener, { signal: listening.signal });
    let press = null;

    on(surface, 'mousedown', (event) => {
      const isOnWords = event.button === 0 && !event.target.closest('[role=button]');
      const from = isOnWords && event.target.closest('[data-line]') && offsetAt(surface, event);
      press = Number.isInteger(from) ? { from, event, hasMoved: false } : null;
      if (!press) return;
      event.preventDefault();
      getSelection().removeAllRanges();
    });
    on(document, 'mousemove', (event) => {
      if (!press) return;
      press.hasMoved ||= Math.hypot(event.x - press.event.x, event.y - press.event.y) > DRAG_PX;
      const to = press.hasMoved ? offsetAt(surface, event) : null;
      if (to !== null) stretch(press.from, to);
    });
    on(document, 'mouseup', (event) => {
      const piece = press && !press.hasMoved && event.detail < 2 && pieceOf(event.target);
      // A press on the right half of a piece's last letter gives the offset after it.
      if (piece) tap(Math.min(press.from, offsetOf(surface, piece, 1) - 1));
      press = null;
    });
    on(document, 'selectionchange', () => {
      const { isCollapsed, anchorNode, anchorOffset, focusNode, focusOffset } = getSelection();
      if (isCollapsed) return;
      const from = offsetOf(surface, anchorNode, anchorOffset);
      const to = offsetOf(surface, focusNode, focusOffset);
      if (from !== null && to !== null) stretch(from, to, { isPainted: true });
    });
    return () => listening.abort();
  }, [surface]);

  return { surfaceProps: { ref: setSurface } };
}
