import { isOver } from '@wingcall/rules/company/calls.js';
import { searchZones } from '@wingcall/rules/productions/zoneChoices.js';
import { MINUTE_MS } from '@wingcall/rules/time.js';
import { deviceTimeZone, timeInZone, zoneName } from '@wingcall/rules/zones.js';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useCalls } from '../../hooks/callTimes/useCalls.js';
import { useAction } from '../../hooks/useAction.js';
import { useNow } from '../../hooks/useNow.js';
import { useEditor, useProduction } from '../../hooks/useProduction.js';
import { useFeedback } from '../../hooks/useStore.js';
import { dotted } from '../../utils/wording.js';
import { EmptyState, List, Row, SearchField, Sheet } from '../kit/index.js';

/** Chooses the zone whose clocks every time in the production is shown by. */
export default function TimeZoneSheet({ onClose }) {
  const production = useProduction();
  const editor = useEditor();
  const { confirm } = useFeedback();
  const now = useNow(MINUTE_MS);
  const calls = useCalls();
  const [query, setQuery] = useState('');
  const current = production.timeZone;

  function isAgreed(zone) {
    // Two zones can agree today and differ once the clocks change.
    const nextCall = calls.find(
      (call) => !isOver(call, now) && timeInZone(call.at, zone) !== timeInZone(call.at, current)
    );
    if (!nextCall) return true;
    return confirm({
      title: `Change to ${zoneName(zone)}?`,
      message: `Calls keep their moment, so “${nextCall.title}” will read ${timeInZone(nextCall.at, zone)} instead of ${timeInZone(nextCall.at, current)}. Nobody is told, so check any that you set for the new venue.`,
      confirmLabel: 'Change',
    });
  }

  const [choose] = useAction(async (timeZone) => {
    if (!(await isAgreed(timeZone))) return;
    await editor.update('productions', production, { timeZone });
    onClose();
  });

  return (
    <Sheet tall title="Time zone" subtitle="Choose the venue’s." onClose={onClose}>
      <SearchField label="Search cities" value={query} onChange={setQuery} style={styles.search} />
      <List
        data={searchZones(query, [current, deviceTimeZone()])}
        keyExtractor={String}
        renderItem={({ item: zone }) => (
          <Row
            title={zoneName(zone)}
            subtitle={dotted(zone === current && 'In use', `${timeInZone(now, zone)} now`)}
            isSelected={zone === current}
            onPress={() => choose(zone)}
          />
        )}
        empty={
          <EmptyState
            icon={Globe}
            title="No such zone"
            message="Try the nearest large city, or a full name like Europe/Tallinn."
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: SPACE.md, marginTop: SPACE.sm } });
