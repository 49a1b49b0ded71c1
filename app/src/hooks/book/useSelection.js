import { afterTap, rangeBetween, toWholeWords, wordAt } from '@wingcall/rules/book/selection.js';
import { useMemo, useState } from 'react';

/** The selected `range` of a page. `isPicking` starts before the first word is chosen. */
export function useSelection({ id, text }) {
  const [state, setState] = useState(null);
  // Offsets mean nothing in another scene, or once someone has edited this one.
  const isPicking = state?.id === id && state.text === text;
  const range = isPicking ? state.range : null;

  return useMemo(() => {
    const hold = (next) => setState(next && { id, text, range: next });
    return {
      isPicking,
      range,
      start: () => setState({ id, text, range: null }),
      tap: (offset) => hold(afterTap(range, wordAt(text, offset))),
      // A selection that `isPainted` by the browser is taken as it stands.
      stretch(from, to, { isPainted } = {}) {
        const stretched = rangeBetween(text, from, to);
        if (stretched)
          hold(isPainted ? { ...stretched, isPainted } : toWholeWords(text, stretched));
      },
      select: (page, { startOffset, endOffset }) =>
        setState({ id: page.id, text: page.text, range: { startOffset, endOffset } }),
      clear: () => setState(null),
    };
  }, [id, text, isPicking, range]);
}
