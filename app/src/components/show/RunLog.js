import { departmentName } from '@wingcall/rules/departments.js';
import { counts } from '@wingcall/rules/show/asPlayed.js';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Redo2 from 'lucide-react-native/icons/redo-2';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SkipBack from 'lucide-react-native/icons/skip-back';
import Square from 'lucide-react-native/icons/square';
import StepForward from 'lucide-react-native/icons/step-forward';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useIsCramped } from '../../hooks/useLayout.js';
import { useDepartments, useProductionApi, useTable } from '../../hooks/useProduction.js';
import { useRequest } from '../../hooks/useRequest.js';
import { useVenueTime } from '../../hooks/useVenueTime.js';
import { logLines } from '../../utils/show/logLines.js';
import { countOf, dotted, memberName } from '../../utils/wording.js';
import { EmptyState, IconDisc, List, Loaded, Stack, Text } from '../kit/index.js';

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

const LOOKS = {
  next: { icon: Play, tone: 'live' },
  back: { icon: SkipBack, tone: 'accent' },
  jump: { icon: Redo2, tone: 'accent' },
  standby: { icon: BellRing, tone: 'muted' },
  ready: { icon: Check, tone: 'muted' },
  hold: { icon: Pause, tone: 'warning' },
  resume: { icon: StepForward, tone: 'warning' },
  mark: { icon: Flag, tone: 'blocking' },
  end: { icon: Square, tone: 'danger' },
  handover: { icon: ArrowRightLeft, tone: 'accent' },
  linkLost: { icon: WifiOff, tone: 'muted' },
  linkBack: { icon: Wifi, tone: 'muted' },
};

/** Everything that happened in a run, with the time of each tap. */
export default function RunLog({ session }) {
  const api = useProductionApi();
  const { exactTime } = useVenueTime();
  const isCramped = useIsCramped();
  const names = { departments: useDepartments(), members: useTable('members') };
  const request = useRequest(() => api.get(`/sessions/${session.id}/log`), session.id);

  function renderEvent({ item: event }) {
    const look = LOOKS[event.type === 'next' ? event.kind : event.type];
    const tone = counts(event) ? look.tone : 'muted';
    return (
      <Stack row={!isCramped} gap={isCramped ? 'none' : 'gap'}>
        <Stack row gap="gap">
          <Text variant="small" tone="muted">
            {exactTime(event.at)}
          </Text>
          <IconDisc icon={look.icon} tone={tone} size={30} />
        </Stack>
        <Text grow={!isCramped} tone={tone === 'muted' ? 'muted' : 'text'}>
          {dotted(WORDING[event.type](event, names), !counts(event) && 'moved nobody')}
        </Text>
      </Stack>
    );
  }

  return (
    <Loaded request={request}>
      {(log) => (
        <List
          data={logLines(log)}
          keyExtractor={(event, index) => String(index)}
          renderItem={renderEvent}
          empty={<EmptyState icon={ScrollText} title="Nothing was called" />}
        />
      )}
    </Loaded>
  );
}
