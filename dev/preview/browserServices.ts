import { getApiUrl } from '@/shared/config';
import type { LocationResult, Services } from '@/shared/services';

import { BrowserPager } from './BrowserPager';
import { browserPush } from './browserPush';
import { createExternalCallServices, type ExternalCallLog } from '../fakes/externalCalls';
import { LeafletMapView } from './map/LeafletMapView';

/** The log lives on `window`, where the console and end-to-end tests can reach it. */
const externalCallLog: ExternalCallLog = Object.assign(window, { externalCalls: [] });

function getBrowserPosition(): Promise<LocationResult> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ status: 'located', position: [coords.longitude, coords.latitude] }),
      (error) =>
        resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { timeout: 6000, maximumAge: 60_000 },
    );
  });
}

function watchConnectivity(listener: (isOnline: boolean) => void): () => void {
  const controller = new AbortController();
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => listener(navigator.onLine), {
      signal: controller.signal,
    });
  }
  listener(navigator.onLine);
  return () => controller.abort();
}

export const browserServices: Services = {
  ...createExternalCallServices(externalCallLog),
  apiUrl: getApiUrl(),
  MapView: LeafletMapView,
  Pager: BrowserPager,
  haptics: { playSelection: () => undefined },
  location: { getPosition: getBrowserPosition },
  network: { onConnectivityChange: watchConnectivity },
  push: browserPush,
  secureStore: {
    getItem: (key) => Promise.resolve(localStorage.getItem(`secure:${key}`)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(`secure:${key}`, value)),
    removeItem: (key) => Promise.resolve(localStorage.removeItem(`secure:${key}`)),
  },
};
