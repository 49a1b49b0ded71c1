import { isAuthor } from '@wingcall/rules/notes/responses.js';
import Send from 'lucide-react-native/icons/send';
import { useWording } from '../../hooks/notes/useWording.js';
import { useViewer } from '../../hooks/useProduction.js';
import { dotted } from '../../utils/wording.js';
import { Avatar, IconDisc, Stack, Text } from '../kit/index.js';

const DISC = 36;

/** Who a note is from and to, and when it was written. */
export default function NoteHeading({ note, lines }) {
  const { nameOf, namesOf, timeOf } = useWording();
  const isOwn = isAuthor(useViewer(), note);
  const author = nameOf(note.authorId);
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
          {dotted(timeOf(note.createdAt), !isOwn && to)}
        </Text>
      </Stack>
    </Stack>
  );
}
