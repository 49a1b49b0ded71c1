import { departmentName } from '@wingcall/rules/departments.js';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useDepartments, useProductionApi, useTable } from '../../hooks/useProduction.js';
import { useRequest } from '../../hooks/useRequest.js';
import { useVenueTime } from '../../hooks/useVenueTime.js';
import { countOf, dotted, memberName } from '../../utils/wording.js';
import { EmptyState, List, Loaded, Stack, Text } from '../kit/index.js';

const MOVES = { next: 'GO', back: 'Back to', jump: 'Jump to' };

const WORDING = {
  next: ({ kind, beatId, beatTitle = 'a deleted beat' }) =>
    `${MOVES[kind]} ${beatId ? beatTitle : 'the top'}`,
  standby: ({ beatIds }) =>
    beatIds.length > 0 ? `Standby for ${countOf(beatIds.length, 'beat')}` : 'Standby cancelled',
  ready: (event, { departments }) =>
    `${event.departments.map((key) => departmentName(departments, key)).join(', ')} standing by`,
  hold: ({ reason }) => dotted('Hold', reason),
  resume: () => 'Resumed',
  mark: ({ text }) => dotted('Mark', text),
  end: () => 'Ended',
  handover: ({ callerId }, { members }) => `${memberName(members.get(callerId))} has the call`,
  linkLost: () => 'Caller’s link lost',
  linkBack: () => 'Caller’s link back',
};

/** Everything that happened in a run, with the time of each tap. */
export default function RunLog({ session }) {
  const api = useProductionApi();
  const { exactTime } = useVenueTime();
  const names = { departments: useDepartments(), members: useTable('members') };
  const request = useRequest(() => api.get(`/sessions/${session.id}/log`), session.id);

  const renderEvent = ({ item: event }) => (
    <Stack row gap="md">
      <Text variant="small" tone="muted">
        {exactTime(event.at)}
      </Text>
      <Text grow tone={event.type === 'next' && !event.ignored ? 'text' : 'muted'}>
        {dotted(WORDING[event.type](event, names), event.ignored && 'moved nobody')}
      </Text>
    </Stack>
  );

  return (
    <Loaded request={request}>
      {(log) => (
        <List
          data={log}
          keyExtractor={(event, index) => String(index)}
          renderItem={renderEvent}
          empty={<EmptyState icon={ScrollText} title="Nothing was called" />}
        />
      )}
    </Loaded>
  );
}
