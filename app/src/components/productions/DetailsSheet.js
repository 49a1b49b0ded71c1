import { pick } from '@wingcall/rules/collections.js';
import { refuseField } from '@wingcall/rules/errors.js';
import { productions } from '@wingcall/rules/productions/resources.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useEditor, useProduction } from '../../hooks/useProduction.js';
import { Button, Sheet } from '../kit/index.js';
import ProductionFields from './ProductionFields.js';

/** Changes the production's name, genre and dates. */
export default function DetailsSheet({ onClose }) {
  const production = useProduction();
  const editor = useEditor();
  const form = useDraftForm({
    name: 'production-details',
    schema: productions.patchSchema,
    row: production,
    defaultValues: pick(production, ['name', 'genre', 'startDate', 'endDate']),
    async onSubmit(values, opened) {
      const [problem] = Object.entries(productions.problems(values) ?? {});
      if (problem) throw refuseField(...problem);
      await editor.update('productions', opened, values);
      onClose();
    },
  });
  return (
    <Sheet title="Details" onClose={onClose} footer={<Button title="Save" onPress={form.submit} />}>
      <ProductionFields form={form} />
    </Sheet>
  );
}
