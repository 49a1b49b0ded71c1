import { useEffect, useRef } from 'react';

/** Scrolls a list to the row with this `id`, once, as soon as it has an `index` there. */
export function useReveal(listRef, id, index) {
  const revealedId = useRef(null);
  useEffect(() => {
    if (index < 0 || id === revealedId.current) return;
    revealedId.current = id;
    listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }, [listRef, id, index]);
}
