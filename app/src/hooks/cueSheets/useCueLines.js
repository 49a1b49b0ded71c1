import { triggerOf } from '@wingcall/rules/book/trigger.js';
import { cueSheetLines } from '@wingcall/rules/cues/cueSheet.js';
import { searchSteps } from '@wingcall/rules/runsheets/search.js';
import { useMemo } from 'react';
import { useAnchors } from '../scripts/useAnchors.js';
import { useOutline } from '../useOutline.js';
import { useDepartments } from '../useProduction.js';

/** The lines of a cue sheet that match a search, each with what it is `calledOn`. */
export function useCueLines(runsheetId, filter, query) {
  const { steps } = useOutline(runsheetId);
  const departments = useDepartments();
  const anchors = useAnchors();

  const lines = useMemo(
    () =>
      cueSheetLines(steps, filter).map((line) => ({
        ...line,
        calledOn: triggerOf(line.beat, anchors.get(line.beat.bookAnchorId)),
      })),
    [steps, filter, anchors]
  );
  return useMemo(() => searchSteps(lines, query, departments), [lines, query, departments]);
}
