import { useLayoutState } from '@shopify/flash-list';
import { sameValue } from '@wingcall/rules/collections.js';
import { useLayoutEffect, useRef } from 'react';

function measure(column, marks) {
  const pieces = [...column.querySelectorAll('[data-at]')];
  const { top } = column.getBoundingClientRect();
  return marks.map(({ startOffset }) => {
    const piece = pieces.find(({ dataset }) => dataset.at >= startOffset) ?? pieces.at(-1);
    const [box] = piece.getClientRects();
    return box ? Math.round(box.top + box.height / 2 - top) : 0;
  });
}

/** How far down its block each mark's first word is, read from the page. */
export function useMarkLevels(block, marks) {
  const column = useRef(null);
  const [levels, setLevels] = useLayoutState([]);

  function update() {
    if (marks.length === 0 || !column.current) return;
    const measured = measure(column.current, marks);
    if (!sameValue(measured, levels)) setLevels(measured);
  }
  useLayoutEffect(update);

  return { levels, blockProps: { ref: column, onLayout: update }, lineProps: () => false };
}
