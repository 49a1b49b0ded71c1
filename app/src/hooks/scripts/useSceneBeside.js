import { useEffect } from 'react';
import { useLayout } from '../useLayout.js';
import { useRow, useRows } from '../useProduction.js';
import { useHasSceneDraft } from './useSceneDraft.js';

/**
 * The id of the scene that a wide screen edits beside the list. It is pinned in the address, so
 * that nobody's reordering or deleting swaps it for another under the person typing.
 */
export function useSceneBeside({ route, navigation }) {
  const { pageId } = route.params;
  const { isWide } = useLayout();
  const [first] = useRows('pages');
  const page = useRow('pages', pageId);
  const hasDraft = useHasSceneDraft(pageId);
  const chosenId = pageId && (page || hasDraft) ? pageId : first?.id;
  const besideId = isWide ? chosenId : undefined;

  useEffect(() => {
    if (besideId && besideId !== pageId) navigation.setParams({ pageId: besideId });
  }, [navigation, besideId, pageId]);

  return besideId;
}
