import { startTransition, useEffect, useState } from 'react';

/** Redraws its children once the next frame is painted, so that a GO does not wait for them. */
export default function AfterPaint({ children }) {
  const [drawn, setDrawn] = useState(children);
  useEffect(() => {
    if (drawn === children) return undefined;
    const redraw = () => startTransition(() => setDrawn(children));
    // The first callback comes just before that frame.
    let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(redraw)));
    return () => cancelAnimationFrame(frame);
  }, [children, drawn]);
  return drawn;
}
