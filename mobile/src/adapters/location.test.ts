import * as Location from 'expo-location';

import { deviceLocation, POSITION_TIMEOUT_MS } from './location';

jest.mock('expo-location');

const FIX = { coords: { longitude: 7.46, latitude: 51.51 } };
const LOCATED = { status: 'located', position: [7.46, 51.51] };

beforeEach(() => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
});

it('uses a recent position without waiting for a new one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(FIX);

  expect(await deviceLocation.getPosition(true)).toEqual(LOCATED);
});

it('measures the position when there is no recent one', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(FIX);

  expect(await deviceLocation.getPosition(true)).toEqual(LOCATED);
});

it('times out on a measurement that hangs', async () => {
  jest.useFakeTimers();

  const result = deviceLocation.getPosition(true);
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'unavailable' });
});

it('falls back to an old position when the measurement fails', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('no fix'));
  Location.getLastKnownPositionAsync.mockImplementation(async (options) => (options ? null : FIX));

  expect(await deviceLocation.getPosition(true)).toEqual(LOCATED);
});

it('does not prompt when mayPrompt is false', async () => {
  expect(await deviceLocation.getPosition(false)).toEqual({ status: 'denied' });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('distinguishes disabled services from a denied permission', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await deviceLocation.getPosition(false)).toEqual({ status: 'servicesOff' });
});

it('does not reject when the library does', async () => {
  Location.requestForegroundPermissionsAsync.mockRejectedValue(new Error('no activity'));

  expect(await deviceLocation.getPosition(true)).toEqual({ status: 'unavailable' });
});
