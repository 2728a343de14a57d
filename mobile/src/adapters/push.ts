import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushService } from '@/shared/services';

export const devicePush: PushService = {
  async register() {
    const { granted } = await Notifications.requestPermissionsAsync();
    if (!granted) return null;
    const deviceToken = await Notifications.getDevicePushTokenAsync();
    return { token: String(deviceToken.data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },
  async getPermission() {
    return (await Notifications.getPermissionsAsync()).status;
  },
  onReceive(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(
      ({ notification }) => {
        const orderId = notification.request.content.data?.orderId;
        if (typeof orderId === 'string') listener({ orderId, wasTapped: true });
      },
    );
    return () => subscription.remove();
  },
};
