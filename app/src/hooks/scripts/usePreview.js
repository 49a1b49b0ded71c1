import { LIMITS } from '@wingcall/rules/limits.js';
import { mergeScenes, splitScene } from '@wingcall/rules/scripts/draft.js';
import { useLongDraft } from '../useLongDraft.js';
import { useFeedback, useServices } from '../useStore.js';

// A picked PDF cannot be stored at all.
const lengthOf = ({ scenes, pdf }) =>
  pdf ? Infinity : scenes.reduce((sum, { text }) => sum + text.length, 0);

/**
 * A script that was read but is not in the Book yet: `{ name, scenes, warnings, pdf? }`, with the
 * ways to correct it.
 */
export function usePreview() {
  const { newId } = useServices();
  const { say, dismiss } = useFeedback();
  const [preview, show] = useLongDraft('script:preview', lengthOf);

  /** Puts `scenes` where `count` scenes stood, ending with this one. */
  function replace(scene, count, scenes, announcement) {
    const end = preview.scenes.indexOf(scene) + 1;
    const all = [...preview.scenes.slice(0, end - count), ...scenes, ...preview.scenes.slice(end)];
    show({ ...preview, scenes: all, isCorrected: true });
    // An older offer to undo would take this correction with it.
    if (announcement) say(announcement, { action: { label: 'Undo', run: () => show(preview) } });
    else dismiss();
  }

  return {
    preview,
    open: (read) => show({ ...read, scenes: read.scenes.map((one) => ({ ...one, id: newId() })) }),
    close: () => show(undefined),
    rename: (scene, title) => replace(scene, 1, [{ ...scene, scene: title }]),
    toggle: (scene) => replace(scene, 1, [{ ...scene, isDropped: !scene.isDropped }]),

    split(scene, offset) {
      const [first, second] = splitScene(scene, offset);
      const halves = [
        { ...scene, ...first },
        { ...scene, ...second, id: newId() },
      ];
      replace(scene, 1, halves, 'Split into two scenes.');
    },

    mergeUp(scene) {
      const previous = preview.scenes[preview.scenes.indexOf(scene) - 1];
      const merged = { ...mergeScenes(previous, scene), id: scene.id };
      if (merged.text.length > LIMITS.sceneChars)
        say('Together these would be too long for one scene.', { tone: 'danger' });
      else replace(scene, 2, [merged], `Merged into “${previous.scene}”.`);
    },
  };
}
