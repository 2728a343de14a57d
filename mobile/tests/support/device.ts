import AsyncStorage from '@react-native-async-storage/async-storage';
import { http, HttpResponse } from 'msw';

import { apiServer } from './apiServer';

/** Fails every request, as in airplane mode, until `device.setIsOnline(true)`. */
export function disconnectDevice(device) {
  apiServer.use(http.all('*', () => (device.isOnline ? undefined : HttpResponse.error())));
  device.setIsOnline(false);
}

/** Returns all that AsyncStorage and the secure store hold, as one text. */
export async function readDeviceStorage(device) {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return JSON.stringify([...entries, ...device.secureItems]);
}
