import { isCalled, isOver } from '@wingcall/rules/company/calls.js';
import { isEditor } from '@wingcall/rules/roles.js';
import { addDays, dateInZone, instantInZone } from '@wingcall/rules/zones.js';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useState } from 'react';
import CalendarFeedSheet from '../../components/callTimes/CalendarFeedSheet.js';
import CallDetail from '../../components/callTimes/CallDetail.js';
import CallList from '../../components/callTimes/CallList.js';
import CallSheet from '../../components/callTimes/CallSheet.js';
import WeekStrip from '../../components/callTimes/WeekStrip.js';
import CompanyHeader from '../../components/company/CompanyHeader.js';
import {
  Button,
  EmptyState,
  HeaderButton,
  IconButton,
  Screen,
  Segments,
  Stack,
  TwoPane,
} from '../../components/kit/index.js';
import { COMPANY_ROUTES } from '../../constants/routes/company.js';
import { useCalls, useConfirmCalls, useOutlook } from '../../hooks/callTimes/useCalls.js';
import { useDraft } from '../../hooks/useKept.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useAbilities, useProduction, useViewer } from '../../hooks/useProduction.js';

const SCOPES = [
  { value: 'mine', label: 'Mine' },
  { value: 'everyone', label: 'Everyone' },
];

/** The calendar of calls from a chosen day on, with the chosen call beside it on a wide screen. */
export default function CallTimesScreen({ route, navigation }) {
  const navigator = useNavigator();
  const viewer = useViewer();
  const { timeZone, archived } = useProduction();
  const { canEdit } = useAbilities();
  const { isWide } = useLayout();
  const { now, unconfirmed } = useOutlook();
  const confirmCalls = useConfirmCalls();
  const all = useCalls();
  const [scope, setScope] = useDraft('calls-scope', isEditor(viewer) ? 'everyone' : 'mine');
  const [chosenDay, setChosenDay] = useState(null);
  const [form, setForm] = useState(null);
  const [isFeedOpen, setIsFeedOpen] = useState(false);

  const today = dateInZone(now, timeZone);
  const day = chosenDay ?? today;
  const startOf = (date) => instantInZone(date, '00:00', timeZone);
  const from = startOf(day);
  const inScope = useMemo(
    () => (scope === 'mine' ? all.filter((call) => isCalled(call, viewer)) : all),
    [all, scope, viewer]
  );
  // Last night's get-out stays at the top of today until it ends.
  const calls = useMemo(
    () => inScope.filter((call) => call.at >= from || (!chosenDay && !isOver(call, now))),
    [inScope, from, chosenDay, now]
  );
  const chosen =
    isWide &&
    (calls.find(({ id }) => id === route.params?.callId) ??
      calls.find((call) => chosenDay || !isOver(call, now)) ??
      calls[0]);

  function busyAmong(week) {
    const edges = [...week, addDays(week.at(-1), 1)].map(startOf);
    const inWeek = inScope.filter(({ at }) => at >= edges[0] && at < edges.at(-1));
    return week.filter((date, index) =>
      inWeek.some(({ at }) => at >= edges[index] && at < edges[index + 1])
    );
  }

  const handleOpen = useCallback(
    ({ id }) => {
      if (isWide) navigation.setParams({ callId: id });
      else navigator.open(COMPANY_ROUTES.call, { callId: id });
    },
    [isWide, navigation, navigator]
  );

  const handleNew = () => setForm({ day });

  const top = (
    <Stack>
      <Segments options={SCOPES} value={scope} onChange={setScope} />
      <WeekStrip
        day={day}
        today={today}
        busyAmong={busyAmong}
        onChange={(date) => setChosenDay(date === today ? null : date)}
      />
      {!chosenDay && unconfirmed.length > 1 && (
        <Button
          compact
          kind="secondary"
          icon={CheckCheck}
          title={`Confirm all ${unconfirmed.length} in the week ahead`}
          onPress={() => confirmCalls(unconfirmed)}
        />
      )}
    </Stack>
  );
  const whyNone = archived
    ? 'Go back through the weeks to see past calls.'
    : 'You will be told when your stage manager sets one.';
  const empty = (
    <EmptyState
      icon={CalendarClock}
      title={scope === 'mine' ? 'No calls ahead for you' : 'No calls ahead'}
      message={
        canEdit
          ? 'Say who is needed, when and where. They are told, and asked to confirm.'
          : whyNone
      }
    >
      {canEdit && <Button icon={Plus} title="Add a call" onPress={handleNew} />}
    </EmptyState>
  );

  return (
    <Screen fullWidth={Boolean(chosen)}>
      <CompanyHeader title="Call times">
        <IconButton icon={CalendarSync} label="Calendar feed" onPress={() => setIsFeedOpen(true)} />
        {canEdit && <HeaderButton icon={Plus} title="Call" label="New call" onPress={handleNew} />}
      </CompanyHeader>
      <TwoPane detail={chosen && <CallDetail key={chosen.id} call={chosen} onForm={setForm} />}>
        <CallList
          calls={calls}
          now={now}
          today={today}
          selectedId={chosen?.id}
          onOpen={handleOpen}
          ListHeaderComponent={top}
          ListEmptyComponent={empty}
        />
      </TwoPane>
      {form && <CallSheet {...form} onClose={() => setForm(null)} />}
      {isFeedOpen && <CalendarFeedSheet onClose={() => setIsFeedOpen(false)} />}
    </Screen>
  );
}
