import Ban from 'lucide-react-native/icons/ban';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { StyleSheet } from 'react-native';
import { CHAT_ROUTES } from '../../constants/routes/chat.js';
import { SPACE } from '../../constants/tokens.js';
import { useBlocks } from '../../hooks/chat/useBlocks.js';
import { useRoomSummaries } from '../../hooks/chat/useRoomSummaries.js';
import { useDayTimes } from '../../hooks/company/useDayTimes.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useAbilities } from '../../hooks/useProduction.js';
import { Button, List, Row, SectionLabel, Stack } from '../kit/index.js';
import ModerationNotices from './ModerationNotices.js';
import RoomRow from './RoomRow.js';
import StrandedWords from './StrandedWords.js';

const { compare } = new Intl.Collator();
const isCompany = ({ room }) => room.kind === 'company';
const isDirect = ({ room }) => room.kind === 'direct';
const lastTime = ({ last }) => (last ? Date.parse(last.createdAt) : 0);

const inListOrder = (a, b) =>
  isCompany(b) - isCompany(a) || lastTime(b) - lastTime(a) || compare(a.room.name, b.room.name);

const QUIET_LABEL = { id: 'quiet', label: 'Quiet so far' };

/** The company first, then rooms and direct conversations by their last message, then unused rooms. */
export default function RoomList({ selectedId, onNewDirect }) {
  const navigator = useNavigator();
  const times = useDayTimes();
  const { canWrite } = useAbilities();
  const blocks = useBlocks();
  const summaries = [...useRoomSummaries()].sort(inListOrder);

  const isUnderWay = (item) =>
    item.last || isCompany(item) || (isDirect(item) && item.id === selectedId);
  const underWay = summaries.filter(isUnderWay);
  const quiet = summaries.filter((item) => !isUnderWay(item) && !isDirect(item));

  return (
    <List
      data={quiet.length > 0 ? [...underWay, QUIET_LABEL, ...quiet] : underWay}
      getItemType={(item) => (item.room ? 'room' : 'label')}
      renderItem={({ item }) =>
        item.room ? (
          <RoomRow summary={item} times={times} isSelected={item.id === selectedId} />
        ) : (
          <SectionLabel title={item.label} />
        )
      }
      ListHeaderComponent={
        <>
          <StrandedWords />
          <ModerationNotices />
        </>
      }
      ListFooterComponent={
        <Stack style={styles.footer}>
          {canWrite && !underWay.some(isDirect) && (
            <Row
              icon={SquarePen}
              tone="accent"
              title="Write to one person"
              subtitle="Only the two of you can read it"
              onPress={onNewDirect}
            />
          )}
          {blocks.length > 0 && (
            <Button
              compact
              kind="quiet"
              icon={Ban}
              title={`Blocked people (${blocks.length})`}
              onPress={() => navigator.open(CHAT_ROUTES.blocked)}
            />
          )}
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACE.sm } });
