import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadSnapshot, removeSnapshot, saveSnapshot } from './snapshot';

const fullSnapshot = {
  updatedAt: 1_800_000_000_000,
  favourites: Array.from({ length: 500 }, (_, index) => ({
    listingId: `park-${index}`,
    listing: { description: 'x'.repeat(5000) },
  })),
};

beforeEach(() => saveSnapshot('anna', fullSnapshot));

it('restores 500 favourites in their order', async () => {
  expect(await loadSnapshot('anna')).toEqual(fullSnapshot);
});

it('keeps each stored value of a 2.5 MB list under 1 MB', async () => {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(Math.max(...entries.map(([, value]) => value.length))).toBeLessThan(1_000_000);
});

it('does not return the snapshot to another user', async () => {
  expect(await loadSnapshot('ben')).toBeNull();
});

it('leaves no key after removal', async () => {
  await removeSnapshot();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
