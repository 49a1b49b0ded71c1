import { groupBy } from '@wingcall/rules/collections.js';
import { useWindowDimensions, View } from 'react-native';

const HALF_A_CHIP = 11;

/**
 * Stands each line's marks beside it, or as soon after as there is room. Everything above a line's
 * marks is wrapped in a box at least as tall as their distance from the top, so no chip is measured.
 */
export default function Margin({ marks, levels, renderMarks }) {
  const { fontScale } = useWindowDimensions();
  const lines = groupBy(marks.keys(), (index) => levels[index] ?? 0);
  return [...lines].reduce(
    (above, [level, indexes]) => (
      <>
        <View style={{ minHeight: Math.max(0, level - HALF_A_CHIP * fontScale) }}>{above}</View>
        {renderMarks(indexes.map((index) => marks[index]))}
      </>
    ),
    null
  );
}
