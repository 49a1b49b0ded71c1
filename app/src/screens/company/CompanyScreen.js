import { callStart } from '@wingcall/rules/company/callWording.js';
import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import NewsElsewhere from '../../components/company/NewsElsewhere.js';
import NextCallCard from '../../components/company/NextCallCard.js';
import FilesEntry from '../../components/files/FilesEntry.js';
import { Badge, Banner, IconButton, Row, Screen, Scroll } from '../../components/kit/index.js';
import NotesEntry from '../../components/notes/NotesEntry.js';
import ReportsEntry from '../../components/reports/ReportsEntry.js';
import AccountButton from '../../components/shell/AccountButton.js';
import TabHeader from '../../components/shell/TabHeader.js';
import { COMPANY_ROUTES } from '../../constants/routes/company.js';
import { MEMBER_ROUTES } from '../../constants/routes/members.js';
import { PRODUCTION_ROUTES } from '../../constants/routes/productions.js';
import { useOutlook } from '../../hooks/callTimes/useCalls.js';
import { useMembers } from '../../hooks/members/useMembers.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useProduction } from '../../hooks/useProduction.js';
import { countOf, dotted } from '../../utils/wording.js';

const MOST_CANCELLED_SHOWN = 3;

/** The Company tab: the viewer's next call, and what else waits for them. */
export default function CompanyScreen() {
  const navigator = useNavigator();
  const { timeZone, archived } = useProduction();
  const { next, soon, cancelled, unconfirmed, now } = useOutlook();
  const members = useMembers();

  return (
    <Screen>
      <TabHeader title="Company">
        <IconButton
          icon={Settings}
          label="Production settings"
          onPress={() => navigator.open(PRODUCTION_ROUTES.settings)}
        />
        <AccountButton />
      </TabHeader>
      <Scroll gap="sm">
        {archived && (
          <Banner
            icon={Archive}
            tone="soft"
            title="Archived"
            message="Nothing can be changed until an admin reopens this production."
          />
        )}
        {(next || !archived) && <NextCallCard call={next} now={now} />}
        {cancelled.length > 0 && (
          <Banner
            icon={CalendarX}
            tone="danger"
            title={`${countOf(cancelled.length, 'call')} cancelled`}
            message={cancelled
              .slice(0, MOST_CANCELLED_SHOWN)
              .map((call) => dotted(callStart(call, timeZone, now), call.title))
              .join('\n')}
          />
        )}
        <NewsElsewhere />
        <Row
          icon={CalendarClock}
          title="Call times"
          subtitle={
            unconfirmed.length > 0
              ? `${unconfirmed.length} to confirm`
              : `${soon.length || 'None'} in the week ahead`
          }
          trailing={<Badge count={unconfirmed.length} />}
          onPress={() => navigator.open(COMPANY_ROUTES.calls)}
        />
        <NotesEntry />
        <ReportsEntry />
        <FilesEntry />
        <Row
          icon={Users}
          tone="accent"
          title="Members"
          subtitle={members.length > 1 ? `${members.length} people` : 'Only you so far'}
          onPress={() => navigator.open(MEMBER_ROUTES.list)}
        />
      </Scroll>
    </Screen>
  );
}
