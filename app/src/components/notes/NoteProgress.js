import { isAuthor, recipientsOf } from '@wingcall/rules/notes/responses.js';
import { useIsUnsent } from '../../hooks/company/useUnsent.js';
import { useRows, useViewer } from '../../hooks/useProduction.js';
import { countOf, dotted, memberName } from '../../utils/wording.js';
import { Stack, Text } from '../kit/index.js';
import NoteStatusChip from './NoteStatusChip.js';

/** A note's status, and how far others have got with it. */
export default function NoteProgress({ note, hideStatus }) {
  const viewer = useViewer();
  const members = useRows('members');
  const statusOf = ({ userId }) => note.responses[userId]?.status ?? 'open';
  const doers = members.filter((member) => member !== viewer && statusOf(member) === 'done');
  const recipients = isAuthor(viewer, note) ? recipientsOf(note, members) : [];
  const answered = recipients.filter((member) => statusOf(member) !== 'open');

  const progress = dotted(
    recipients.length > 0 && `${answered.length} of ${recipients.length} acknowledged`,
    doers.length === 1 && `Done by ${memberName(doers[0])}`,
    doers.length > 1 && `Done by ${countOf(doers.length, 'person', 'people')}`
  );
  const isUnsent =
    useIsUnsent(({ rowId, body }) => rowId === note.id && !body?.isRead) || note.seq === 0;

  if (hideStatus && !isUnsent && !progress) return null;
  return (
    <Stack row wrap>
      {!hideStatus && <NoteStatusChip status={note.status} />}
      <Text variant="caption" tone={isUnsent ? 'warning' : 'muted'}>
        {isUnsent ? 'Not sent yet' : progress}
      </Text>
    </Stack>
  );
}
