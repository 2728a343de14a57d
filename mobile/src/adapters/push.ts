import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type {
  PermissionStatus,
  PushRegistration,
  PushService,
  ReceivedPush,
} from '@/shared/services';

/** Equals `defaultChannel` in app.config.ts, which receives every push that names no channel. */
const ANDROID_CHANNEL_ID = 'radar';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Android 13 reports `denied` before its first prompt, which only `canAskAgain` tells apart. */
function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  return !granted && canAskAgain ? 'undetermined' : status;
}

function getPermission(): Promise<PermissionStatus> {
  return Notifications.getPermissionsAsync().then(convertPermission, () => 'denied');
}

/** A request can pause the app on Android even without a prompt, and resuming registers again. */
async function requestPermission(): Promise<PermissionStatus> {
  const permission = await getPermission();
  if (permission !== 'undetermined') return permission;
  return convertPermission(await Notifications.requestPermissionsAsync());
}

async function registerDevice(): Promise<PushRegistration | null> {
  if (Platform.OS === 'android') {
    // Android 13 shows its permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: t('orders.push.channelName'),
      description: t('orders.push.channelDescription'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  if ((await requestPermission()) !== 'granted') return null;
  const deviceToken = await Notifications.getDevicePushTokenAsync();
  return { token: String(deviceToken.data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}

function subscribeToPushes(listener: (push: ReceivedPush) => void): () => void {
  function reportPush(notification: Notifications.Notification, wasTapped: boolean): void {
    const orderId = notification.request.content.data?.orderId;
    if (typeof orderId === 'string') listener({ orderId, wasTapped });
  }

  function reportTap({ notification }: Notifications.NotificationResponse): void {
    // The library keeps the last tap until it is cleared, so the next listener would get it again.
    Notifications.clearLastNotificationResponse();
    reportPush(notification, true);
  }

  // Without a handler, a push that arrives while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });
  const launchTap = Notifications.getLastNotificationResponse();
  const subscriptions = [
    Notifications.addNotificationReceivedListener((notification) =>
      reportPush(notification, false),
    ),
    Notifications.addNotificationResponseReceivedListener((tap) => {
      // The event of the tap that started the app can still be queued.
      const { identifier } = tap.notification.request;
      if (identifier !== launchTap?.notification.request.identifier) reportTap(tap);
    }),
  ];
  if (launchTap) reportTap(launchTap);
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export const devicePush: PushService = {
  // The token request rejects offline, and in an Android build without a Firebase configuration.
  register: () => registerDevice().catch(() => null),
  getPermission,
  onReceive: subscribeToPushes,
};
