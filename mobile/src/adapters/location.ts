import * as Location from 'expo-location';

import type { LocationResult, LocationService } from '@/shared/services';

export const POSITION_TIMEOUT_MS = 6000;
const MAX_POSITION_AGE_MS = 120_000;

/** `getCurrentPositionAsync` has no timeout of its own, and can hang indoors. */
function measurePosition(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

async function locateDevice(mayPrompt: boolean): Promise<LocationResult> {
  const permission = mayPrompt
    ? await Location.requestForegroundPermissionsAsync()
    : await Location.getForegroundPermissionsAsync();
  // With location services off, iOS also reports the permission as denied.
  if (!(await Location.hasServicesEnabledAsync())) return { status: 'servicesOff' };
  if (!permission.granted) return { status: 'denied' };

  const location =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await measurePosition()) ??
    (await Location.getLastKnownPositionAsync());
  if (!location) return { status: 'unavailable' };
  return { status: 'located', position: [location.coords.longitude, location.coords.latitude] };
}

export const deviceLocation: LocationService = {
  getPosition: (mayPrompt) => locateDevice(mayPrompt).catch(() => ({ status: 'unavailable' })),
};
