import { placeOf } from '@wingcall/rules/show/place.js';
import { useMemo } from 'react';
import { useOutline } from '../useOutline.js';
import { useAbilities, useView } from '../useProduction.js';
import { useShowLink } from './useShowLink.js';

/** A run with everything that its screens draw: the outline, the place in it, and the link. */
export function useShow(run) {
  const { session, show } = run;
  const outline = useOutline(session.runsheetId);
  const vacated = useView((view) => view.vacated);
  const link = useShowLink(session.id);
  const { canEdit } = useAbilities();
  const place = useMemo(
    () => placeOf(outline, vacated, show.currentBeatId),
    [outline, vacated, show.currentBeatId]
  );
  return { ...run, ...link, outline, vacated, place, isCalling: run.holdsCall && canEdit };
}
