import { FRONT_MATTER } from '@wingcall/rules/scripts/draft.js';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useAnchors } from '../scripts/useAnchors.js';
import { useDraft, useDraftKey } from '../useKept.js';
import { useRows, useTable } from '../useProduction.js';
import { useStores } from '../useStore.js';

const FOUND_DEPTH = 0.3;
const LAST_PLACE = 'book:place';

/** How far into its scene the top line in sight is. */
export const useReadingOffset = () => useDraft(LAST_PLACE)[0]?.offset;

/** The scene that now stands where a removed one stood, or else the start of the play itself. */
const pageNear = (pages, order) =>
  order === undefined
    ? (pages.find(({ scene }) => scene !== FRONT_MATTER) ?? pages[0])
    : (pages[order] ?? pages.at(-1));

/**
 * Where the reader is: the `page`, the list's `target`, and the anchor that a link `found`.
 * `goTo` takes `{ anchorId }` or `{ pageId, offset? }`, and `remember` keeps an offset for next time.
 */
export function useBookPlace({ route: { params }, navigation }) {
  const { drafts } = useStores();
  const key = useDraftKey(LAST_PLACE);
  const anchors = useAnchors();
  const pageById = useTable('pages');
  const pages = useRows('pages');
  const lastPlace = () => drafts.getState().values[key];

  const [place, goTo] = useState(() => {
    const last = lastPlace();
    const isElsewhere = params?.anchorId || (params?.pageId && params.pageId !== last?.pageId);
    return isElsewhere ? params : { ...last, depth: 0 };
  });
  const anchor = anchors.get(place.anchorId);
  if (anchor && place.offset === undefined)
    goTo({ anchorId: anchor.id, pageId: anchor.pageId, offset: anchor.startOffset });
  const page =
    pageById.get(place.pageId) ??
    pageById.get(params?.pageId) ??
    pageNear(pages, lastPlace()?.order);
  const { id: pageId, order } = page ?? {};

  const [seenParams, setSeenParams] = useState(params);
  if (params !== seenParams) {
    setSeenParams(params);
    if (params?.anchorId || (params?.pageId && params.pageId !== pageId)) goTo(params);
  }

  // The address names only the scene, so that a reload returns to where reading stopped.
  useEffect(() => {
    if (pageId) navigation.setParams({ pageId, anchorId: undefined });
  }, [navigation, pageId, place]);

  const target = useMemo(
    () => ({ pageId, offset: 0, depth: FOUND_DEPTH, ...(place.pageId === pageId && place) }),
    [pageId, place]
  );
  const found = anchor?.pageId === pageId && !anchor?.detached ? anchor : undefined;

  const remember = useCallback(
    (offset) => drafts.getState().keep(key, { pageId, order, offset }),
    [drafts, key, pageId, order]
  );
  useEffect(() => {
    if (pageId) remember(target.offset);
  }, [pageId, remember, target]);

  return { page, target, found, goTo, remember };
}
