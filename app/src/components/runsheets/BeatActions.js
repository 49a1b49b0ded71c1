import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { SYNC_ROUTES } from '../../constants/routes/sync.js';
import { useAction } from '../../hooks/useAction.js';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useOutline } from '../../hooks/useOutline.js';
import { useEditor, useProductionApi } from '../../hooks/useProduction.js';
import { useFeedback, useIsOffline } from '../../hooks/useStore.js';
import { countOf, NEEDS_CONNECTION } from '../../utils/wording.js';
import { Button, Menu } from '../kit/index.js';
import BeatPicker from './BeatPicker.js';
import BeatSheet from './BeatSheet.js';

/** An editor's menu for one beat, and the sheets that it leads to. */
export default function BeatActions({ beat, onAdded, onMerged, onDeleted, onClose }) {
  const { runsheetId } = beat;
  const navigator = useNavigator();
  const editor = useEditor();
  const api = useProductionApi();
  const isOffline = useIsOffline();
  const { say } = useFeedback();
  const ask = useConfirmedAction();
  const { steps, stepByBeatId } = useOutline(runsheetId);
  const [form, setForm] = useState(null);
  const [picker, setPicker] = useState(null);

  const [moveAfter] = useAction(async (afterId) => {
    await editor.move('beats', beat, afterId);
    onClose();
  });

  function handleMerge(kept) {
    if (kept.id === beat.id) return say('Choose another beat.', { tone: 'warning' });
    const question = {
      title: `Merge into “${kept.title}”?`,
      message: `The cues of “${beat.title}” move there and go on the same GO.`,
      confirmLabel: 'Merge',
      isDestructive: false,
    };
    return ask(question, async () => {
      await api.post(`/beats/${beat.id}/merge`, { intoId: kept.id });
      onClose();
      onMerged?.(kept);
      say(`Merged into “${kept.title}”`);
    });
  }

  function handleDelete() {
    const cardCount = stepByBeatId.get(beat.id)?.cards.length;
    const message = cardCount
      ? `Its ${countOf(cardCount, 'card')} will be deleted too.`
      : 'It has no cards.';
    ask({ title: `Delete “${beat.title}”?`, message, confirmLabel: 'Delete' }, async () => {
      await editor.remove('beats', beat);
      onDeleted?.();
    });
  }

  if (form)
    return <BeatSheet runsheetId={runsheetId} {...form} onAdded={onAdded} onClose={onClose} />;
  const picking = { runsheetId, nearBeatId: beat.id, onClose };
  if (picker === 'merge') {
    return (
      <BeatPicker
        {...picking}
        title={`Merge “${beat.title}”`}
        subtitle="Choose the beat that its cues should go with."
        onPick={handleMerge}
      />
    );
  }
  if (picker === 'move') {
    return (
      <BeatPicker
        title={`Move “${beat.title}”`}
        subtitle="Choose the beat that it should follow."
        onPick={({ id }) => moveAfter(id)}
        {...picking}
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

  const previousId = steps[stepByBeatId.get(beat.id)?.index - 1]?.beat.id ?? null;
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
    { label: 'Move to…', icon: ArrowUpDown, staysOpen: true, onPress: () => setPicker('move') },
    {
      label: 'Merge with…',
      icon: Merge,
      staysOpen: true,
      disabled: isOffline,
      hint: isOffline && NEEDS_CONNECTION,
      onPress: () => setPicker('merge'),
    },
    {
      label: 'History',
      icon: RotateCcw,
      onPress: () => navigator.open(SYNC_ROUTES.history, { rowId: beat.id }),
    },
    { label: 'Delete beat', icon: Trash, isDestructive: true, onPress: handleDelete },
  ];
  return <Menu title={beat.title} items={items} onClose={onClose} />;
}
