import { awaitsConfirmation, hasConfirmed, isCalled } from '@wingcall/rules/company/calls.js';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useConfirmCalls } from '../../hooks/callTimes/useCalls.js';
import { useIsUnsent } from '../../hooks/company/useUnsent.js';
import { useAbilities, useViewer } from '../../hooks/useProduction.js';
import { Button, Icon, Stack, Text } from '../kit/index.js';

/** Confirms a call, then says that it is confirmed. It shows nothing to those who are not called. */
export default function ConfirmButton({ call, now, ...props }) {
  const viewer = useViewer();
  const { canWrite } = useAbilities();
  const confirmCalls = useConfirmCalls();
  const isUnsent = useIsUnsent(({ rowId, body }) => rowId === call.id && body?.confirmVersion);
  const tone = isUnsent ? 'warning' : 'live';

  if (canWrite && awaitsConfirmation(call, viewer, now))
    return <Button icon={Check} title="Confirm" onPress={() => confirmCalls([call])} {...props} />;
  if (call.isCancelled || !isCalled(call, viewer) || !hasConfirmed(call, viewer)) return null;
  return (
    <Stack row role="status">
      <Icon icon={isUnsent ? CloudOff : CircleCheck} tone={tone} size={18} />
      <Stack gap="none">
        <Text bold tone={tone}>
          Confirmed
        </Text>
        {isUnsent && (
          <Text variant="caption" tone={tone}>
            Not sent yet
          </Text>
        )}
      </Stack>
    </Stack>
  );
}
