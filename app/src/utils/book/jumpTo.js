const STILL_FRAMES = 4;
const MOST_FRAMES = 60;

/**
 * Scrolls a FlashList so that the point `share` down a row is `depth` down the screen, and returns a
 * function that stops it. Rows are measured only once they are near, which moves the goal and makes
 * `scrollToIndex` land short, so this aims again on each frame until the row stays put.
 */
export function jumpTo(list, { index, share, depth }) {
  const aims = [];
  let frame;

  function aim() {
    const row = list.getLayout(index);
    if (!row) return;
    const point = list.getFirstItemOffset() + row.y + row.height * share;
    const offset = Math.max(0, Math.round(point - list.getWindowSize().height * depth));
    list.scrollToOffset({ offset, animated: false });

    aims.push(offset);
    const { startIndex, endIndex } = list.computeVisibleIndices();
    const hasSettled =
      startIndex <= index && index <= endIndex && aims.at(-STILL_FRAMES) === offset;
    if (!hasSettled && aims.length < MOST_FRAMES) frame = requestAnimationFrame(aim);
  }

  aim();
  return () => cancelAnimationFrame(frame);
}
