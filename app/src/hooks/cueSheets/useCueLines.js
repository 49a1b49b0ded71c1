import { cueSheetLines, triggerInLine } from '@wingcall/rules/cues/cueSheet.js';
import { searchSteps } from '@wingcall/rules/runsheets/search.js';
import { useMemo } from 'react';
import { useAnchors } from '../scripts/useAnchors.js';
import { useOutline } from '../useOutline.js';
import { useDepartments, useTable } from '../useProduction.js';

/** The lines of a cue sheet that match a search, each with what it is `calledOn`. */
export function useCueLines(runsheetId, filter, query) {
  const { steps } = useOutline(runsheetId);
  const departments = useDepartments();
  const anchors = useAnchors();
  const pages = useTable('pages');

  const lines = useMemo(
    () =>
      cueSheetLines(steps, filter).map((line) => {
        const anchor = anchors.get(line.beat.bookAnchorId);
        return { ...line, calledOn: triggerInLine(line.beat, anchor, pages.get(anchor?.pageId)) };
      }),
    [steps, filter, anchors, pages]
  );
  return useMemo(() => searchSteps(lines, query, departments), [lines, query, departments]);
}
