import * as ExpoNotifications from 'expo-notifications';

import { i18n } from '@/i18n';

import type { NotificationPermission, Notifications, PushNotification, PushToken } from './types';

// Matches `defaultChannel` in app.config.ts.
const ANDROID_CHANNEL_ID = 'default';

// Android reports `denied` before the first request, so `canAskAgain` decides.
function toPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function toPushToken({ type, data }: ExpoNotifications.DevicePushToken): PushToken {
  return { token: data, platform: type === 'ios' ? 'ios' : 'android' };
}

function toPushNotification({ request }: ExpoNotifications.Notification): PushNotification {
  const link = request.content.data?.link;
  return { link: typeof link === 'string' ? link : null };
}

async function createAndroidChannel(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('settings:notifications.channelName'),
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

export function createNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows no permission prompt until a channel exists.
      await createAndroidChannel();
      const { granted } = await ExpoNotifications.requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },

    async getPushToken() {
      await createAndroidChannel();
      return toPushToken(await ExpoNotifications.getDevicePushTokenAsync());
    },

    addTokenListener(listener) {
      const subscription = ExpoNotifications.addPushTokenListener((token) => listener(toPushToken(token)));
      return () => subscription.remove();
    },

    addReceivedListener(listener) {
      const subscription = ExpoNotifications.addNotificationReceivedListener((notification) =>
        listener(toPushNotification(notification)),
      );
      return () => subscription.remove();
    },

    addOpenedListener(listener) {
      function handleResponse(response: ExpoNotifications.NotificationResponse): void {
        ExpoNotifications.clearLastNotificationResponse();
        listener(toPushNotification(response.notification));
      }
      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    async unregister() {
      ExpoNotifications.clearLastNotificationResponse();
      await ExpoNotifications.dismissAllNotificationsAsync();
      await ExpoNotifications.unregisterForNotificationsAsync();
    },
  };
}
