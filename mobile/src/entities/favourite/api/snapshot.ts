import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Favourite } from '@/shared/api';

import { MAX_FAVOURITE_COUNT } from '../model/favourite';

/** Raise it when the shape of `Favourite` changes. An older snapshot is then ignored. */
const SNAPSHOT_VERSION = 1;
/** Android cannot read an AsyncStorage value above about 2 MB, which a full list can exceed. */
const CHUNK_SIZE = 50;
const HEADER_KEY = 'favourites';
const CHUNK_KEYS = Array.from(
  { length: MAX_FAVOURITE_COUNT / CHUNK_SIZE },
  (_, index) => `favourites-${index}`,
);
const ALL_KEYS = [HEADER_KEY, ...CHUNK_KEYS];

interface Snapshot {
  favourites: Favourite[];
  /** When the list was loaded, in epoch milliseconds. */
  updatedAt: number;
}

interface SnapshotHeader extends Pick<Snapshot, 'updatedAt'> {
  version: number;
  userId: string;
}

export function saveSnapshot(userId: string, { favourites, updatedAt }: Snapshot): Promise<void> {
  const header: SnapshotHeader = { version: SNAPSHOT_VERSION, userId, updatedAt };
  const chunks = CHUNK_KEYS.map((key, index): [string, string] => [
    key,
    JSON.stringify(favourites.slice(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE)),
  ]);
  return AsyncStorage.multiSet([[HEADER_KEY, JSON.stringify(header)], ...chunks]);
}

export async function loadSnapshot(userId: string): Promise<Snapshot | null> {
  const values = new Map(await AsyncStorage.multiGet(ALL_KEYS));
  const header = JSON.parse(values.get(HEADER_KEY) ?? 'null') as SnapshotHeader | null;
  if (header?.version !== SNAPSHOT_VERSION || header.userId !== userId) return null;
  const favourites = CHUNK_KEYS.flatMap(
    (key) => JSON.parse(values.get(key) ?? '[]') as Favourite[],
  );
  return { favourites, updatedAt: header.updatedAt };
}

export function removeSnapshot(): Promise<void> {
  return AsyncStorage.multiRemove(ALL_KEYS);
}
