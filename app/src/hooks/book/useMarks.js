import { belongsWith, inTextOrder, toMark } from '@wingcall/rules/book/marks.js';
import { anchors as anchorRules } from '@wingcall/rules/book/resources.js';
import { useCallback, useMemo } from 'react';
import { NO_ROWS, rowsBy } from '../../utils/tableViews.js';
import { useAnchors } from '../scripts/useAnchors.js';
import { useAbilities, useRowsBy, useTable, useViewer } from '../useProduction.js';

/** What `toMark` looks a cue up in. */
export function useCueTables() {
  const beats = useTable('beats');
  const cards = useTable('cards');
  const cardsByBeat = useRowsBy('cards', 'beatId');
  return useMemo(() => ({ beats, cards, cardsByBeat }), [beats, cards, cardsByBeat]);
}

/** A function that turns anchors into the marks shown with a runsheet, in the order of the text. */
export function useMarksFrom(runsheetId) {
  const cues = useCueTables();
  return useCallback(
    (anchors) =>
      anchors
        .map((anchor) => toMark(anchor, cues))
        .filter((mark) => belongsWith(mark, runsheetId))
        .sort(inTextOrder),
    [cues, runsheetId]
  );
}

/** A function that says whether this person may edit, move and delete a mark. */
export function useMayChange() {
  const viewer = useViewer();
  const { canWrite, canEdit } = useAbilities();
  return (mark) =>
    (mark.beat?.bookAnchorId === mark.id ? canEdit : canWrite) &&
    anchorRules.canUpdate(viewer, mark, {});
}

/** The marks whose words are gone, and that this person may place again, whatever their runsheet. */
export function useLooseMarks() {
  const detached = rowsBy(useAnchors(), 'detached').get(true) ?? NO_ROWS;
  const runsheets = useTable('runsheets');
  const cues = useCueTables();
  const mayChange = useMayChange();
  return useMemo(() => detached.map((anchor) => toMark(anchor, cues)), [detached, cues]).filter(
    (mark) => mayChange(mark) && (!mark.runsheetId || runsheets.has(mark.runsheetId))
  );
}
