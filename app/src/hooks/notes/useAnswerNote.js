import { isAuthor } from '@wingcall/rules/notes/responses.js';
import { useAction } from '../useAction.js';
import { useEditor, useViewer } from '../useProduction.js';
import { useFeedback } from '../useStore.js';

/** `answer(note, status)`. A recipient's Done can be undone, since it takes the note off their list. */
export function useAnswerNote() {
  const editor = useEditor();
  const viewer = useViewer();
  const { say, fail } = useFeedback();

  const [answer] = useAction(async (note, status) => {
    await editor.update('notes', note, { status });
    if (status !== 'done' || isAuthor(viewer, note)) return;
    const undo = () => editor.update('notes', { ...note, status }, { status: note.status });
    say('Marked done', { action: { label: 'Undo', run: () => undo().catch(fail) } });
  });
  return answer;
}
