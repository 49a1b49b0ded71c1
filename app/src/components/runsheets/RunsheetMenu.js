import Copy from 'lucide-react-native/icons/copy';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { RUNSHEET_ROUTES } from '../../constants/routes/runsheets.js';
import { SHOW_ROUTES } from '../../constants/routes/show.js';
import { SYNC_ROUTES } from '../../constants/routes/sync.js';
import { useIsRunning } from '../../hooks/show/useLivePlace.js';
import { useAction } from '../../hooks/useAction.js';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useOutline } from '../../hooks/useOutline.js';
import { useAbilities, useEditor, useProductionApi } from '../../hooks/useProduction.js';
import { useFeedback, useIsOffline } from '../../hooks/useStore.js';
import { countOf, NEEDS_CONNECTION } from '../../utils/wording.js';
import ExportSheet from '../cueSheets/ExportSheet.js';
import { Menu } from '../kit/index.js';
import RunsheetTitleSheet from './RunsheetTitleSheet.js';

/**
 * What can be done with a whole runsheet. `children(open)` draws the button that opens it, and
 * `asked` is the view on screen, which printing starts from.
 */
export default function RunsheetMenu({ runsheet, asked, onLeave, children }) {
  const navigator = useNavigator();
  const editor = useEditor();
  const api = useProductionApi();
  const isOffline = useIsOffline();
  const { canEdit } = useAbilities();
  const { say, waitFor } = useFeedback();
  const ask = useConfirmedAction();
  const { steps, cueCount } = useOutline(runsheet.id);
  const isRunning = useIsRunning(runsheet.id);
  const [sheet, setSheet] = useState(null);

  const [duplicate] = useAction(async () => {
    const copy = await waitFor(api.post(`/runsheets/${runsheet.id}/duplicate`, {}));
    say(`Made “${copy.title}”`);
  });

  function handleDelete() {
    const message = `Its ${countOf(steps.length, 'beat')} and ${countOf(cueCount, 'cue')} go with it, for everyone.`;
    ask({ title: `Delete “${runsheet.title}”?`, message, confirmLabel: 'Delete' }, async () => {
      await editor.remove('runsheets', runsheet);
      onLeave?.();
    });
  }

  const unlessLive = { disabled: isRunning, hint: isRunning && 'End its live show first.' };
  const whenOnline = { disabled: isOffline, hint: isOffline && NEEDS_CONNECTION };
  const items = [
    onLeave && { label: 'All runsheets', icon: ListOrdered, onPress: onLeave },
    canEdit && {
      label: 'Import a cue sheet',
      icon: FileSpreadsheet,
      ...whenOnline,
      onPress: () => navigator.open(RUNSHEET_ROUTES.import, { runsheetId: runsheet.id }),
    },
    { label: 'Print or export', icon: Printer, ...whenOnline, onPress: () => setSheet('export') },
    canEdit && { label: 'Rename', icon: Pencil, onPress: () => setSheet('rename') },
    canEdit && { label: 'Duplicate', icon: Copy, ...whenOnline, onPress: duplicate },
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
    canEdit && {
      label: 'Delete runsheet',
      icon: Trash,
      isDestructive: true,
      ...unlessLive,
      onPress: handleDelete,
    },
  ];

  return (
    <>
      {children(() => setSheet('menu'))}
      {sheet === 'menu' && (
        <Menu title={runsheet.title} items={items} onClose={() => setSheet(null)} />
      )}
      {sheet === 'export' && (
        <ExportSheet runsheet={runsheet} asked={asked} onClose={() => setSheet(null)} />
      )}
      {sheet === 'rename' && (
        <RunsheetTitleSheet runsheet={runsheet} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
