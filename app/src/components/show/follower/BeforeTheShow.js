import { HOUR_MS } from '@wingcall/rules/time.js';
import { useIsWithin } from '../../../hooks/show/useIsWithin.js';
import { useRow, useRows } from '../../../hooks/useProduction.js';
import { useVenueTime } from '../../../hooks/useVenueTime.js';
import { memberName } from '../../../utils/wording.js';
import { Card, Text } from '../../kit/index.js';

/** Until the first GO: who is calling, and the last call that the company was given. */
export default function BeforeTheShow({ show }) {
  const { time } = useVenueTime();
  const caller = useRow('members', show.callerId);
  const call = useRows('company-calls').at(-1);
  const isTonights = useIsWithin(call && Date.parse(call.createdAt), HOUR_MS);
  return (
    <Card>
      {isTonights && (
        <Text variant="heading" tone="title">
          {call.text}, called at {time(call.createdAt)}
        </Text>
      )}
      <Text tone="soft">This screen moves when {memberName(caller)} gives the first GO.</Text>
    </Card>
  );
}
