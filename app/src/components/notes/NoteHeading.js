import { isAuthor } from '@wingcall/rules/notes/responses.js';
import Send from 'lucide-react-native/icons/send';
import { useDayTimes } from '../../hooks/company/useDayTimes.js';
import { useNameOf, useNamesOf } from '../../hooks/members/useNames.js';
import { useViewer } from '../../hooks/useProduction.js';
import { dotted } from '../../utils/wording.js';
import { Avatar, IconDisc, Stack, Text } from '../kit/index.js';

const DISC = 36;

/** Who a note is from and to, and when it was written. */
export default function NoteHeading({ note, lines }) {
  const namesOf = useNamesOf();
  const times = useDayTimes();
  const isOwn = isAuthor(useViewer(), note);
  const author = useNameOf(note.authorId);
  const to = `To ${namesOf(note.toUserIds, note.toDepartments)}`;

  return (
    <Stack row gap="gap">
      {isOwn ? (
        <IconDisc icon={Send} tone="blocking" size={DISC} />
      ) : (
        <Avatar name={author} size={DISC} />
      )}
      <Stack grow gap="none">
        <Text variant="small" bold numberOfLines={lines}>
          {isOwn ? to : author}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={lines}>
          {dotted(times.full(note.createdAt), !isOwn && to)}
        </Text>
      </Stack>
    </Stack>
  );
}
