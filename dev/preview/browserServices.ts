import { getApiUrl } from '@/shared/config';
import type { LocationResult, Services } from '@/shared/services';

import { BrowserPager } from './BrowserPager';
import { browserPush } from './browserPush';
import { createHandoverServices, type HandoverLog } from '../fakes/handovers';
import { LeafletMapView } from './map/LeafletMapView';

/** The log lives on `window`, where the console and end-to-end tests can reach it. */
const handoverLog: HandoverLog = Object.assign(window, { handovers: [] });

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
  ...createHandoverServices(handoverLog),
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
