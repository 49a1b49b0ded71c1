import { pathNow } from '@wingcall/rules/files/folders.js';
import { folderTrail } from '../../utils/fileWording.js';
import { useEditor, useProductionId } from '../useProduction.js';
import { useActions, useFeedback, useStores } from '../useStore.js';
import { useLibrary } from './useLibrary.js';

/** Returns `upload(picked, { folder, allowedRoles })`. Each file follows a folder that is renamed meanwhile. */
export function useLibraryUpload(openFolder) {
  const productionId = useProductionId();
  const uploads = useActions('uploads');
  const editor = useEditor();
  const library = useLibrary();
  const { views } = useStores();
  const { say } = useFeedback();

  async function onUploaded(file) {
    const folder = pathNow(file.folder, library, views.getState()[productionId].tables.files);
    await editor.update('files', file, { folder });
    if (folder !== openFolder) say(`Uploaded to ${folderTrail(folder)}`);
  }
  return (picked, values) =>
    uploads.add(picked, { place: productionId, fields: { productionId, ...values }, onUploaded });
}
