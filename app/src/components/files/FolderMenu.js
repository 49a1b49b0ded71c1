import { folderNames, isWithin, movedPath } from '@wingcall/rules/files/folders.js';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import Clock from 'lucide-react-native/icons/clock';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useDeleteRows } from '../../hooks/files/useDeleteRows.js';
import { useCanManage, useFileOrder, useLibrary } from '../../hooks/files/useLibrary.js';
import { useAbilities, useEditor } from '../../hooks/useProduction.js';
import { countOf } from '../../utils/wording.js';
import { Menu } from '../kit/index.js';
import FolderNameSheet from './FolderNameSheet.js';

/** What can be done with the open folder. Renaming or deleting one does so to the files in sight. */
export default function FolderMenu({ folder, onCreated, onRenamed, onDeleted, onClose }) {
  const editor = useEditor();
  const { canWrite } = useAbilities();
  const canManage = useCanManage();
  const { isNewestFirst, setIsNewestFirst } = useFileOrder();
  const inside = useLibrary().filter((file) => isWithin(file.folder, folder));
  const [sheet, setSheet] = useState('menu');
  const names = folderNames(folder);
  const canChange = names.length > 0 && inside.length > 0 && inside.every(canManage);

  async function handleRename(path) {
    for (const file of inside)
      await editor.update('files', file, { folder: movedPath(file.folder, folder, path) });
    onRenamed(path);
  }

  const remove = useDeleteRows('files', inside, {
    name: names.at(-1),
    message: `This deletes ${countOf(inside.length, 'file')} for everyone, and cannot be undone.`,
    onDeleted,
  });

  if (sheet === 'new')
    return (
      <FolderNameSheet title="New folder" parent={folder} onNamed={onCreated} onClose={onClose} />
    );
  if (sheet === 'rename') {
    const parent = names.slice(0, -1).join('/');
    return (
      <FolderNameSheet
        title="Rename folder"
        parent={parent}
        name={names.at(-1)}
        onNamed={handleRename}
        onClose={onClose}
      />
    );
  }
  const items = [
    canWrite && {
      label: 'New folder',
      icon: FolderPlus,
      staysOpen: true,
      onPress: () => setSheet('new'),
    },
    {
      label: isNewestFirst ? 'Sort by name' : 'Sort newest first',
      icon: isNewestFirst ? ArrowDownAZ : Clock,
      onPress: () => setIsNewestFirst(!isNewestFirst),
    },
    canChange && {
      label: 'Rename folder',
      icon: Pencil,
      staysOpen: true,
      onPress: () => setSheet('rename'),
    },
    canChange && { label: 'Delete folder', icon: Trash, isDestructive: true, onPress: remove },
  ];
  return <Menu title={names.at(-1) ?? 'Files'} items={items} onClose={onClose} />;
}
