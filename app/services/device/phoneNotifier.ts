import type * as ExpoNotifications from 'expo-notifications';
import type { NotifyPermission } from '../../stores/notificationsStore';
import type { Notifier } from './device';

const ANDROID_CHANNEL = 'map-updates';

function toPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotifyPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createPhoneNotifier(notifications: typeof ExpoNotifications): Notifier {
  // Without a handler, nothing shows while the app is in the foreground.
  notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  const createChannel = (): Promise<unknown> =>
    notifications.setNotificationChannelAsync(ANDROID_CHANNEL, {
      name: 'Map updates',
      importance: notifications.AndroidImportance.HIGH,
    });

  return {
    permission: async () => toPermission(await notifications.getPermissionsAsync()),

    async ask() {
      // Android shows its question only once the app has a channel.
      await createChannel();
      return toPermission(await notifications.requestPermissionsAsync());
    },

    async show({ code, title, body }) {
      await createChannel();
      await notifications.scheduleNotificationAsync({
        identifier: code,
        content: { title, body, data: { code } },
        trigger: { channelId: ANDROID_CHANNEL },
      });
    },

    onTap(listener) {
      const take = (response: ExpoNotifications.NotificationResponse | null): void => {
        if (!response) return;
        // Or the next launch would open the same map again.
        notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      };
      const subscription = notifications.addNotificationResponseReceivedListener(take);
      take(notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
