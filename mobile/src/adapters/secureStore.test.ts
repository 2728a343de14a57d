import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { deviceSecureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  deleteItemAsync: jest.fn(async () => undefined),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(async () => undefined),
}));

it('treats an unreadable value as missing', async () => {
  jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt the value'));

  await expect(deviceSecureStore.getItem('session')).resolves.toBeNull();
});

it('stores a value for this device only', async () => {
  await deviceSecureStore.setItem('session', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'value', {
    keychainAccessible: 'this-device-only',
  });
});

it('removes the previous value when a write fails', async () => {
  jest.mocked(setItemAsync).mockRejectedValueOnce(new Error('Could not encrypt the value'));

  await deviceSecureStore.setItem('session', 'value');

  expect(deleteItemAsync).toHaveBeenCalledWith('session', expect.anything());
});
