import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { usePermissionNotice } from '../../hooks/account/usePermissionNotice.js';
import { usePreference } from '../../hooks/useKept.js';
import { useLayout } from '../../hooks/useLayout.js';
import { Button, Card, IconButton, Stack, Text } from '../kit/index.js';

/** Asks above the tabs, where a person first has a company to hear from. It can be put away. */
export default function PermissionStrip() {
  const notice = usePermissionNotice();
  const { isShort } = useLayout();
  const [isDismissed, setIsDismissed] = usePreference(
    notice?.isRefused ? 'dismissedPushWarning' : 'dismissedPushOffer'
  );
  if (!notice || isDismissed || isShort) return null;

  const { isRefused, title, message, action } = notice;
  const tone = isRefused ? 'warning' : 'accent';
  return (
    <Card role="status" tint={tone} style={styles.strip}>
      <Stack grow gap="none">
        <Text variant="small" bold tone={tone}>
          {title}
        </Text>
        <Text variant="caption" tone="soft">
          {message}
        </Text>
      </Stack>
      {action && <Button compact kind="secondary" title={action.label} onPress={action.run} />}
      <IconButton bare icon={X} label="Not now" onPress={() => setIsDismissed(true)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACE.md,
    marginVertical: SPACE.xs,
    paddingVertical: SPACE.sm,
    paddingRight: 0,
  },
});
