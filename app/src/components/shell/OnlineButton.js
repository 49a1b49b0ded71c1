import { useIsOffline } from '../../hooks/useStore.js';
import { NEEDS_CONNECTION } from '../../utils/wording.js';
import { Button, Stack, Text } from '../kit/index.js';

/** A button for something that cannot wait in the outbox. It says so while offline. */
export default function OnlineButton({ disabled, ...props }) {
  const isOffline = useIsOffline();
  return (
    <Stack gap="xs">
      <Button {...props} disabled={disabled || isOffline} />
      {isOffline && (
        <Text centred variant="caption" tone="muted">
          {NEEDS_CONNECTION}
        </Text>
      )}
    </Stack>
  );
}
