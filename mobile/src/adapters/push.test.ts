import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { devicePush } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const removeSubscription = jest.fn();

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };

function buildNotification(data = { orderId: 'order-1' }) {
  return { request: { identifier: 'push-1', content: { data } } };
}

function subscribeListener() {
  const listener = jest.fn();
  devicePush.onReceive(listener);
  return listener;
}

function emitTap(notification) {
  library.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification });
}

beforeEach(() => {
  library.getPermissionsAsync.mockResolvedValue(UNDETERMINED);
  library.requestPermissionsAsync.mockResolvedValue(GRANTED);
  library.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'device-token' });
  library.getLastNotificationResponse.mockReturnValue(null);
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
  library.addNotificationReceivedListener.mockReturnValue({ remove: removeSubscription });
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove: removeSubscription });
});

describe('register', () => {
  it('returns the device token with its platform', async () => {
    expect(await devicePush.register()).toEqual({ token: 'device-token', platform: Platform.OS });
  });

  it('creates the channel before the prompt, on Android only', async () => {
    let channelIdsAtPrompt;
    library.requestPermissionsAsync.mockImplementation(async () => {
      channelIdsAtPrompt = library.setNotificationChannelAsync.mock.calls.map(([id]) => id);
      return GRANTED;
    });

    await devicePush.register();

    expect(channelIdsAtPrompt).toEqual(Platform.OS === 'android' ? ['radar'] : []);
  });

  it('does not request a permission that is already granted', async () => {
    library.getPermissionsAsync.mockResolvedValue(GRANTED);

    await devicePush.register();

    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('returns null when the user denies permission', async () => {
    library.requestPermissionsAsync.mockResolvedValue(DENIED);

    expect(await devicePush.register()).toBeNull();
  });

  it('returns null when the token request fails', async () => {
    library.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

    expect(await devicePush.register()).toBeNull();
  });
});

describe('getPermission', () => {
  it.each([
    ['granted', 'a granted permission', GRANTED],
    ['denied', 'a final refusal', DENIED],
    ['undetermined', 'Android 13 before its first prompt', { ...DENIED, canAskAgain: true }],
    ['denied', 'notifications switched off in Android', { ...GRANTED, status: 'denied' }],
  ])('reports %s for %s', async (expectedStatus, _description, permission) => {
    library.getPermissionsAsync.mockResolvedValue(permission);

    expect(await devicePush.getPermission()).toBe(expectedStatus);
  });

  it('reports denied when the system does not answer', async () => {
    library.getPermissionsAsync.mockRejectedValue(new Error('unavailable'));

    expect(await devicePush.getPermission()).toBe('denied');
  });
});

describe('onReceive', () => {
  it('reports a push that arrives while the app is open', () => {
    const listener = subscribeListener();

    library.addNotificationReceivedListener.mock.lastCall[0](buildNotification());

    expect(listener.mock.calls).toEqual([[{ orderId: 'order-1', wasTapped: false }]]);
  });

  it('shows a banner while the app is open', async () => {
    subscribeListener();

    const [handler] = library.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  it('reports a tap', () => {
    const listener = subscribeListener();

    emitTap(buildNotification());

    expect(listener.mock.calls).toEqual([[{ orderId: 'order-1', wasTapped: true }]]);
  });

  it.each([null, {}, { orderId: 7 }])('ignores a push with data %j', (data) => {
    const listener = subscribeListener();

    emitTap(buildNotification(data));

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports the tap that started the app once, even if its event follows', () => {
    library.getLastNotificationResponse.mockReturnValue({ notification: buildNotification() });
    const listener = subscribeListener();

    emitTap(buildNotification());

    expect(listener.mock.calls).toEqual([[{ orderId: 'order-1', wasTapped: true }]]);
  });

  it('does not repeat the tap that started the app for a later listener', () => {
    library.getLastNotificationResponse.mockReturnValue({ notification: buildNotification() });
    subscribeListener();

    expect(subscribeListener()).not.toHaveBeenCalled();
  });

  it('removes both subscriptions on unsubscribe', () => {
    devicePush.onReceive(jest.fn())();

    expect(removeSubscription).toHaveBeenCalledTimes(2);
  });
});
