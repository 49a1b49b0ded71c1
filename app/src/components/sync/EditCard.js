import { RESOURCES } from '@wingcall/rules/resources.js';
import { useAction } from '../../hooks/useAction.js';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.js';
import { useCopy } from '../../hooks/useCopy.js';
import { useActions } from '../../hooks/useStore.js';
import { useVenueTime } from '../../hooks/useVenueTime.js';
import { dotted } from '../../utils/wording.js';
import { Button, Card, Stack, Text } from '../kit/index.js';
import ValueList, { useReadableValues } from './ValueList.js';

const VERBS = { create: 'New', update: 'Changed', delete: 'Deleted' };

/** An edit in the outbox. A refused one keeps its text, to try again, copy or discard. */
export default function EditCard({ entry }) {
  const { verb, kind, label, body, editedAt, refusal } = entry;
  const outbox = useActions('outbox');
  const values = useReadableValues(kind, body, verb === 'create');
  const isMove = verb === 'update' && values.length === 0;

  const [sendAgain] = useAction(() => outbox.sendAgain(entry));
  const copy = useCopy();
  const ask = useConfirmedAction();

  const handleCopy = () => copy(values.map(([, words]) => words).join('\n'), 'Text');
  const handleDiscard = () =>
    ask({ title: 'Discard this edit?', confirmLabel: 'Discard' }, () => outbox.discard(entry));

  return (
    <Card edge={refusal ? 'danger' : 'warning'}>
      <Text bold>{dotted(`${isMove ? 'Moved' : VERBS[verb]} ${RESOURCES[kind].noun}`, label)}</Text>
      <ValueList values={values} />
      <Text variant="caption" tone="muted">
        {useVenueTime().dayAndTime(editedAt)}
      </Text>
      {refusal && (
        <Stack gap="gap">
          <Text tone="danger">{refusal.message}</Text>
          <Stack row wrap>
            <Button compact title="Try again" onPress={sendAgain} />
            {values.length > 0 && (
              <Button compact kind="secondary" title="Copy text" onPress={handleCopy} />
            )}
            <Button compact kind="quiet" title="Discard" onPress={handleDiscard} />
          </Stack>
        </Stack>
      )}
    </Card>
  );
}
