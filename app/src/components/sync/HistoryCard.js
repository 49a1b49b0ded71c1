import { RESOURCES } from '@wingcall/rules/resources.js';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useAction } from '../../hooks/useAction.js';
import { useAbilities, useProductionApi, useRow } from '../../hooks/useProduction.js';
import { useFeedback } from '../../hooks/useStore.js';
import { useVenueTime } from '../../hooks/useVenueTime.js';
import { dotted, memberName } from '../../utils/wording.js';
import { Button, Card, Spread, Text } from '../kit/index.js';
import ValueList, { useReadableValues } from './ValueList.js';

/** Something deleted, or a value that lost to a later edit. */
export default function HistoryCard({ entry, onRestored }) {
  const api = useProductionApi();
  const { say } = useFeedback();
  const { canWrite } = useAbilities();
  const { dayAndTime } = useVenueTime();
  const { noun, describe } = RESOURCES[entry.kind];
  const wasDeleted = entry.reason !== 'conflict';
  const row = useRow(entry.kind, entry.rowId) ?? (wasDeleted && entry.values);
  const author = useRow('members', entry.authorId);
  const values = useReadableValues(entry.kind, entry.values, wasDeleted);
  const label = row && describe(row);

  const [restore, isRestoring] = useAction(async () => {
    await api.post(`/history/${entry.id}/restore`);
    say('Restored');
    onRestored();
  });

  return (
    <Card edge={wasDeleted ? 'danger' : 'warning'}>
      <Text bold>{dotted(`${wasDeleted ? 'Deleted' : 'Replaced in'} ${noun}`, label)}</Text>
      <ValueList values={values.filter(([, words]) => !wasDeleted || words !== label)} />
      <Spread>
        <Text variant="caption" tone="muted">
          {dotted(entry.authorId && memberName(author), dayAndTime(entry.at))}
        </Text>
        {entry.canRestore && canWrite && (
          <Button
            compact
            kind="secondary"
            icon={RotateCcw}
            title="Restore"
            isBusy={isRestoring}
            onPress={restore}
          />
        )}
      </Spread>
    </Card>
  );
}
