import { landingFor, placesOfSteps, shareOfBook } from '@wingcall/rules/book/scriptOrder.js';
import { useMemo } from 'react';
import { useAnchors } from '../scripts/useAnchors.js';
import { useOutline } from '../useOutline.js';
import { useRow, useRows, useTable } from '../useProduction.js';

/** Where in the Book each step of a runsheet is called. */
export function useStepPlaces(runsheetId) {
  const { steps } = useOutline(runsheetId);
  const anchors = useAnchors();
  const pages = useTable('pages');
  const members = useTable('members');
  return useMemo(
    () => placesOfSteps(steps, { anchors, pages, members }),
    [steps, anchors, pages, members]
  );
}

/** Where in a runsheet a cue at this place in the Book belongs. On a deleted scene, that is last. */
export function useLanding(runsheetId, place) {
  const page = useRow('pages', place.pageId) ?? { id: place.pageId, order: Infinity };
  const share = shareOfBook(useRows('pages'), place);
  return landingFor(
    { ...place, page, share },
    useOutline(runsheetId).steps,
    useStepPlaces(runsheetId)
  );
}
