import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { SYNC_ROUTES } from '../../constants/routes/sync.js';
import { useLaterWeeks } from '../../hooks/callTimes/useCalls.js';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.js';
import { useAction } from '../../hooks/useAction.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useEditor } from '../../hooks/useProduction.js';
import { countOf } from '../../utils/wording.js';
import { Button, IconButton, Menu, Stack } from '../kit/index.js';

/** Edit, and the menu that copies, cancels, reinstates or deletes. `onForm` opens a `CallSheet`. */
export default function CallActions({ call, onForm, onDeleted }) {
  const navigator = useNavigator();
  const editor = useEditor();
  const ask = useConfirmedAction();
  const laterWeeks = useLaterWeeks(call);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const andLater = `and ${countOf(laterWeeks.length, 'later week')}`;

  const [setCancelled] = useAction(async (calls, isCancelled) => {
    for (const each of calls) await editor.update('call-times', each, { isCancelled });
  });

  const nameOf = (calls) => `“${call.title}”${calls.length > 1 ? ` ${andLater}` : ''}`;

  const handleCancel = (calls) =>
    ask(
      {
        title: `Cancel ${nameOf(calls)}?`,
        message: 'Those called are told, and it stays in the calendar marked as cancelled.',
        confirmLabel: 'Cancel call',
        cancelLabel: 'Keep it',
      },
      () => setCancelled(calls, true)
    );

  const handleDelete = (calls) =>
    ask(
      {
        title: `Delete ${nameOf(calls)}?`,
        message: 'It leaves the calendar. Anyone still expected is told that it is cancelled.',
        confirmLabel: 'Delete',
        cancelLabel: 'Keep it',
      },
      async () => {
        for (const each of [...calls].reverse()) await editor.remove('call-times', each);
        onDeleted?.();
      }
    );

  const forThisAndLater = (verb, item, handle) => [
    { ...item, label: `${verb} this call`, onPress: () => handle([call]) },
    laterWeeks.length > 0 && {
      ...item,
      label: `${verb} this ${andLater}`,
      onPress: () => handle([call, ...laterWeeks]),
    },
  ];
  const items = [
    { label: 'Copy to another day', icon: Copy, onPress: () => onForm({ original: call }) },
    {
      label: 'History',
      icon: RotateCcw,
      onPress: () => navigator.open(SYNC_ROUTES.history, { rowId: call.id }),
    },
    ...(call.isCancelled
      ? forThisAndLater('Reinstate', { icon: CalendarCheck }, (calls) => setCancelled(calls, false))
      : forThisAndLater('Cancel', { icon: CalendarX }, handleCancel)),
    ...forThisAndLater('Delete', { icon: Trash, isDestructive: true }, handleDelete),
  ];

  return (
    <Stack row>
      <Button
        grow
        compact
        kind="secondary"
        icon={Pencil}
        title="Edit call"
        onPress={() => onForm({ call })}
      />
      <IconButton icon={Ellipsis} label="Call options" onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && <Menu title={call.title} items={items} onClose={() => setIsMenuOpen(false)} />}
    </Stack>
  );
}
