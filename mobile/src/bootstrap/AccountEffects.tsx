import type { ReactElement } from 'react';

import {
  useAccountSync,
  useLiveEvents,
  usePendingSignOuts,
  useUserQueryCleanup,
} from '@/entities/session';
import { SignInPrompt, useSignInFlowEnd } from '@/features/sign-in';
import { useFavouriteSync } from '@/features/sync-favourites';
import { useProviderProfileSync } from '@/features/sync-provider-profile';

import { useSearchCleanup } from './useSearchCleanup';

/** Runs the account's background work, whichever screen is open. */
export function AccountEffects(): ReactElement {
  useAccountSync();
  useFavouriteSync();
  useLiveEvents();
  usePendingSignOuts();
  useProviderProfileSync();
  useSearchCleanup();
  useSignInFlowEnd();
  useUserQueryCleanup();
  return <SignInPrompt />;
}
