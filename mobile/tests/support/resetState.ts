import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';

import { resetStores } from './stores';

// The cache's garbage collection timers would keep a worker alive for minutes after its last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  resetStores();
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.useRealTimers();
});
