import { FILE_ROUTES } from '../../constants/routes/files.js';
import { useNavigator } from '../useNavigator.js';
import { useRowsWhere } from '../useProduction.js';

/** The newest PDF attached to the Book, as `{ name, open }`, if there is one. */
export function useScriptFile() {
  const navigator = useNavigator();
  const file = useRowsWhere('files', 'purpose', 'script').at(-1);
  return (
    file && {
      name: file.name,
      open: () => navigator.open(FILE_ROUTES.preview, { fileId: file.id }),
    }
  );
}
