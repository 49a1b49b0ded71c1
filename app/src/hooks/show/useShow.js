import { placeOf, standbyFor } from '@wingcall/rules/show/place.js';
import { useMemo, useState } from 'react';
import { useOutline } from '../useOutline.js';
import { useAbilities, useView } from '../useProduction.js';
import { useStore } from '../useStore.js';

/** Keeps the steps that are stood by, so that one deleted meanwhile can still be named as cancelled. */
function useRememberedSteps(outline, standby) {
  const [remembered, setRemembered] = useState(() => new Map());
  const unseen = (standby?.beatIds ?? []).filter(
    (id) => outline.stepByBeatId.has(id) && remembered.get(id) !== outline.stepByBeatId.get(id)
  );
  if (unseen.length > 0)
    setRemembered(
      new Map([...remembered, ...unseen.map((id) => [id, outline.stepByBeatId.get(id)])])
    );
  return remembered;
}

/** A run with everything that its screens draw: the outline, the place in it, and the link. */
export function useShow(run) {
  const { session, show, heard } = run;
  const outline = useOutline(session.runsheetId);
  const vacated = useView((view) => view.vacated);
  const isLive = useStore('link', (link) => link.isLive);
  const isSeated = useStore('seat', (seat) => seat.sessionId === session.id);
  const { canEdit } = useAbilities();
  const remembered = useRememberedSteps(outline, show.standby);
  const place = useMemo(
    () => placeOf(outline, vacated, show.currentBeatId),
    [outline, vacated, show.currentBeatId]
  );
  const isCalling = run.holdsCall && canEdit;

  // A Next that skipped beats or went backwards is a place to be, not a GO.
  const wasInOrder =
    heard.go && placeOf(outline, vacated, heard.go.fromBeatId).next?.beat.id === heard.go.beatId;
  const lapsed = isCalling ? [] : heard.lapsed;
  return {
    ...{ ...run, outline, place, isCalling },
    isCurrent: isLive && isSeated,
    go: wasInOrder ? heard.go : null,
    standbyFor: (departments) =>
      standbyFor({ outline, vacated, standby: show.standby, lapsed, remembered }, departments),
  };
}
