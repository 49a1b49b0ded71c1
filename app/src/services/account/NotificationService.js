import { NOTIFICATION_KINDS } from '@wingcall/rules/PushGateway.js';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const tapOf = ({ notification }) => notification.request.content.data;

/** Android shows its permission prompt, and a push, only once there is a channel. */
async function openChannels() {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  for (const [kind, { name }] of Object.entries(NOTIFICATION_KINDS))
    await Notifications.setNotificationChannelAsync(kind, { name, importance });
}

/** The system's notifications. A permission is `granted`, `denied` or `undetermined`. */
export function createNotificationService() {
  let channels;
  const withChannels = () => (channels ??= openChannels());

  return {
    async permission() {
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      // Android 13 reports `denied` before it has ever asked.
      return status === 'denied' && canAskAgain ? 'undetermined' : status;
    },

    async askPermission() {
      await withChannels();
      return (await Notifications.requestPermissionsAsync()).status;
    },

    openSettings: () => Linking.openSettings(),

    /** While quiet, whatever arrives goes to the system's list with no banner or sound. */
    setQuiet: (isQuiet) =>
      Notifications.setNotificationHandler({
        handleNotification: async () => ({
          shouldShowBanner: !isQuiet,
          shouldPlaySound: !isQuiet,
          shouldShowList: true,
          shouldSetBadge: false,
        }),
      }),

    async show(payload) {
      await withChannels();
      await Notifications.scheduleNotificationAsync({
        identifier: payload.id,
        content: { title: payload.title, body: payload.body, data: payload, sound: true },
        trigger: { channelId: payload.kind },
      });
    },

    onTap(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        Notifications.clearLastNotificationResponse();
        listener(tapOf(response));
      });
      return () => subscription.remove();
    },

    /** The tap that came before anything was listening, such as the one that started the app. */
    takeEarlyTap() {
      const response = Notifications.getLastNotificationResponse();
      Notifications.clearLastNotificationResponse();
      return response && tapOf(response);
    },

    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  };
}
