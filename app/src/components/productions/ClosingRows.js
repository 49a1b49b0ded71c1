import { isOver } from '@wingcall/rules/company/calls.js';
import { isAdmin } from '@wingcall/rules/roles.js';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Crown from 'lucide-react-native/icons/crown';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useCalls } from '../../hooks/callTimes/useCalls.js';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.js';
import { useExit } from '../../hooks/productions/useExit.js';
import { useAction } from '../../hooks/useAction.js';
import { useProduction, useProductionApi, useViewer } from '../../hooks/useProduction.js';
import { useIsOffline, useServices } from '../../hooks/useStore.js';
import { countOf, NEEDS_CONNECTION } from '../../utils/wording.js';
import { Row } from '../kit/index.js';
import DeleteProductionSheet from './DeleteProductionSheet.js';
import TransferSheet from './TransferSheet.js';

const archiveQuestion = (callsAhead) => ({
  title: 'Archive this production?',
  message: [
    'Everyone can still read it, and nobody can change it until an admin reopens it.',
    callsAhead > 0 &&
      `It still has ${countOf(callsAhead, 'call')} ahead. Archiving cancels none, and tells nobody.`,
  ]
    .filter(Boolean)
    .join(' '),
  confirmLabel: 'Archive',
  isDestructive: false,
});

const LEAVE = {
  title: 'Leave this production?',
  message:
    'It is cleared from your devices, with any change not yet sent. What you shared stays. You need an invite to come back.',
  confirmLabel: 'Leave',
};

/** Archive, transfer, leave and delete, for whoever may. All of them need the server. */
export default function ClosingRows() {
  const api = useProductionApi();
  const { archived, ownerId } = useProduction();
  const viewer = useViewer();
  const isOffline = useIsOffline();
  const ask = useConfirmedAction();
  const exit = useExit();
  const [sheet, setSheet] = useState(null);
  const [reopen, isReopening] = useAction(() => api.patch('', { archived: false }));
  const calls = useCalls();
  const { clock } = useServices();
  const countCallsAhead = () =>
    calls.filter((call) => !call.isCancelled && !isOver(call, clock.now())).length;
  const isOwner = viewer.userId === ownerId;

  const archiving = archived
    ? {
        icon: ArchiveRestore,
        title: 'Reopen production',
        subtitle: isReopening ? 'Reopening…' : 'Allow changes again',
        onPress: reopen,
      }
    : {
        icon: Archive,
        title: 'Archive production',
        subtitle: 'Keep it, read-only',
        onPress: () =>
          ask(archiveQuestion(countCallsAhead()), () => api.patch('', { archived: true })),
      };
  const rows = [
    isAdmin(viewer) && { ...archiving, tone: 'preset' },
    isOwner && {
      icon: Crown,
      title: 'Transfer ownership',
      subtitle: 'Needed before you can leave',
      onPress: () => setSheet('transfer'),
    },
    isOwner && {
      icon: Trash,
      tone: 'danger',
      title: 'Delete production',
      subtitle: 'For everyone, for good',
      onPress: () => setSheet('delete'),
    },
    !isOwner && {
      icon: LogOut,
      tone: 'danger',
      title: 'Leave production',
      subtitle: 'Take yourself out of the company',
      onPress: () => ask(LEAVE, () => exit(`/members/${viewer.userId}`)),
    },
  ];
  const whileOffline = isOffline && { disabled: true, subtitle: NEEDS_CONNECTION };

  return (
    <>
      {rows.filter(Boolean).map((row) => (
        <Row key={row.title} {...row} {...whileOffline} />
      ))}
      {sheet === 'transfer' && <TransferSheet onClose={() => setSheet(null)} />}
      {sheet === 'delete' && <DeleteProductionSheet onClose={() => setSheet(null)} />}
    </>
  );
}
