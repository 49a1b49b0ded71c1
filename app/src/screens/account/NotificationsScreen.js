import { NOTIFICATION_KINDS } from '@wingcall/rules/PushGateway.js';
import BellOff from 'lucide-react-native/icons/bell-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet, View } from 'react-native';
import NotificationSwitch from '../../components/account/NotificationSwitch.js';
import PermissionBanner from '../../components/account/PermissionBanner.js';
import { Banner, Card, Header, Screen, Scroll, Stack, Text } from '../../components/kit/index.js';
import { SPACE } from '../../constants/tokens.js';
import { useIsCramped } from '../../hooks/useLayout.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useIsOffline, useServices } from '../../hooks/useStore.js';
import { NEEDS_CONNECTION } from '../../utils/wording.js';

const CHANNELS = ['push', 'email'];

/** Which kinds of news reach the person by push, and which by email. */
export default function NotificationsScreen() {
  const navigator = useNavigator();
  const { pushGateway } = useServices();
  const isCramped = useIsCramped();
  const columns = isCramped ? [] : CHANNELS;
  const isOffline = useIsOffline();

  return (
    <Screen>
      <Header title="Notifications" subtitle="For all your devices" onBack={navigator.back} />
      <Scroll gap="sm">
        {isOffline && (
          <Banner icon={CloudOff} title={NEEDS_CONNECTION} message="Reconnect to change these." />
        )}
        {!pushGateway && (
          <Banner
            icon={BellOff}
            title="Push is not set up"
            message="This Wingcall has no push service, so approvals and call changes will not arrive as notifications. Everything shows in the open app, and email works."
          />
        )}
        <PermissionBanner />
        <Stack row aria-hidden style={styles.heads}>
          {columns.map((channel) => (
            <Text
              key={channel}
              variant="label"
              tone="muted"
              centred
              maxFontSizeMultiplier={1.2}
              style={styles.column}
            >
              {channel}
            </Text>
          ))}
        </Stack>
        {Object.entries(NOTIFICATION_KINDS).map(([kind, { name, hint, channels }]) => (
          <Card key={kind}>
            <Stack row>
              <Stack grow gap="none">
                <Text bold>{name}</Text>
                <Text variant="caption" tone="muted">
                  {hint}
                </Text>
              </Stack>
              {columns.map((channel) => (
                <View key={channel} style={styles.column}>
                  {channels.includes(channel) && (
                    <NotificationSwitch kind={kind} channel={channel} disabled={isOffline} />
                  )}
                </View>
              ))}
            </Stack>
            {isCramped &&
              channels.map((channel) => (
                <NotificationSwitch
                  key={channel}
                  isNamed
                  kind={kind}
                  channel={channel}
                  disabled={isOffline}
                />
              ))}
          </Card>
        ))}
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heads: { justifyContent: 'flex-end', paddingTop: SPACE.sm, paddingRight: SPACE.md },
  column: { width: 56, alignItems: 'center' },
});
