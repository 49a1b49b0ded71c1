import { z } from 'zod';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { Button, FormField, Sheet } from '../kit/index.js';

/** A sheet with one line to type, under any quicker choices given as children. */
export default function WordsSheet({
  title,
  label,
  submitTitle,
  schema,
  onSubmit,
  onClose,
  children,
}) {
  const form = useDraftForm({
    name: `show:${title}`,
    schema: z.object({ words: schema }),
    defaultValues: { words: '' },
    async onSubmit({ words }) {
      await onSubmit(words);
      onClose();
    },
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button compact title={submitTitle} isBusy={form.isBusy} onPress={form.submit} />}
    >
      {children}
      <FormField autoFocus={!children} form={form} name="words" label={label} />
    </Sheet>
  );
}
