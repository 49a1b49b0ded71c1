import { useIsOffline } from '../../hooks/useStore.js';
import { NEEDS_CONNECTION } from '../../utils/wording.js';
import { Button, Text } from '../kit/index.js';

/** A button that the server must be in reach for, and says so when it is not. */
export default function OnlineButton(props) {
  const isOffline = useIsOffline();
  return (
    <>
      <Button disabled={isOffline} {...props} />
      {isOffline && (
        <Text variant="caption" tone="muted" centred>
          {NEEDS_CONNECTION}
        </Text>
      )}
    </>
  );
}
