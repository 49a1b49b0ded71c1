import { useState } from 'react';

/** The line of a block that shows an offset, and how many characters come before it there. */
function positionOf({ lines }, offset) {
  const found = lines.findIndex(({ runs }) => runs.at(-1).start + runs.at(-1).text.length > offset);
  const index = found < 0 ? lines.length - 1 : found;
  const before = lines[index].runs.reduce(
    (sum, { start, text }) => sum + Math.min(text.length, Math.max(0, offset - start)),
    0
  );
  return { index, before };
}

function levelOf({ y = 0, wrapped = [] } = {}, before) {
  let reached = 0;
  const row = wrapped.find(({ text }) => (reached += text.length) > before) ?? wrapped.at(-1);
  return row ? y + row.y + row.height / 2 : y;
}

/**
 * How far down its block each mark's first word is: `levels`, in the order of `marks`.
 * Spread `blockProps` on the text's column and `lineProps(index)` on each line's `Text`.
 */
export function useMarkLevels(block, marks) {
  const [layouts, setLayouts] = useState({});
  const note = (index, values) =>
    setLayouts((known) => ({ ...known, [index]: { ...known[index], ...values } }));
  const positions = marks.map((mark) => positionOf(block, mark.startOffset));

  return {
    levels: positions.map(({ index, before }) => levelOf(layouts[index], before)),
    lineProps: (index) =>
      positions.some((position) => position.index === index) && {
        onLayout: ({ nativeEvent }) => note(index, { y: nativeEvent.layout.y }),
        onTextLayout: ({ nativeEvent }) => note(index, { wrapped: nativeEvent.lines }),
      },
  };
}
