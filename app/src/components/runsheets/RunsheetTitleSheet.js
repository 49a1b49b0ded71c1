import { runsheets } from '@wingcall/rules/runsheets/resources.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useEditor } from '../../hooks/useProduction.js';
import { Button, FormField, Sheet } from '../kit/index.js';

/** Names a new runsheet, or renames the one given. */
export default function RunsheetTitleSheet({ runsheet, subtitle, onCreated, onClose }) {
  const editor = useEditor();
  const form = useDraftForm({
    name: `runsheet:${runsheet?.id ?? 'new'}`,
    schema: runsheets.createSchema,
    row: runsheet,
    defaultValues: { title: runsheet?.title ?? '' },
    async onSubmit(values, opened) {
      if (opened) await editor.update('runsheets', opened, values);
      else onCreated(await editor.create('runsheets', values));
      onClose();
    },
  });

  return (
    <Sheet
      title={runsheet ? 'Rename runsheet' : 'New runsheet'}
      subtitle={subtitle}
      onClose={onClose}
      footer={<Button title={runsheet ? 'Save' : 'Create runsheet'} onPress={form.submit} />}
    >
      <FormField autoFocus form={form} name="title" label="Title" placeholder="Full show" />
    </Sheet>
  );
}
