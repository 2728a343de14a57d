import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { ProviderProfile } from '@/shared/api';
import { createDeviceStorage } from '@/shared/lib';

interface ProfileState {
  profile: ProviderProfile;
  /** The id of the account that `profile` is a copy of, or null for a guest's profile. */
  ownerId: string | null;
}

export const EMPTY_PROFILE: ProviderProfile = { industries: [], services: [], processes: [] };

const INITIAL_STATE: ProfileState = { profile: EMPTY_PROFILE, ownerId: null };

export const useProviderProfileStore = create<ProfileState>()(
  persist(() => INITIAL_STATE, {
    name: 'provider-profile',
    version: 1,
    storage: createDeviceStorage(),
    skipHydration: true,
  }),
);

export function useProviderProfile(): ProviderProfile {
  return useProviderProfileStore((state) => state.profile);
}

export function storeProviderProfile(profile: ProviderProfile, ownerId: string | null): void {
  useProviderProfileStore.setState({ profile, ownerId });
}

export function clearProviderProfile(): void {
  useProviderProfileStore.setState(INITIAL_STATE);
}
