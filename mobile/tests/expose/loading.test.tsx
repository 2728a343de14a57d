import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';

import { http, OFFLINE_CACHE_KEY } from '@/shared/api';
import { createFakeDevice } from '@fakes/device';

import { failRoute } from '../support/apiServer';
import { buildListing } from '../support/buildListing';
import { renderExpose } from '../support/listings';
import { renderApp, restartApp } from '../support/renderApp';
import { renderSignedInApp } from '../support/session';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
}));

const PARK = buildListing('park-0');
const PARK_PATH = '/listing/park-0';

/** Without a path, the router asks the system: expo-linking on iOS, and React Native on Android. */
function launchWithUrl(url) {
  getLinkingURL.mockReturnValue(url);
  Linking.getInitialURL.mockResolvedValue(url);
  return renderApp({ path: null });
}

function findParkHeading() {
  return screen.findByRole('heading', { name: PARK.name });
}

describe('a link that starts the app', () => {
  it('opens the exposé', async () => {
    await launchWithUrl('lagepunkt://listing/park-0');

    expect(await findParkHeading()).toBeOnTheScreen();
  });

  it('leads back to the map', async () => {
    await renderExpose(PARK);

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByTestId('map-page')).toBeOnTheScreen();
  });

  it('explains an unknown listing', async () => {
    await renderApp({ path: '/listing/park-999' });

    expect(await screen.findByText('Exposé not found')).toBeOnTheScreen();
  });

  it.each(['..%2Faccount', 'park-0%20x', 'within', 'a'.repeat(65)])(
    'sends no request for the invalid id %s',
    async (listingId) => {
      const requestSpy = jest.spyOn(http, 'request');

      await renderApp({ path: `/listing/${listingId}` });

      expect(await screen.findByText('Exposé not found')).toBeOnTheScreen();
      expect(requestSpy).not.toHaveBeenCalledWith(expect.objectContaining({ method: 'GET' }));
    },
  );
});

describe('a withdrawn listing', () => {
  it('is marked', async () => {
    await renderExpose({ ...PARK, status: 'withdrawn' });

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });

  it('offers no contact', async () => {
    await renderExpose({ ...PARK, status: 'withdrawn' });

    expect(screen.queryByText(/^Contacts?$/)).toBeNull();
  });
});

describe('an exposé that cannot be loaded', () => {
  it('loads after a retry', async () => {
    const endFailure = failRoute('get', '/listings/:id');
    await renderApp({ path: PARK_PATH });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });

    endFailure();
    fireEvent.press(retryButton);

    expect(await findParkHeading()).toBeOnTheScreen();
  });

  it('loads by itself once the device is online', async () => {
    const endFailure = failRoute('get', '/listings/:id');
    const device = await renderApp({
      path: PARK_PATH,
      device: createFakeDevice({ isOnline: false }),
    });
    await screen.findByText('You are offline');

    endFailure();
    act(() => device.setIsOnline(true));

    expect(await findParkHeading()).toBeOnTheScreen();
  });

  it('comes from the cache after an offline restart', async () => {
    await renderExpose(PARK);
    await waitFor(async () =>
      expect(await AsyncStorage.getItem(OFFLINE_CACHE_KEY)).toContain(PARK.description),
    );
    failRoute('get', '/listings/:id');

    await restartApp({ path: PARK_PATH, device: createFakeDevice({ isOnline: false }) });

    expect(await findParkHeading()).toBeOnTheScreen();
    expect(screen.getByText(/^Offline — data from/)).toBeOnTheScreen();
  });

  it('comes from the favourites even if it was never opened', async () => {
    failRoute('get', '/listings/:id');

    await renderSignedInApp({ path: PARK_PATH, favourites: [PARK] });

    expect(await findParkHeading()).toBeOnTheScreen();
  });
});
