import { useConfirmedAction } from '../useConfirmedAction.js';
import { useEditor } from '../useProduction.js';

/** A function that asks, then deletes a mark. */
export function useDeleteMark() {
  const editor = useEditor();
  const ask = useConfirmedAction();

  return (mark) => {
    const question =
      mark.kind === 'cue'
        ? { title: 'Delete this cue link?', message: 'Nothing changes in the runsheet.' }
        : { title: `Delete this ${mark.kind}?`, message: 'It goes for everyone who can see it.' };
    return ask({ ...question, confirmLabel: 'Delete' }, () => editor.remove('anchors', mark));
  };
}
