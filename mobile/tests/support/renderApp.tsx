import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { Providers } from '@/bootstrap/Providers';
import { createFakeDevice } from '@fakes/device';
import { SCREEN_SIZE } from '@fakes/FakeMapView';

import './apiServer';
import { resetStores } from './stores';

configure({ asyncUtilTimeout: 60_000 });

beforeEach(() => {
  // The app runs on real timers and requests, so most updates happen outside `act`, as on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Starts the app with its real routes on a fake device, in English. */
export async function renderApp({ path = '/', device = createFakeDevice() } = {}) {
  render(
    <Providers services={device.services}>
      <ExpoRoot context={getMockContext('mobile/app')} location={path} />
    </Providers>,
  );
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  if (path === '/') await layOutMap();
  return device;
}

/** Jest has no layout pass. Call this after navigating to the map from another first screen. */
export async function layOutMap() {
  fireEvent(await screen.findByTestId('map-page'), 'layout', {
    nativeEvent: { layout: SCREEN_SIZE },
  });
}

/** Kills the app and starts it again. Only AsyncStorage and `device` keep their state. */
export async function restartApp(options: Parameters<typeof renderApp>[0]) {
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  screen.unmount();
  resetStores();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(storedEntries);
  return renderApp(options);
}
