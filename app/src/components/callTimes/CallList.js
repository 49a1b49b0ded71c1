import { formatDay, nearDayName } from '@wingcall/rules/company/dayWording.js';
import { dateInZone, zoneNameIfForeign } from '@wingcall/rules/zones.js';
import { memo, useState } from 'react';
import { useProduction } from '../../hooks/useProduction.js';
import { dotted } from '../../utils/wording.js';
import { List, SectionLabel, Stack } from '../kit/index.js';
import CallRow from './CallRow.js';

// Most visits are a glance at today, so rows far below it wait for the first scroll.
const DRAW_AHEAD = { atRest: 80, scrolling: 400 };

const CallItem = memo(function CallItem({ call, earlierAt, today, onOpen, ...row }) {
  const { timeZone } = useProduction();
  const date = dateInZone(call.at, timeZone);
  const near = nearDayName(date, today);
  return (
    <Stack>
      {(!earlierAt || dateInZone(earlierAt, timeZone) !== date) && (
        <SectionLabel
          title={near ? dotted(near, formatDay(date, today)) : formatDay(date, today, 'dddd D MMM')}
          detail={zoneNameIfForeign(call.at, timeZone)}
          tone={date === today ? 'title' : 'muted'}
        />
      )}
      <CallRow call={call} onPress={() => onOpen(call)} {...row} />
    </Stack>
  );
});

/** Calls under their days. A row works out its own day, so that only those in sight cost anything. */
export default function CallList({ calls, now, today, selectedId, onOpen, ...props }) {
  const [drawDistance, setDrawDistance] = useState(DRAW_AHEAD.atRest);
  const renderCall = ({ item, index }) => (
    <CallItem
      call={item}
      earlierAt={calls[index - 1]?.at}
      now={now}
      today={today}
      isSelected={item.id === selectedId}
      onOpen={onOpen}
    />
  );
  return (
    <List
      data={calls}
      renderItem={renderCall}
      drawDistance={drawDistance}
      onScroll={() => setDrawDistance(DRAW_AHEAD.scrolling)}
      {...props}
    />
  );
}
