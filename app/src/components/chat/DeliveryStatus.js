import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useActions, useIsOffline } from '../../hooks/useStore.js';
import { Button, Stack, Text } from '../kit/index.js';

/** Under one's own message: sending, sent, or why not. */
export default function DeliveryStatus({ message, times }) {
  const { queued } = message;
  const { retry } = useActions('chatQueue');
  const waiting = useIsOffline() ? 'Sends when you are back online' : 'Sending…';

  if (!queued?.problem) {
    return (
      <Text variant="caption" tone="muted" style={styles.status}>
        {queued ? waiting : `Sent · ${times.time(message.createdAt)}`}
      </Text>
    );
  }
  return (
    <Stack row gap="none">
      <Text role="alert" variant="caption" tone="danger" grow style={styles.status}>
        Not sent. {queued.problem}
      </Text>
      <Button compact kind="quiet" title="Try again" onPress={() => retry(queued)} />
    </Stack>
  );
}

const styles = StyleSheet.create({ status: { textAlign: 'right', paddingTop: SPACE.xs } });
