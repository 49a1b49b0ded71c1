import { useConfirmedAction } from '../useConfirmedAction.js';
import { useEditor } from '../useProduction.js';

/** An action that asks, then deletes the rows. */
export function useDeleteRows(kind, rows, { name, message, onDeleted }) {
  const editor = useEditor();
  const ask = useConfirmedAction();

  return () =>
    ask({ title: `Delete “${name}”?`, message, confirmLabel: 'Delete' }, async () => {
      for (const row of rows) await editor.remove(kind, row);
      onDeleted?.();
    });
}
