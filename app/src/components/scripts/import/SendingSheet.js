import { Button, Progress, Sheet, Text } from '../../kit/index.js';

/** Covers the screen while a script is on its way to the server. */
export default function SendingSheet({ sending: { title, progress, cancel } }) {
  return (
    <Sheet
      title={title}
      onClose={cancel}
      footer={<Button kind="secondary" title="Cancel" onPress={cancel} />}
    >
      <Progress label={title} value={progress} />
      <Text tone="muted">
        {progress < 1 ? `Sending… ${Math.round(progress * 100)}%` : 'Sent. One moment…'}
      </Text>
    </Sheet>
  );
}
