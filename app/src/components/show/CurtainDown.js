import Hand from 'lucide-react-native/icons/hand';
import { StyleSheet } from 'react-native';
import { SHOW_ROUTES } from '../../constants/routes/show.js';
import { SIZE } from '../../constants/tokens.js';
import { useLiveSessions } from '../../hooks/show/useLivePlace.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useRow, useTable } from '../../hooks/useProduction.js';
import { memberName } from '../../utils/wording.js';
import { Button, EmptyState, Header, Stack } from '../kit/index.js';
import RunTimings from './RunTimings.js';

/** Performance mode once the show has ended: its timings, and the way to a show that is still on. */
export default function CurtainDown({ run: { session, lostCall } }) {
  const navigator = useNavigator();
  const runsheets = useTable('runsheets');
  const titleOf = ({ runsheetId }) => runsheets.get(runsheetId)?.title;
  const liveSessions = useLiveSessions();
  const other = liveSessions.find(({ runsheetId }) => runsheetId === session.runsheetId);
  const otherCaller = useRow('members', other?.callerId);
  const follow = liveSessions.map((live) => (
    <Button
      key={live.id}
      kind="go"
      title={live === other ? 'Follow the live show' : `Follow “${titleOf(live)}”`}
      onPress={() => navigator.open(SHOW_ROUTES.performance, { sessionId: live.id })}
    />
  ));

  if (other && lostCall) {
    return (
      <EmptyState
        icon={Hand}
        title={`${memberName(otherCaller)} is calling`}
        message="Everyone is following their show. What you called here is kept under Past runs."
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
        subtitle={titleOf(session)}
        onBack={navigator.back}
      />
      <RunTimings session={session}>{follow}</RunTimings>
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
});
