import { trackName } from '@wingcall/rules/music/tracks.js';
import FileUp from 'lucide-react-native/icons/file-up';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useDeleteRows } from '../../hooks/files/useDeleteRows.js';
import { useShareItem } from '../../hooks/files/useShareFile.js';
import { useTrackAudio } from '../../hooks/music/useTrackAudio.js';
import { useAction } from '../../hooks/useAction.js';
import { useAbilities } from '../../hooks/useProduction.js';
import { useIsOffline } from '../../hooks/useStore.js';
import { restrictionOf } from '../../utils/fileWording.js';
import { NEEDS_CONNECTION } from '../../utils/wording.js';
import FileFieldSheet from '../files/FileFieldSheet.js';
import { Menu } from '../kit/index.js';
import TrackSheet from './TrackSheet.js';

/** A track's menu, and the sheets that it leads to. */
export default function TrackActions({ track, file, onClose }) {
  const audio = useTrackAudio(track.numberId);
  const isOffline = useIsOffline();
  const { canEdit } = useAbilities();
  const shareItem = useShareItem(file, onClose);
  const [sheet, setSheet] = useState('menu');

  const remove = useDeleteRows('tracks', [track], {
    name: trackName(track),
    message: 'It goes from everyone’s devices, and cannot be brought back.',
  });

  const [replace] = useAction(async () => {
    const picked = await audio.pick();
    if (!picked) return;
    audio.replace(track, picked);
    onClose();
  });

  if (sheet === 'edit')
    return <TrackSheet numberId={track.numberId} track={track} onClose={onClose} />;
  if (sheet === 'roles')
    return <FileFieldSheet file={file} field="allowedRoles" onClose={onClose} />;
  const edits = [
    {
      label: 'Change kind or label',
      icon: Pencil,
      staysOpen: true,
      onPress: () => setSheet('edit'),
    },
    {
      label: 'Replace audio',
      icon: FileUp,
      disabled: isOffline,
      hint: isOffline && NEEDS_CONNECTION,
      staysOpen: true,
      onPress: replace,
    },
    {
      label: 'Who can see it',
      icon: Lock,
      hint: restrictionOf(file) || 'Everyone',
      staysOpen: true,
      onPress: () => setSheet('roles'),
    },
    { label: 'Delete track', icon: Trash, isDestructive: true, onPress: remove },
  ];
  return (
    <Menu
      title={trackName(track)}
      subtitle={file.name}
      items={[shareItem, ...(canEdit ? edits : [])]}
      onClose={onClose}
    />
  );
}
