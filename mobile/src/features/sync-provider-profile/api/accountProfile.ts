import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  clearProviderProfile,
  storeProviderProfile,
  useProviderProfileStore,
} from '@/entities/provider-profile';
import { useUser } from '@/entities/session';
import { getProviderProfile, type ProviderProfile, saveProviderProfile } from '@/shared/api';

const PROFILE_KEY = 'user-provider-profile';

function isEmptyProfile({ industries, services, processes }: ProviderProfile): boolean {
  return industries.length + services.length + processes.length === 0;
}

/** An account that has no profile yet takes over the one that its user saved as a guest. */
async function loadAccountProfile(signal: AbortSignal): Promise<ProviderProfile> {
  const accountProfile = await getProviderProfile({ signal });
  const { profile, ownerId } = useProviderProfileStore.getState();
  const hasGuestProfile = ownerId === null && !isEmptyProfile(profile);
  return hasGuestProfile && isEmptyProfile(accountProfile)
    ? saveProviderProfile(profile, { signal })
    : accountProfile;
}

/** Copies the account's profile to the phone, and removes the copy when its owner signs out. */
export function useProviderProfileSync(): void {
  const userId = useUser()?.id;
  const ownerId = useProviderProfileStore((state) => state.ownerId);
  const { data: accountProfile } = useQuery({
    queryKey: [PROFILE_KEY, userId],
    queryFn: userId ? ({ signal }) => loadAccountProfile(signal) : skipToken,
  });
  useEffect(() => {
    if (userId && accountProfile) storeProviderProfile(accountProfile, userId);
    else if (ownerId !== null && ownerId !== userId) clearProviderProfile();
  }, [accountProfile, ownerId, userId]);
}

/** Saves to the account, or for a guest to the phone. */
export function useSaveProviderProfile(): UseMutationResult<void, Error, ProviderProfile> {
  const queryClient = useQueryClient();
  const userId = useUser()?.id;
  return useMutation({
    mutationFn: async (profile) => {
      if (!userId) return storeProviderProfile(profile, null);
      const savedProfile = await saveProviderProfile(profile);
      // A load that is still running would bring the previous profile back.
      await queryClient.cancelQueries({ queryKey: [PROFILE_KEY] });
      queryClient.setQueryData([PROFILE_KEY, userId], savedProfile);
    },
  });
}
