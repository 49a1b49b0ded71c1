import { useAction } from '../useAction.js';
import { useEditor } from '../useProduction.js';
import { useFeedback } from '../useStore.js';

/** A function that asks, then deletes a mark. */
export function useDeleteMark() {
  const editor = useEditor();
  const { confirm } = useFeedback();

  const [remove] = useAction(async (mark) => {
    const question =
      mark.kind === 'cue'
        ? { title: 'Delete this cue link?', message: 'Nothing changes in the runsheet.' }
        : { title: `Delete this ${mark.kind}?`, message: 'It goes for everyone who can see it.' };
    if (await confirm({ ...question, confirmLabel: 'Delete', isDestructive: true }))
      await editor.remove('anchors', mark);
  });
  return remove;
}
