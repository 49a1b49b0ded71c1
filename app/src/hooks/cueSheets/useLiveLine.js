import { useEffect, useRef } from 'react';
import { useLiveBeatId } from '../show/useLivePlace.js';
import { useOutline } from '../useOutline.js';

const scrollTo = (list, index) =>
  list?.scrollToIndex({ index, viewPosition: 0.3, animated: false });

/**
 * Where a live show is among a cue sheet's lines. The list on `listRef` keeps up with the show
 * while its place is in sight, and leaves alone a person who has scrolled away.
 */
export function useLiveLine(runsheetId, lines) {
  const now = useOutline(runsheetId).stepByBeatId.get(useLiveBeatId(runsheetId))?.index;
  const isCalled = ({ card }) => !card.isCut;
  const next = lines.find((line) => line.index > now && isCalled(line))?.index;
  const index = lines.findIndex((line) => line.index >= now && isCalled(line));
  const listRef = useRef(null);
  const before = useRef(index);

  useEffect(() => {
    const [from, list] = [before.current, listRef.current];
    before.current = index;
    if (index < 0 || index === from || !list) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (from >= startIndex && from <= endIndex) scrollTo(list, index);
  }, [index]);

  return {
    listRef,
    liveIndex: index < 0 ? undefined : index,
    showLive: () => scrollTo(listRef.current, index),
    placeOf: (line) =>
      isCalled(line) && ((line.index === now && 'now') || (line.index === next && 'next')),
  };
}
