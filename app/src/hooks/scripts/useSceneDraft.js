import { useDraft, useDraftKey } from '../useKept.js';
import { useStore } from '../useStore.js';

const nameOf = (pageId) => `scene:${pageId ?? 'new'}`;

/** What was typed into a scene's form and not saved: the `useDraftForm` draft of this `name`. */
export function useSceneDraft(pageId) {
  const name = nameOf(pageId);
  const [draft, setDraft] = useDraft(name);
  return { name, draft, discard: () => setDraft(undefined) };
}

/** Whether there is such a draft, without drawing again at each letter. */
export function useHasSceneDraft(pageId) {
  const key = useDraftKey(nameOf(pageId));
  return useStore('drafts', ({ values }) => Boolean(values[key]));
}
