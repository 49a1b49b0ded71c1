const EDGE = 64;
const FRAME_MS = 16;
const FASTEST_SCROLL = 28;
const GRIP_OFFSET = 30;
const HALF_GAP = 5;
const CLICK_AFTER_DROP_MS = 150;

/** The geometry of dragging a row over a FlashList: what is held, where it would land, and scrolling. */
export function createListDrag({ ghostY, markerY, setDragged, tick }) {
  let latest;
  let pressedY;
  let active = null;
  let endedAt = -Infinity;

  const list = () => latest.listRef.current;
  const scrolled = () => list().getAbsoluteLastScrollOffset() - list().getFirstItemOffset();

  /** How many rows have this fraction of their height above a point on the screen. */
  function rowsAbove(y, fraction) {
    let low = 0;
    let high = latest.data.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      const row = list().getLayout(middle);
      if (row.y + row.height * fraction <= y + scrolled()) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  function move(y) {
    if (!active || !list()) return;
    const gap = rowsAbove(y, 0.5);
    if (gap !== active.gap) tick();
    Object.assign(active, { y, gap });
    const above = gap > 0 && list().getLayout(gap - 1);
    markerY.set((above ? above.y + above.height : 0) - scrolled() - HALF_GAP);
    ghostY.set(y - GRIP_OFFSET);
  }

  function scrollNearEdges() {
    if (!list()) return;
    const past =
      Math.min(0, active.y - EDGE) + Math.max(0, active.y + EDGE - list().getWindowSize().height);
    const step = Math.max(-1, Math.min(1, past / EDGE)) * FASTEST_SCROLL;
    if (step)
      list().scrollToOffset({
        offset: Math.max(0, list().getAbsoluteLastScrollOffset() + step),
        animated: false,
      });
    move(active.y);
  }

  return {
    follow: (given) => void (latest = given),
    press: (y) => void (pressedY = y),
    move,

    start(y) {
      const from = rowsAbove(pressedY, 1);
      const item = latest.data[from];
      if (!item || pressedY + scrolled() < 0) return;
      active = { item, from, timer: setInterval(scrollNearEdges, FRAME_MS) };
      move(y);
      setDragged(item);
    },

    drop() {
      if (!active || active.gap === active.from || active.gap === active.from + 1) return;
      latest.onMove(active.item, latest.data[active.gap - 1]);
    },

    cancel() {
      if (!active) return;
      clearInterval(active.timer);
      active = null;
      endedAt = Date.now();
      setDragged(null);
    },

    wasJustDragged: () => active !== null || Date.now() - endedAt < CLICK_AFTER_DROP_MS,
  };
}
