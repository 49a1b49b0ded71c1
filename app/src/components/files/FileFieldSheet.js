import { files } from '@wingcall/rules/files/resources.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useEditor } from '../../hooks/useProduction.js';
import { Button, FormField, Sheet } from '../kit/index.js';
import FolderField from './FolderField.js';
import RolesField from './RolesField.js';

const FIELDS = {
  name: { title: 'Rename file', label: 'Name', autoFocus: true },
  folder: { title: 'Move file', as: FolderField },
  allowedRoles: { title: 'Who can see it', as: RolesField },
};

/** Changes one `field` of a file. */
export default function FileFieldSheet({ file, field, onClose }) {
  const editor = useEditor();
  const { title, ...control } = FIELDS[field];
  const form = useDraftForm({
    name: `file:${file.id}:${field}`,
    schema: files.patchSchema,
    row: file,
    defaultValues: { [field]: file[field] },
    async onSubmit(values, opened) {
      await editor.update('files', opened, values);
      onClose();
    },
  });

  return (
    <Sheet
      title={title}
      subtitle={file.name}
      onClose={onClose}
      footer={<Button title="Save" onPress={form.submit} />}
    >
      <FormField
        form={form}
        name={field}
        {...control}
        {...(control.as === RolesField && { uploadedBy: file.uploadedBy })}
      />
    </Sheet>
  );
}
