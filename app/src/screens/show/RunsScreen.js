import { SESSION_KINDS } from '@wingcall/rules/show/resources.js';
import { elapsedSec } from '@wingcall/rules/show/timing.js';
import { formatDuration } from '@wingcall/rules/time.js';
import Timer from 'lucide-react-native/icons/timer';
import { EmptyState, Header, List, Row, Screen, Text } from '../../components/kit/index.js';
import { SHOW_ROUTES } from '../../constants/routes/show.js';
import { BAR_TEXT_SCALE } from '../../constants/tokens.js';
import { timeOfRun, usePastRuns } from '../../hooks/show/usePastRuns.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useRow, useTable } from '../../hooks/useProduction.js';
import { useVenueTime } from '../../hooks/useVenueTime.js';
import { dotted, memberName } from '../../utils/wording.js';

/** The performances and rehearsals that have ended, latest first: all, or one runsheet's. */
export default function RunsScreen({ route }) {
  const navigator = useNavigator();
  const venueTime = useVenueTime();
  const members = useTable('members');
  const runsheet = useRow('runsheets', route.params.runsheetId);
  const runs = usePastRuns().filter(({ runsheetId }) => !runsheet || runsheetId === runsheet.id);

  const renderRun = ({ item: run }) => (
    <Row
      icon={Timer}
      tone={run.kind === 'performance' ? 'title' : 'sound'}
      title={venueTime.dayAndTime(timeOfRun(run))}
      subtitle={dotted(
        SESSION_KINDS[run.kind],
        !runsheet && run.title,
        memberName(members.get(run.callerId))
      )}
      trailing={
        <Text tone="soft" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {formatDuration(Math.round(elapsedSec(run)), { withHours: true })}
        </Text>
      }
      onPress={() => navigator.open(SHOW_ROUTES.run, { sessionId: run.id })}
    />
  );

  return (
    <Screen>
      <Header title="Past runs" subtitle={runsheet?.title} onBack={navigator.back} />
      <List
        data={runs}
        renderItem={renderRun}
        empty={
          <EmptyState
            icon={Timer}
            title="No runs yet"
            message="Each performance and rehearsal leaves its timings and log here when it ends."
          />
        }
      />
    </Screen>
  );
}
