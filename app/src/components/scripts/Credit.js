import { useRow } from '../../hooks/useProduction.js';
import { useVenueTime } from '../../hooks/useVenueTime.js';
import { dotted, memberName } from '../../utils/wording.js';
import { Text } from '../kit/index.js';

/** Who saved a version or a draft, and when. */
export default function Credit({ of: { authorId, createdAt } }) {
  const { dayAndTime } = useVenueTime();
  const author = useRow('members', authorId);
  return (
    <Text variant="small" tone="muted">
      {dotted(dayAndTime(createdAt), authorId && memberName(author))}
    </Text>
  );
}
