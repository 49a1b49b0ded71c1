import { pages } from '@wingcall/rules/book/resources.js';
import Check from 'lucide-react-native/icons/check';
import { useDraftForm } from '../../../hooks/useDraftForm.js';
import { Button, FormField, Stack } from '../../kit/index.js';

const schema = pages.createSchema.pick({ scene: true });

/** Renames a scene in a preview. */
export default function RenameForm({ title, onRename }) {
  const form = useDraftForm({
    schema,
    defaultValues: { scene: title },
    onSubmit: ({ scene }) => onRename(scene),
  });

  return (
    <Stack>
      <FormField autoFocus form={form} name="scene" label="Scene title" />
      <Button compact icon={Check} title="Use this title" onPress={form.submit} />
    </Stack>
  );
}
