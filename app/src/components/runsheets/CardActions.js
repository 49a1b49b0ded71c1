import { cueLabel } from '@wingcall/rules/runsheets/cardTypes.js';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { SYNC_ROUTES } from '../../constants/routes/sync.js';
import { useAction } from '../../hooks/useAction.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useDepartments, useEditor } from '../../hooks/useProduction.js';
import { useFeedback } from '../../hooks/useStore.js';
import { Menu } from '../kit/index.js';

/** An editor's menu for one card among its beat's `siblings`. */
export default function CardActions({ card, siblings, onClose }) {
  const navigator = useNavigator();
  const editor = useEditor();
  const { confirm } = useFeedback();
  const label = cueLabel(card, useDepartments());
  const [moveAfter] = useAction((order) => editor.move('cards', card, siblings[order]?.id ?? null));

  const [remove] = useAction(async () => {
    const question = {
      title: `Delete ${label}?`,
      message: 'It can be restored from the beat’s history.',
      confirmLabel: 'Delete',
      isDestructive: true,
    };
    if (await confirm(question)) await editor.remove('cards', card);
  });

  const items = [
    card.order > 0 && { label: 'Move up', icon: ArrowUp, onPress: () => moveAfter(card.order - 2) },
    card.order < siblings.length - 1 && {
      label: 'Move down',
      icon: ArrowDown,
      onPress: () => moveAfter(card.order + 1),
    },
    {
      label: 'History',
      icon: RotateCcw,
      onPress: () => navigator.open(SYNC_ROUTES.history, { rowId: card.id }),
    },
    { label: 'Delete card', icon: Trash, isDestructive: true, onPress: remove },
  ];
  return <Menu title={label} subtitle={card.text} items={items} onClose={onClose} />;
}
