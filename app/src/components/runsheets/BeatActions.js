import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { SYNC_ROUTES } from '../../constants/routes/sync.js';
import { useAction } from '../../hooks/useAction.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useOutline } from '../../hooks/useOutline.js';
import { useEditor } from '../../hooks/useProduction.js';
import { useFeedback } from '../../hooks/useStore.js';
import { countOf } from '../../utils/wording.js';
import { Button, Menu } from '../kit/index.js';
import BeatPicker from './BeatPicker.js';
import BeatSheet from './BeatSheet.js';

/** An editor's menu for one beat, and the sheets that it leads to. */
export default function BeatActions({ beat, onDeleted, onClose }) {
  const { runsheetId } = beat;
  const navigator = useNavigator();
  const editor = useEditor();
  const { confirm } = useFeedback();
  const { steps, stepByBeatId } = useOutline(runsheetId);
  const [form, setForm] = useState(null);
  const [isMoving, setIsMoving] = useState(false);

  const [moveAfter] = useAction(async (afterId) => {
    await editor.move('beats', beat, afterId);
    onClose();
  });

  const [remove] = useAction(async () => {
    const cardCount = stepByBeatId.get(beat.id)?.cards.length;
    const message = cardCount
      ? `Its ${countOf(cardCount, 'card')} will be deleted too.`
      : 'It has no cards.';
    if (
      !(await confirm({
        title: `Delete “${beat.title}”?`,
        message,
        confirmLabel: 'Delete',
        isDestructive: true,
      }))
    )
      return;
    await editor.remove('beats', beat);
    onDeleted?.();
  });

  if (form) return <BeatSheet runsheetId={runsheetId} {...form} onClose={onClose} />;
  if (isMoving) {
    return (
      <BeatPicker
        title={`Move “${beat.title}”`}
        subtitle="Choose the beat that it should follow."
        runsheetId={runsheetId}
        nearBeatId={beat.id}
        onPick={({ id }) => moveAfter(id)}
        onClose={onClose}
      >
        <Button
          compact
          kind="secondary"
          icon={ArrowUpToLine}
          title="To the top"
          onPress={() => moveAfter(null)}
        />
      </BeatPicker>
    );
  }

  const previousId = steps[beat.order - 1]?.beat.id ?? null;
  const items = [
    { label: 'Edit beat', icon: Pencil, staysOpen: true, onPress: () => setForm({ beat }) },
    {
      label: 'Add a beat before',
      icon: ArrowUpToLine,
      staysOpen: true,
      onPress: () => setForm({ afterId: previousId }),
    },
    {
      label: 'Add a beat after',
      icon: ArrowDownToLine,
      staysOpen: true,
      onPress: () => setForm({ afterId: beat.id }),
    },
    { label: 'Move to…', icon: ArrowUpDown, staysOpen: true, onPress: () => setIsMoving(true) },
    {
      label: 'History',
      icon: RotateCcw,
      onPress: () => navigator.open(SYNC_ROUTES.history, { rowId: beat.id }),
    },
    { label: 'Delete beat', icon: Trash, isDestructive: true, onPress: remove },
  ];
  return <Menu title={beat.title} items={items} onClose={onClose} />;
}
