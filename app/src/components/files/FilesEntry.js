import Folder from 'lucide-react-native/icons/folder';
import { FILE_ROUTES } from '../../constants/routes/files.js';
import { useFolders, useLibrary } from '../../hooks/files/useLibrary.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { countOf } from '../../utils/wording.js';
import { Row } from '../kit/index.js';

/** The Company tab's way into Files. */
export default function FilesEntry() {
  const navigator = useNavigator();
  const files = useLibrary();
  const folders = useFolders();
  const where = folders.length > 0 ? ` in ${countOf(folders.length, 'folder')}` : '';
  return (
    <Row
      icon={Folder}
      tone="sound"
      title="Files"
      subtitle={
        files.length > 0 ? countOf(files.length, 'file') + where : 'Plans, photos and videos'
      }
      onPress={() => navigator.open(FILE_ROUTES.list)}
    />
  );
}
