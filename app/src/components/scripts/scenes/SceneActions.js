import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BookOpen from 'lucide-react-native/icons/book-open';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { BOOK_ROUTES } from '../../../constants/routes/book.js';
import { SCRIPT_ROUTES } from '../../../constants/routes/scripts.js';
import { useDeleteRows } from '../../../hooks/files/useDeleteRows.js';
import { useNavigator } from '../../../hooks/useNavigator.js';
import { Menu } from '../../kit/index.js';
import MoveSceneSheet from './MoveSceneSheet.js';

/** An editor's menu for one scene. */
export default function SceneActions({ page, onDeleted, onClose }) {
  const { open } = useNavigator();
  const [isMoving, setIsMoving] = useState(false);

  const handleDelete = useDeleteRows('pages', [page], {
    name: page.scene,
    message:
      'Its cues and notes are kept, under “Needs placing”. The scene can be restored from History.',
    onDeleted,
  });

  if (isMoving) return <MoveSceneSheet page={page} onClose={onClose} />;
  const items = [
    {
      label: 'Read in the Book',
      icon: BookOpen,
      onPress: () => open(BOOK_ROUTES.tab, { pageId: page.id }),
    },
    {
      label: 'Add a scene after',
      icon: ArrowDownToLine,
      onPress: () => open(SCRIPT_ROUTES.scene, { afterId: page.id }),
    },
    { label: 'Move to…', icon: ArrowUpDown, staysOpen: true, onPress: () => setIsMoving(true) },
    { label: 'Delete scene', icon: Trash, isDestructive: true, onPress: handleDelete },
  ];
  return <Menu title={page.scene} items={items} onClose={onClose} />;
}
