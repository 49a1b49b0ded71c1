import Trash from 'lucide-react-native/icons/trash';
import { useAction } from '../../hooks/useAction.js';
import { useFeedback } from '../../hooks/useStore.js';
import { Button, IconButton, Stack } from '../kit/index.js';

/** The foot of a timing's or an incident's sheet. With `onDelete` it also offers that, and asks first. */
export default function SaveOrDelete({ form, noun, onDelete }) {
  const { confirm } = useFeedback();
  const [handleDelete] = useAction(async () => {
    const question = { title: `Delete this ${noun}?`, confirmLabel: 'Delete', isDestructive: true };
    if (await confirm(question)) await onDelete();
  });

  return (
    <Stack row>
      <Button grow title={`Save ${noun}`} isBusy={form.isBusy} onPress={form.submit} />
      {onDelete && (
        <IconButton icon={Trash} tone="danger" label={`Delete ${noun}`} onPress={handleDelete} />
      )}
    </Stack>
  );
}
