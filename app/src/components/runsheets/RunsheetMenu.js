import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { SHOW_ROUTES } from '../../constants/routes/show.js';
import { SYNC_ROUTES } from '../../constants/routes/sync.js';
import { useAction } from '../../hooks/useAction.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useOutline } from '../../hooks/useOutline.js';
import { useAbilities, useEditor, useProductionApi } from '../../hooks/useProduction.js';
import { useFeedback, useIsOffline } from '../../hooks/useStore.js';
import { countOf, NEEDS_CONNECTION } from '../../utils/wording.js';
import { Menu } from '../kit/index.js';
import RunsheetTitleSheet from './RunsheetTitleSheet.js';

/** What can be done with a whole runsheet. `children(open)` draws the button that opens it. */
export default function RunsheetMenu({ runsheet, onDeleted, children }) {
  const navigator = useNavigator();
  const editor = useEditor();
  const api = useProductionApi();
  const isOffline = useIsOffline();
  const { canEdit } = useAbilities();
  const { confirm, say } = useFeedback();
  const { steps, cueCount } = useOutline(runsheet.id);
  const [sheet, setSheet] = useState(null);

  const [duplicate] = useAction(async () => {
    const copy = await api.post(`/runsheets/${runsheet.id}/duplicate`, {});
    say(`Made “${copy.title}”`);
  });

  const [remove] = useAction(async () => {
    const message = `Its ${countOf(steps.length, 'beat')} and ${countOf(cueCount, 'cue')} go with it, for everyone.`;
    if (
      !(await confirm({
        title: `Delete “${runsheet.title}”?`,
        message,
        confirmLabel: 'Delete',
        isDestructive: true,
      }))
    )
      return;
    await editor.remove('runsheets', runsheet);
    onDeleted?.();
  });

  const items = [
    canEdit && { label: 'Rename', icon: Pencil, onPress: () => setSheet('rename') },
    canEdit && {
      label: 'Duplicate',
      icon: Copy,
      disabled: isOffline,
      hint: isOffline && NEEDS_CONNECTION,
      onPress: duplicate,
    },
    {
      label: 'Past runs',
      icon: Timer,
      onPress: () => navigator.open(SHOW_ROUTES.runs, { runsheetId: runsheet.id }),
    },
    {
      label: 'History',
      icon: RotateCcw,
      onPress: () => navigator.open(SYNC_ROUTES.history, { rowId: runsheet.id }),
    },
    canEdit && { label: 'Delete runsheet', icon: Trash, isDestructive: true, onPress: remove },
  ];

  return (
    <>
      {children(() => setSheet('menu'))}
      {sheet === 'menu' && (
        <Menu title={runsheet.title} items={items} onClose={() => setSheet(null)} />
      )}
      {sheet === 'rename' && (
        <RunsheetTitleSheet runsheet={runsheet} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
