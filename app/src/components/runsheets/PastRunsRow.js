import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet } from 'react-native';
import { SHOW_ROUTES } from '../../constants/routes/show.js';
import { SPACE } from '../../constants/tokens.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useRows } from '../../hooks/useProduction.js';
import { useVenueTime } from '../../hooks/useVenueTime.js';
import { Row } from '../kit/index.js';

/** The way from the Show tab to every run that has ended. */
export default function PastRunsRow() {
  const navigator = useNavigator();
  const { dayAndTime } = useVenueTime();
  const latest = useRows('sessions').findLast(({ endedAt }) => endedAt);

  return (
    <Row
      icon={Timer}
      tone="sound"
      title="Past runs"
      subtitle={
        latest ? `Latest ${dayAndTime(latest.startedAt ?? latest.createdAt)}` : 'Timings and logs'
      }
      onPress={() => navigator.open(SHOW_ROUTES.runs)}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { marginTop: SPACE.sm } });
