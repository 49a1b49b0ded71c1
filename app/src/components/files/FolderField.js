import { folderNames, isWithin, tidyFolder } from '@wingcall/rules/files/folders.js';
import { useFolders } from '../../hooks/files/useLibrary.js';
import { Field, Picker } from '../kit/index.js';

const MOST_OFFERED = 40;

/** Chooses a folder, which then offers those inside it, or names a new one. */
export default function FolderField({ value, onChange, error }) {
  const path = tidyFolder(value);
  const nearby = useFolders().filter((folder) =>
    isWithin(path, folderNames(folder).slice(0, -1).join('/'))
  );
  const options = ['', ...nearby.slice(0, MOST_OFFERED)].map((folder) => ({
    value: folder,
    label: folderNames(folder).join(' / ') || 'No folder',
  }));

  return (
    <>
      <Field
        label="Folder"
        placeholder="Name a new folder"
        value={value}
        onChange={onChange}
        error={error}
      />
      {nearby.length > 0 && (
        <Picker label="Or choose one" options={options} value={path} onChange={onChange} />
      )}
    </>
  );
}
