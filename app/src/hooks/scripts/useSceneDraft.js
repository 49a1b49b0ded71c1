import { useDraft } from '../useKept.js';

/** What was typed into a scene's form and not saved: the `useDraftForm` draft of this `name`. */
export function useSceneDraft(pageId) {
  const name = `scene:${pageId ?? 'new'}`;
  const [draft, setDraft] = useDraft(name);
  return { name, draft, discard: () => setDraft(undefined) };
}
