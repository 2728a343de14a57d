import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecureStoreService } from '@/shared/services';

export const deviceSecureStore: SecureStoreService = {
  getItem: (key) => getItemAsync(key).catch(() => null),
  setItem: (key, value) => setItemAsync(key, value),
  removeItem: (key) => deleteItemAsync(key),
};
