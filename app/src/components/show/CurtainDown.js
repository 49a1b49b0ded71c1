import Hand from 'lucide-react-native/icons/hand';
import { StyleSheet } from 'react-native';
import { SHOW_ROUTES } from '../../constants/routes/show.js';
import { SIZE } from '../../constants/tokens.js';
import { useLiveSessions } from '../../hooks/show/useLivePlace.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useRow } from '../../hooks/useProduction.js';
import { memberName } from '../../utils/wording.js';
import { Button, EmptyState, Header, Stack } from '../kit/index.js';
import RunTimings from './RunTimings.js';

/** Performance mode once the show has ended: its timings, and the way to a show that is still on. */
export default function CurtainDown({ run: { session, show } }) {
  const navigator = useNavigator();
  const runsheet = useRow('runsheets', session.runsheetId);
  const other = useLiveSessions().find(({ runsheetId }) => runsheetId === session.runsheetId);
  const otherCaller = useRow('members', other?.callerId);
  const follow = other && (
    <Button
      kind="go"
      title="Follow the live show"
      onPress={() => navigator.open(SHOW_ROUTES.performance, { sessionId: other.id })}
    />
  );

  if (other && !show.startedAt) {
    return (
      <EmptyState
        icon={Hand}
        title={`${memberName(otherCaller)} is calling`}
        message="Their show was already live. Any calls made here are kept in a log of their own, and moved nobody."
      >
        {follow}
        <Button kind="secondary" title="Leave" onPress={navigator.back} />
      </EmptyState>
    );
  }
  return (
    <Stack grow gap="none" style={styles.column}>
      <Header
        title={`The ${session.kind} has ended`}
        subtitle={runsheet?.title}
        onBack={navigator.back}
      />
      <RunTimings session={session}>{follow}</RunTimings>
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
});
