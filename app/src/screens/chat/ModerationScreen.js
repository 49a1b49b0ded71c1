import { isAdmin } from '@wingcall/rules/roles.js';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet } from 'react-native';
import CaseCard from '../../components/chat/CaseCard.js';
import DecisionLog from '../../components/chat/DecisionLog.js';
import SilenceList from '../../components/chat/SilenceList.js';
import { EmptyState, Header, List, Screen, Segments } from '../../components/kit/index.js';
import MissingScreen from '../../components/shell/MissingScreen.js';
import { SPACE } from '../../constants/tokens.js';
import { useOpenCases } from '../../hooks/chat/useModeration.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useViewer } from '../../hooks/useProduction.js';

const VIEWS = [
  { value: 'queue', label: 'Queue', Body: Queue },
  { value: 'silenced', label: 'Silenced', Body: SilenceList },
  { value: 'log', label: 'Log', Body: DecisionLog },
];

function Queue() {
  return (
    <List
      data={useOpenCases()}
      renderItem={({ item }) => <CaseCard key={item.id} reports={item.reports} />}
      empty={
        <EmptyState
          icon={ShieldCheck}
          tone="live"
          title="Nothing to review"
          message="When someone reports a message, it waits here for an admin to decide."
        />
      }
    />
  );
}

/** For admins: reported messages, silenced members, and every decision so far. */
export default function ModerationScreen({ route, navigation }) {
  const navigator = useNavigator();
  const viewer = useViewer();
  const { value, Body } = VIEWS.find((view) => view.value === route.params.view) ?? VIEWS[0];

  if (!isAdmin(viewer)) return <MissingScreen noun="page" />;
  return (
    <Screen>
      <Header title="Moderation" subtitle="Only admins see this" onBack={navigator.back} />
      <Segments
        options={VIEWS}
        value={value}
        onChange={(view) => navigation.setParams({ view })}
        style={styles.segments}
      />
      <Body />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: SPACE.md, marginTop: SPACE.gap, marginBottom: SPACE.xs },
});
