import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createDeviceStorage } from '@/shared/lib';

import type { PendingChange } from './favourite';
import { useOwnerId } from './owner';

const NO_CHANGES: PendingChange[] = [];

interface PendingState {
  /** Oldest first, one per listing. A queue outlives an expired session, and waits for its user. */
  changesByUserId: Record<string, PendingChange[] | undefined>;
}

export const usePendingStore = create<PendingState>()(
  persist(() => ({ changesByUserId: {} }), {
    name: 'pending-favourites',
    version: 1,
    storage: createDeviceStorage(),
    skipHydration: true,
  }),
);

export function selectChanges(state: PendingState, userId: string | null): PendingChange[] {
  return userId === null ? NO_CHANGES : (state.changesByUserId[userId] ?? NO_CHANGES);
}

export function getPendingChanges(userId: string): PendingChange[] {
  return selectChanges(usePendingStore.getState(), userId);
}

export function usePendingChanges(): PendingChange[] {
  const userId = useOwnerId();
  return usePendingStore((state) => selectChanges(state, userId));
}

function setPendingChanges(userId: string, changes: PendingChange[]): void {
  usePendingStore.setState(({ changesByUserId }) => ({
    // JSON omits `undefined`, so an empty queue leaves no user id in storage.
    changesByUserId: { ...changesByUserId, [userId]: changes.length > 0 ? changes : undefined },
  }));
}

/** Replaces an earlier change of the same listing. */
export function enqueueChange(userId: string, change: PendingChange): void {
  const others = getPendingChanges(userId).filter(
    ({ listing }) => listing.id !== change.listing.id,
  );
  setPendingChanges(userId, [...others, change]);
}

/** Keeps a change that has replaced one of `changes` in the meantime. */
export function dequeueChanges(userId: string, changes: readonly PendingChange[]): void {
  setPendingChanges(
    userId,
    getPendingChanges(userId).filter((change) => !changes.includes(change)),
  );
}

export function discardPendingChanges(userId: string): void {
  setPendingChanges(userId, []);
}
