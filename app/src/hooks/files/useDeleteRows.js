import { useAction } from '../useAction.js';
import { useEditor } from '../useProduction.js';
import { useFeedback } from '../useStore.js';

/** Returns an action that asks first, since deleted bytes have no undo. */
export function useDeleteRows(kind, rows, { name, message, onDeleted }) {
  const editor = useEditor();
  const { confirm } = useFeedback();

  const [remove] = useAction(async () => {
    const question = { title: `Delete “${name}”?`, message, confirmLabel: 'Delete' };
    if (!(await confirm({ ...question, isDestructive: true }))) return;
    for (const row of rows) await editor.remove(kind, row);
    onDeleted?.();
  });
  return remove;
}
