import { numbers } from '@wingcall/rules/music/resources.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useEditor } from '../../hooks/useProduction.js';
import { Button, FormField, Sheet, Stack } from '../kit/index.js';

/** Adds numbers, one after another if wanted, or renames the one given. */
export default function NumberSheet({ number, onClose }) {
  const editor = useEditor();
  const form = useDraftForm({
    name: `number:${number?.id ?? 'new'}`,
    schema: numbers.createSchema,
    row: number,
    defaultValues: { title: number?.title ?? '' },
    async onSubmit(values, opened, addsAnother) {
      await (opened ? editor.update('numbers', opened, values) : editor.create('numbers', values));
      if (addsAnother) form.startAgain({ title: '' }, 'title');
      else onClose();
    },
  });

  const footer = (
    <Stack row>
      {!number && (
        <Button grow kind="secondary" title="Add another" onPress={() => form.submit(true)} />
      )}
      <Button grow title={number ? 'Save' : 'Add number'} onPress={form.submit} />
    </Stack>
  );
  return (
    <Sheet title={number ? 'Rename number' : 'New number'} onClose={onClose} footer={footer}>
      <FormField autoFocus form={form} name="title" label="Title" placeholder="No. 1 Overture" />
    </Sheet>
  );
}
