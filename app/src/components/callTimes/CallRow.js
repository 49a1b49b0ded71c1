import {
  awaitsConfirmation,
  hasConfirmed,
  isCalled,
  isOver,
} from '@wingcall/rules/company/calls.js';
import { movedLabel } from '@wingcall/rules/company/callWording.js';
import { isEditor } from '@wingcall/rules/roles.js';
import { timeInZone } from '@wingcall/rules/zones.js';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { useOverlaps } from '../../hooks/callTimes/useCalls.js';
import { useRoll } from '../../hooks/callTimes/useRoll.js';
import { useIsUnsent } from '../../hooks/company/useUnsent.js';
import { useIsCramped } from '../../hooks/useLayout.js';
import { useProduction, useTable, useViewer } from '../../hooks/useProduction.js';
import { dotted } from '../../utils/wording.js';
import { Chip, Row, Stack, Text } from '../kit/index.js';
import { callAudience } from './callAudience.js';

function rollChip({ confirmed, waiting }) {
  const called = confirmed.length + waiting.length;
  if (called === 0) return { title: 'Nobody is called', tone: 'warning' };
  return {
    title: `${confirmed.length} of ${called} confirmed`,
    tone: waiting.length > 0 ? 'soft' : 'live',
  };
}

function useChips(call, now) {
  const viewer = useViewer();
  const { timeZone, archived } = useProduction();
  const overlaps = useOverlaps(call);
  const roll = useRoll(call);
  const isUnsent = useIsUnsent(({ rowId }) => rowId === call.id) || call.seq === 0;
  const unsent = isUnsent && { title: 'Not sent yet', tone: 'warning' };

  if (call.isCancelled) return [{ title: 'Cancelled', tone: 'danger' }, unsent];
  if (isOver(call, now)) return [unsent];
  const isMine = isCalled(call, viewer);
  const moved = movedLabel(call, timeZone);
  const standing = isEditor(viewer)
    ? rollChip(roll)
    : isMine && hasConfirmed(call, viewer) && { title: 'Confirmed', tone: 'live', icon: Check };
  return [
    unsent,
    !archived &&
      awaitsConfirmation(call, viewer, now) && { title: 'Please confirm', tone: 'sound' },
    standing,
    moved && { title: moved, tone: 'warning' },
    overlaps.length > 0 && { title: 'Overlap', tone: 'danger', icon: TriangleAlert },
  ];
}

/** One call in the calendar list. */
export default function CallRow({ call, now, isSelected, onPress }) {
  const { timeZone, departments } = useProduction();
  const members = useTable('members');
  const chips = useChips(call, now).filter(Boolean);
  const isSpent = call.isCancelled || isOver(call, now);

  const isCramped = useIsCramped();
  const hours = (
    <Stack row={isCramped} gap={isCramped ? 'sm' : 'none'} style={styles.hours}>
      <Text bold tone={isSpent ? 'muted' : 'title'} style={call.isCancelled && styles.struck}>
        {timeInZone(call.at, timeZone)}
      </Text>
      {call.endsAt && (
        <Text variant="small" tone="muted">
          {isCramped && 'to '}
          {timeInZone(call.endsAt, timeZone)}
        </Text>
      )}
    </Stack>
  );

  return (
    <Row
      title={call.title}
      subtitle={dotted(call.place, callAudience(call, departments, members))}
      isSelected={isSelected}
      onPress={onPress}
      leading={!isCramped && hours}
      overline={isCramped && hours}
    >
      {chips.length > 0 && (
        <Stack row wrap gap="xs" style={styles.chips}>
          {chips.map((chip) => (
            <Chip key={chip.title} {...chip} />
          ))}
        </Stack>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  hours: { alignSelf: 'flex-start' },
  struck: { textDecorationLine: 'line-through' },
  chips: { marginTop: 6 },
});
