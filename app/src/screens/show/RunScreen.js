import { SESSION_KINDS } from '@wingcall/rules/show/resources.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Header, Screen, Segments } from '../../components/kit/index.js';
import MissingScreen from '../../components/shell/MissingScreen.js';
import RunLog from '../../components/show/RunLog.js';
import RunTimings from '../../components/show/RunTimings.js';
import { SPACE } from '../../constants/tokens.js';
import { timeOfRun, usePastRuns } from '../../hooks/show/usePastRuns.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useRow } from '../../hooks/useProduction.js';
import { useVenueTime } from '../../hooks/useVenueTime.js';
import { optionsFrom } from '../../utils/options.js';
import { dotted } from '../../utils/wording.js';

const VIEWS = optionsFrom({ timings: 'Timings', log: 'Log' });

/** A past run's timings and its log. */
export default function RunScreen({ route }) {
  const navigator = useNavigator();
  const venueTime = useVenueTime();
  const { sessionId } = route.params;
  const row = useRow('sessions', sessionId);
  const session = usePastRuns().find(({ id }) => id === sessionId) ?? row;
  const [view, setView] = useState('timings');

  if (!session) return <MissingScreen noun="run" />;
  return (
    <Screen>
      <Header
        title={SESSION_KINDS[session.kind]}
        subtitle={dotted(venueTime.dayAndTime(timeOfRun(session)), session.title)}
        onBack={navigator.back}
      />
      <Segments options={VIEWS} value={view} onChange={setView} style={styles.views} />
      {view === 'log' ? <RunLog session={session} /> : <RunTimings session={session} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ views: { marginHorizontal: SPACE.md, marginTop: SPACE.gap } });
