import Trash from 'lucide-react-native/icons/trash';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.js';
import { Button, IconButton, Stack } from '../kit/index.js';

/** The foot of a timing's or an incident's sheet. With `onDelete` it also offers that, and asks first. */
export default function SaveOrDelete({ form, noun, onDelete }) {
  const ask = useConfirmedAction();
  const handleDelete = () =>
    ask({ title: `Delete this ${noun}?`, confirmLabel: 'Delete' }, onDelete);

  return (
    <Stack row>
      <Button grow title={`Save ${noun}`} isBusy={form.isBusy} onPress={form.submit} />
      {onDelete && (
        <IconButton icon={Trash} tone="danger" label={`Delete ${noun}`} onPress={handleDelete} />
      )}
    </Stack>
  );
}
