import { groupBy } from '@wingcall/rules/collections.js';
import { StyleSheet } from 'react-native';
import { useNameOf } from '../../hooks/members/useNames.js';
import { useProductionApi } from '../../hooks/useProduction.js';
import { useRequest } from '../../hooks/useRequest.js';
import { gistOf } from '../../utils/chat/chatWording.js';
import { Button, Card, Chip, Stack, Text } from '../kit/index.js';
import Photo from './Photo.js';

const STANDINGS = {
  visible: { title: 'Still showing', tone: 'soft' },
  hidden: { title: 'Hidden until you decide', tone: 'warning' },
  deleted: { title: 'Since deleted by its sender', tone: 'soft' },
  removed: { title: 'Removed', tone: 'danger' },
};

function Neighbour({ message }) {
  const name = useNameOf(message.authorId);
  return (
    <Text variant="small" tone="muted">
      <Text variant="small" bold tone="muted">
        {name}:{' '}
      </Text>
      {gistOf(message)}
    </Text>
  );
}

const renderNeighbour = (message) => <Neighbour key={message.id} message={message} />;

/** A reported message in each wording that was reported, among the messages around it. */
export default function Evidence({ reports }) {
  const [first] = reports;
  const api = useProductionApi();
  const {
    data: context,
    failure,
    reload,
  } = useRequest(() => api.get(`/content-reports/${first.id}/context`), reports.length);
  const wordings = [...groupBy(reports, ({ text }) => text).keys()].filter(Boolean);

  return (
    <Stack>
      {context?.before.map(renderNeighbour)}
      <Card edge="danger">
        {first.fileId && <Photo fileId={first.fileId} style={styles.photo} />}
        {wordings.map((text, index) => (
          <Text key={text}>
            {index > 0 && <Text tone="muted">Then edited to: </Text>}
            {text}
          </Text>
        ))}
        {context && (
          <Stack row wrap gap="xs">
            <Chip {...STANDINGS[context.state]} />
            {context.editedAt > reports.at(-1).createdAt && <Chip title="Edited since" />}
          </Stack>
        )}
      </Card>
      {context?.after.map(renderNeighbour)}
      {failure && !context && (
        <Button compact kind="quiet" title="The context did not load. Retry" onPress={reload} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ photo: { height: 260 } });
