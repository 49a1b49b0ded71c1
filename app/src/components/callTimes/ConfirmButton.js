import { awaitsConfirmation, hasConfirmed, isCalled } from '@wingcall/rules/company/calls.js';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useConfirmCalls } from '../../hooks/callTimes/useCalls.js';
import { useAbilities, useViewer } from '../../hooks/useProduction.js';
import { Button, Icon, Stack, Text } from '../kit/index.js';

/** Confirms a call, then says that it is confirmed. It shows nothing to those who are not called. */
export default function ConfirmButton({ call, now, ...props }) {
  const viewer = useViewer();
  const { canWrite } = useAbilities();
  const confirmCalls = useConfirmCalls();

  if (canWrite && awaitsConfirmation(call, viewer, now))
    return <Button icon={Check} title="Confirm" onPress={() => confirmCalls([call])} {...props} />;
  if (call.isCancelled || !isCalled(call, viewer) || !hasConfirmed(call, viewer)) return null;
  return (
    <Stack row gap="xs" role="status">
      <Icon icon={CircleCheck} tone="live" size={18} />
      <Text bold tone="live">
        Confirmed
      </Text>
    </Stack>
  );
}
