import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useDeleteRows } from '../../hooks/files/useDeleteRows.js';
import { useAction } from '../../hooks/useAction.js';
import { useEditor, useRows } from '../../hooks/useProduction.js';
import { Menu } from '../kit/index.js';
import NumberSheet from './NumberSheet.js';

/** An editor's menu for a number. */
export default function NumberActions({ number, onDeleted, onClose }) {
  const editor = useEditor();
  const numbers = useRows('numbers');
  const [isRenaming, setIsRenaming] = useState(false);
  const index = numbers.findIndex(({ id }) => id === number.id);

  const [moveAfter] = useAction((other) => editor.move('numbers', number, other?.id ?? null));
  const remove = useDeleteRows('numbers', [number], {
    name: number.title,
    message:
      'Its tracks go with it, including any hidden from your role, and cannot be brought back.',
    onDeleted,
  });

  if (isRenaming) return <NumberSheet number={number} onClose={onClose} />;
  const items = [
    { label: 'Rename', icon: Pencil, staysOpen: true, onPress: () => setIsRenaming(true) },
    index > 0 && { label: 'Move up', icon: ArrowUp, onPress: () => moveAfter(numbers[index - 2]) },
    numbers[index + 1] && {
      label: 'Move down',
      icon: ArrowDown,
      onPress: () => moveAfter(numbers[index + 1]),
    },
    { label: 'Delete number', icon: Trash, isDestructive: true, onPress: remove },
  ];
  return <Menu title={number.title} items={items} onClose={onClose} />;
}
