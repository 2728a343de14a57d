import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { FAVOURITES_KEY, ORDERS_KEY, useIsOnline } from '@/shared/api';

import { type LiveEventType, subscribeToEvents } from './eventSocket';
import { getQueryUserId } from './userQueries';
import { useSession } from '../model/sessionStore';

/** A device that sends its queue causes one event per change. */
const FAVOURITES_DEBOUNCE_MS = 500;

function subscribeToFocus(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}

/** Refetches the user's data when the server reports a change, while the app is in use. */
export function useLiveEvents(): void {
  const queryClient = useQueryClient();
  const token = useSession()?.token;
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
  const refetchFavourites = useDebouncedCallback(
    () => void queryClient.invalidateQueries({ queryKey: [FAVOURITES_KEY] }),
    FAVOURITES_DEBOUNCE_MS,
    { leading: true },
  );

  const handleEvent = useEffectEvent((type: LiveEventType) => {
    switch (type) {
      case 'favourites_changed':
        return refetchFavourites();
      case 'orders_changed':
        return void queryClient.invalidateQueries({ queryKey: [ORDERS_KEY] });
      // After `unauthorized`, the refetch gets the 401 that leads to sign-in.
      case 'ready':
      case 'unauthorized':
        return void queryClient.invalidateQueries({
          predicate: (query) => getQueryUserId(query) !== undefined,
        });
    }
  });

  useEffect(() => {
    if (!token || !isOnline || !isInForeground) return;
    return subscribeToEvents(token, (type) => handleEvent(type));
  }, [isInForeground, isOnline, token]);
}
