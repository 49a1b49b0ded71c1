import { belongsWith, inTextOrder, toMark } from '@wingcall/rules/book/marks.js';
import { anchors as anchorRules } from '@wingcall/rules/book/resources.js';
import { useCallback, useMemo } from 'react';
import { NO_ROWS, rowsBy } from '../../utils/tableViews.js';
import { useAnchors } from '../scripts/useAnchors.js';
import { useAbilities, useRowsBy, useTable, useViewer } from '../useProduction.js';

/** A function that turns anchors into the marks shown with a runsheet, in the order of the text. */
export function useMarksFrom(runsheetId) {
  const beats = useTable('beats');
  const cards = useTable('cards');
  const cardsByBeat = useRowsBy('cards', 'beatId');
  return useCallback(
    (anchors) =>
      anchors
        .map((anchor) => toMark(anchor, { beats, cards, cardsByBeat }))
        .filter((mark) => belongsWith(mark, runsheetId))
        .sort(inTextOrder),
    [beats, cards, cardsByBeat, runsheetId]
  );
}

/** A function that says whether this person may edit, move and delete a mark. */
export function useMayChange() {
  const viewer = useViewer();
  const { canWrite } = useAbilities();
  return (mark) => canWrite && anchorRules.canUpdate(viewer, mark, {});
}

/** The marks whose words are gone, and that this person may place again. */
export function useLooseMarks(runsheetId) {
  const detached = rowsBy(useAnchors(), 'detached').get(true) ?? NO_ROWS;
  const marksFrom = useMarksFrom(runsheetId);
  const mayChange = useMayChange();
  return useMemo(() => marksFrom(detached), [marksFrom, detached]).filter(mayChange);
}
