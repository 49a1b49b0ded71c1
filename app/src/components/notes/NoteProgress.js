import { isAuthor, recipientsOf } from '@wingcall/rules/notes/responses.js';
import { useRows, useViewer } from '../../hooks/useProduction.js';
import { countOf, dotted, memberName } from '../../utils/wording.js';
import { Text } from '../kit/index.js';

/** One line on how far others have got with a note. */
export default function NoteProgress({ note }) {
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
  if (note.seq === 0)
    return (
      <Text variant="caption" tone="warning">
        Not sent yet
      </Text>
    );
  if (!progress) return null;
  return (
    <Text variant="caption" tone="muted">
      {progress}
    </Text>
  );
}
