import { useMemo } from 'react';

/**
 * How a finger reaches the words. A phone's `Text` cannot say where it was pressed, so a first press
 * starts `isPicking`, which gives each word in sight a `Text` of its own.
 */
export function useWordPointer({ isPicking, onStart, onTap }) {
  const presses = useMemo(
    () => ({
      splitsWords: isPicking,
      ofLine: isPicking ? undefined : { onPress: onStart, onLongPress: onStart, role: 'none' },
      ofPiece: (piece) =>
        (isPicking || piece.ranges.length > 0) && {
          onPress: () => onTap(piece.start),
          onLongPress: isPicking ? undefined : onStart,
        },
    }),
    [isPicking, onStart, onTap]
  );
  return { presses };
}
