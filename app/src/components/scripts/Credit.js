import { formatInZone, zoneNameIfForeign } from '@wingcall/rules/zones.js';
import { useProduction, useRow } from '../../hooks/useProduction.js';
import { dotted, memberName } from '../../utils/wording.js';
import { Text } from '../kit/index.js';

/** Who saved a version or a draft, and when. */
export default function Credit({ of: { authorId, createdAt } }) {
  const { timeZone } = useProduction();
  const author = useRow('members', authorId);
  return (
    <Text variant="small" tone="muted">
      {dotted(
        formatInZone(createdAt, timeZone, 'ddd D MMM, HH:mm'),
        zoneNameIfForeign(createdAt, timeZone),
        authorId && memberName(author)
      )}
    </Text>
  );
}
