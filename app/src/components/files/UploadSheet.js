import { formatBytes, uploadTooLarge } from '@wingcall/rules/files/media.js';
import { files } from '@wingcall/rules/files/resources.js';
import { LIMITS } from '@wingcall/rules/limits.js';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';
import { useLibraryUpload } from '../../hooks/files/useLibraryUpload.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { countOf, dotted } from '../../utils/wording.js';
import { Banner, Button, FormField, Sheet } from '../kit/index.js';
import FolderField from './FolderField.js';
import RolesField from './RolesField.js';

const namesOf = (picked) => picked.map(({ name }) => name).join(', ');

/** Settles folder and roles first, so that a restricted file is never seen by the wrong people. */
export default function UploadSheet({ picked, folder, onClose }) {
  const upload = useLibraryUpload(folder);
  const tooLarge = picked.filter(({ size }) => size > LIMITS.uploadBytes);
  const fitting = picked.filter((file) => !tooLarge.includes(file));
  const bytes = fitting.reduce((total, { size = 0 }) => total + size, 0);

  const form = useDraftForm({
    schema: files.patchSchema,
    defaultValues: { folder, allowedRoles: [] },
    onSubmit(values) {
      upload(fitting, values);
      onClose();
    },
  });

  const hasAny = fitting.length > 0;
  return (
    <Sheet
      title="Upload"
      subtitle={hasAny && dotted(formatBytes(bytes), namesOf(fitting))}
      onClose={onClose}
      footer={
        hasAny && (
          <Button
            icon={Upload}
            title={`Upload ${countOf(fitting.length, 'file')}`}
            onPress={form.submit}
          />
        )
      }
    >
      {tooLarge.length > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="danger"
          title={uploadTooLarge().message}
          message={`Left out: ${namesOf(tooLarge)}`}
        />
      )}
      {hasAny && <FormField form={form} name="folder" as={FolderField} />}
      {hasAny && <FormField form={form} name="allowedRoles" as={RolesField} />}
    </Sheet>
  );
}
