import { formatBytes } from '@wingcall/rules/files/media.js';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useDeleteRows } from '../../hooks/files/useDeleteRows.js';
import { useCanManage } from '../../hooks/files/useLibrary.js';
import { useShareItem } from '../../hooks/files/useShareFile.js';
import { useRowsWhere } from '../../hooks/useProduction.js';
import { restrictionOf } from '../../utils/fileWording.js';
import { countOf } from '../../utils/wording.js';
import { Menu } from '../kit/index.js';
import FileFieldSheet from './FileFieldSheet.js';

/** A file's menu, and the sheets that it leads to. */
export default function FileActions({ file, onDeleted, onClose }) {
  const canManage = useCanManage()(file);
  const tracks = useRowsWhere('tracks', 'fileId', file.id);
  const shareItem = useShareItem(file, onClose);
  const [field, setField] = useState(null);

  const alsoGoes =
    tracks.length > 0 ? `, along with ${countOf(tracks.length, 'track')} in Music` : '';
  const remove = useDeleteRows('files', [file], {
    name: file.name,
    message: `It goes for everyone${alsoGoes}, and cannot be brought back.`,
    onDeleted,
  });

  if (field) return <FileFieldSheet file={file} field={field} onClose={onClose} />;
  const edits = (name) => ({ staysOpen: true, onPress: () => setField(name) });
  const items = [
    shareItem,
    canManage && { label: 'Rename', icon: Pencil, ...edits('name') },
    canManage &&
      file.purpose === 'library' && { label: 'Move', icon: FolderInput, ...edits('folder') },
    canManage && {
      label: 'Who can see it',
      icon: Lock,
      hint: restrictionOf(file) || 'Everyone',
      ...edits('allowedRoles'),
    },
    canManage && { label: 'Delete', icon: Trash, isDestructive: true, onPress: remove },
  ];
  return (
    <Menu
      title={file.name}
      subtitle={formatBytes(file.sizeBytes)}
      items={items}
      onClose={onClose}
    />
  );
}
