import { formatDay, nearDayName } from '@wingcall/rules/company/dayWording.js';
import { dateInZone, zoneNameIfForeign } from '@wingcall/rules/zones.js';
import { useProduction } from '../../hooks/useProduction.js';
import { dotted } from '../../utils/wording.js';
import { List, SectionLabel, Stack } from '../kit/index.js';
import CallRow from './CallRow.js';

/** Calls under their days. A row works out its own day, so that only those in sight cost anything. */
export default function CallList({ calls, now, selectedId, onOpen, ...props }) {
  const { timeZone } = useProduction();
  const today = dateInZone(now, timeZone);

  function renderCall({ item: call, index }) {
    const date = dateInZone(call.at, timeZone);
    const earlier = calls[index - 1];
    const near = nearDayName(date, today);
    return (
      <Stack>
        {(!earlier || dateInZone(earlier.at, timeZone) !== date) && (
          <SectionLabel
            title={
              near ? dotted(near, formatDay(date, today)) : formatDay(date, today, 'dddd D MMM')
            }
            detail={zoneNameIfForeign(call.at, timeZone)}
            tone={date === today ? 'title' : 'muted'}
          />
        )}
        <CallRow
          call={call}
          now={now}
          isSelected={call.id === selectedId}
          onPress={() => onOpen(call)}
        />
      </Stack>
    );
  }

  return <List data={calls} renderItem={renderCall} {...props} />;
}
