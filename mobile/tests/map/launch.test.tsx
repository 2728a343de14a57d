import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { OFFLINE_CACHE_KEY } from '@/shared/api';
import { coarsenPosition, measureDistanceKm } from '@/shared/geo';
import { createFakeDevice, DEVICE_POSITION } from '@fakes/device';

import { getRequests } from '../support/apiServer';
import { renderApp } from '../support/renderApp';

describe('the first launch', () => {
  it('shows the listings around the device', async () => {
    await renderApp();

    expect(await screen.findByText('in this map area')).toBeOnTheScreen();
    expect(await screen.findByText('12 results')).toBeOnTheScreen();
  });

  it('measures distances from the exact device position', async () => {
    await renderApp();
    await screen.findByText('12 results');

    expect(getRequests('/listings/within').at(-1).body.origin).toEqual(DEVICE_POSITION);
  });

  it('does not store the exact device position', async () => {
    await renderApp();
    await screen.findByText('12 results');
    await waitFor(async () =>
      expect(await AsyncStorage.getItem(OFFLINE_CACHE_KEY)).toContain('"totalCount":12'),
    );

    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedEntries)).not.toContain(String(DEVICE_POSITION[0]));
  });

  it('stores distances from the rounded position only', async () => {
    await renderApp();
    await screen.findByText('12 results');
    await waitFor(async () =>
      expect(await AsyncStorage.getItem(OFFLINE_CACHE_KEY)).toContain('"totalCount":12'),
    );

    const { queries } = JSON.parse(await AsyncStorage.getItem(OFFLINE_CACHE_KEY)).clientState;
    const { pages } = queries
      .map(({ state }) => state.data)
      .find((data) => data.pages?.[0].totalCount === 12);
    const [{ lon, lat, distanceKm }] = pages[0].items;
    expect(distanceKm).toBe(measureDistanceKm(coarsenPosition(DEVICE_POSITION), [lon, lat]));
  });

  it('shows Germany for a device abroad', async () => {
    await renderApp({
      device: createFakeDevice({ locationResult: { status: 'located', position: [14.42, 50.08] } }),
    });

    expect(await screen.findByText('28 results')).toBeOnTheScreen();
    expect(screen.getByText('in Germany')).toBeOnTheScreen();
  });

  it('opens Settings from the banner when location is denied', async () => {
    const device = await renderApp({
      device: createFakeDevice({ locationResult: { status: 'denied' } }),
    });
    await screen.findByText('Location access is off');

    fireEvent.press(screen.getByRole('button', { name: 'Settings' }));

    expect(device.externalCalls).toEqual([{ target: 'settings' }]);
  });

  it('distinguishes disabled location services from a denied permission', async () => {
    await renderApp({ device: createFakeDevice({ locationResult: { status: 'servicesOff' } }) });

    expect(await screen.findByText('Location services are off')).toBeOnTheScreen();
  });

  it('shows the list in a build without a map', async () => {
    const device = createFakeDevice();
    device.services.MapView = null;

    await renderApp({ device });

    expect(await screen.findByText('Gewerbepark Dortmund')).toBeOnTheScreen();
    expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
  });
});
