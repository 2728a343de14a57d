import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistStorage } from 'zustand/middleware';

/** The `storage` option of every persisted zustand store. */
export function createDeviceStorage<State>(): PersistStorage<State> | undefined {
  return createJSONStorage(() => AsyncStorage);
}
