import AsyncStorage from '@react-native-async-storage/async-storage';
import { http, HttpResponse } from 'msw';

import { getFavourites } from '@fakes/api/favourites';
import { LISTING_FIXTURES } from '@fakes/api/listingFixtures';

import { apiServer } from './apiServer';
import { pressControl } from './controls';

export const [PARK] = LISTING_FIXTURES;
export const PARK_PATH = `/listing/${PARK.id}`;
export const PROPERTIES = LISTING_FIXTURES.filter(({ category }) => category === 'property');

export function pressHeart({ name }) {
  return pressControl(`Save ${name} as a favourite`);
}

export function getServerFavouriteIds(user) {
  return getFavourites(user.id).map((favourite) => favourite.listingId);
}

/** Fails every request, as in airplane mode, until `device.setIsOnline(true)`. */
export function disconnectDevice(device) {
  apiServer.use(http.all('*', () => (device.isOnline ? undefined : HttpResponse.error())));
  device.setIsOnline(false);
}

/** Returns all that AsyncStorage and the secure store hold, as one text. */
export async function readDeviceStorage(device) {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return JSON.stringify([...entries, ...device.secureItems]);
}
