import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecureStoreService } from '@/shared/services';

/** A backup that is restored to another iPhone does not carry the session with it. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecureStore: SecureStoreService = {
  getItem: (key) => getItemAsync(key, OPTIONS).catch(() => null),
  // After a failed write, the previous value would restore a session that has ended.
  setItem: (key, value) =>
    setItemAsync(key, value, OPTIONS).catch(() => deleteItemAsync(key, OPTIONS)),
  removeItem: (key) => deleteItemAsync(key, OPTIONS),
};
