import { reportTitle } from '@wingcall/rules/reports/templates.js';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { REPORT_ROUTES } from '../../constants/routes/reports.js';
import { SYNC_ROUTES } from '../../constants/routes/sync.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import { useSharePdf } from '../../hooks/reports/useSharePdf.js';
import { useAction } from '../../hooks/useAction.js';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useAbilities, useEditor, useRowsWhere } from '../../hooks/useProduction.js';
import { useIsOffline } from '../../hooks/useStore.js';
import { NEEDS_CONNECTION } from '../../utils/wording.js';
import { IconButton, Menu } from '../kit/index.js';
import SendOnSheet from './SendOnSheet.js';

/** What admins and stage managers can do with a report. The editor saves first, in `onOpen`. */
export default function ReportMenu({ report, isInEditor, onOpen, onDeleted }) {
  const navigator = useNavigator();
  const palette = usePalette();
  const editor = useEditor();
  const incidents = useRowsWhere('incidents', 'reportId', report.id);
  const isOffline = useIsOffline();
  const { canEdit } = useAbilities();
  const ask = useConfirmedAction();
  const [sharePdf, isSharing] = useSharePdf(report);
  const [sheet, setSheet] = useState(null);
  const title = reportTitle(report);

  const handleClose = () => setSheet(null);
  const [handleOpen] = useAction(async () => {
    await onOpen?.();
    setSheet('menu');
  });
  function handleDelete() {
    const message = report.publishedAt
      ? 'It goes from the app for everyone. Emails that have gone cannot be called back.'
      : 'The draft goes, with its timings and incidents.';
    const question = { title: `Delete “${title}”?`, message, confirmLabel: 'Delete' };
    ask(question, () => editor.remove('reports', report).then(() => onDeleted?.()));
  }

  const online = { disabled: isOffline, hint: isOffline && NEEDS_CONNECTION };
  const items = [
    canEdit &&
      !isInEditor && {
        label: report.publishedAt ? 'Make a correction' : 'Edit draft',
        icon: Pencil,
        onPress: () => navigator.open(REPORT_ROUTES.edit, { reportId: report.id }),
      },
    canEdit && { label: 'Send on as notes', icon: StickyNote, onPress: () => setSheet('notes') },
    { label: 'Share as PDF', icon: Share, ...online, onPress: sharePdf },
    incidents.some(({ isConfidential }) => isConfidential) && {
      label: 'PDF with confidential incidents',
      icon: Lock,
      ...online,
      onPress: () => sharePdf({ confidential: true }),
    },
    {
      label: 'History',
      icon: RotateCcw,
      onPress: () => navigator.open(SYNC_ROUTES.history, { rowId: report.id }),
    },
    canEdit && { label: 'Delete report', icon: Trash, isDestructive: true, onPress: handleDelete },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label="Report options" onPress={handleOpen}>
        {isSharing ? <ActivityIndicator aria-hidden color={palette.text} /> : undefined}
      </IconButton>
      {sheet === 'menu' && <Menu title={title} items={items} onClose={handleClose} />}
      {sheet === 'notes' && <SendOnSheet report={report} onClose={handleClose} />}
    </>
  );
}
