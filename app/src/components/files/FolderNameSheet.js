import { files } from '@wingcall/rules/files/resources.js';
import { z } from 'zod';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { Button, FormField, Sheet } from '../kit/index.js';

/** Names a folder within `parent`. `onNamed` gets its whole path. */
export default function FolderNameSheet({ title, parent, name = '', onNamed, onClose }) {
  const { folder } = files.fields;
  const path = folder
    .refine(Boolean, 'Fill this in.')
    .transform((typed) => `${parent}/${typed}`)
    .pipe(folder);
  const form = useDraftForm({
    name: `folder:${parent}/${name}`,
    schema: z.object({ path }),
    defaultValues: { path: name },
    async onSubmit(values) {
      await onNamed(values.path);
      onClose();
    },
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          title={name ? 'Save' : 'Create folder'}
          isBusy={form.isBusy}
          onPress={form.submit}
        />
      }
    >
      <FormField autoFocus form={form} name="path" label="Folder name" placeholder="Costumes" />
    </Sheet>
  );
}
