import { View } from 'react-native';

import type { Coordinate } from '@/shared/api';
import type { LocationResult, Services } from '@/shared/services';

import { API_URL } from './api/responses';
import { createExternalCallServices, type ExternalCallLog } from './externalCalls';
import { FakeMapView } from './FakeMapView';
import { createFakePush, type FakePush } from './push';

export const DEVICE_POSITION: Coordinate = [7.46512, 51.51364];

interface DeviceSettings extends Pick<ExternalCallLog, 'missingApps'> {
  locationResult: LocationResult;
  isOnline: boolean;
}

/** A phone whose settings a test can change, and whose externalCalls to other apps it can read. */
export interface FakeDevice extends DeviceSettings, ExternalCallLog {
  services: Services;
  push: FakePush;
  secureItems: Map<string, string>;
  /** Changes what the system reports. Requests keep working unless the test fails them too. */
  setIsOnline: (isOnline: boolean) => void;
}

export function createFakeDevice(settings: Partial<DeviceSettings> = {}): FakeDevice {
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  const secureItems = new Map<string, string>();
  const push = createFakePush();
  const state: DeviceSettings & ExternalCallLog = {
    locationResult: { status: 'located', position: DEVICE_POSITION },
    isOnline: true,
    externalCalls: [],
    ...settings,
  };

  const services: Services = {
    ...createExternalCallServices(state),
    apiUrl: API_URL,
    MapView: FakeMapView,
    Pager: ({ children }) => <View testID="pager">{children}</View>,
    haptics: { playSelection: () => undefined },
    location: { getPosition: () => Promise.resolve(state.locationResult) },
    network: {
      onConnectivityChange(listener) {
        connectivityListeners.add(listener);
        listener(state.isOnline);
        return () => connectivityListeners.delete(listener);
      },
    },
    push,
    secureStore: {
      getItem: (key) => Promise.resolve(secureItems.get(key) ?? null),
      setItem: (key, value) => Promise.resolve(void secureItems.set(key, value)),
      removeItem: (key) => Promise.resolve(void secureItems.delete(key)),
    },
  };

  function setIsOnline(isOnline: boolean): void {
    state.isOnline = isOnline;
    connectivityListeners.forEach((listener) => listener(isOnline));
  }

  return Object.assign(state, { services, push, secureItems, setIsOnline });
}
