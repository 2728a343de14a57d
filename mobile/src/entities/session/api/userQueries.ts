import { type Query, useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useUser } from '../model/sessionStore';

/** The key of a query for a user's data is `['user-<name>', userId, ...]`. */
export function getQueryUserId({ queryKey: [name, userId] }: Query): unknown {
  return String(name).startsWith('user-') ? userId : undefined;
}

/** Removes the cached data of every user but the one who is signed in. */
export function useUserQueryCleanup(): void {
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  const userId = useUser()?.id;
  useEffect(() => {
    if (isRestoring) return;
    queryClient.removeQueries({
      predicate(query) {
        const queryUserId = getQueryUserId(query);
        return typeof queryUserId === 'string' && queryUserId !== userId;
      },
    });
  }, [isRestoring, queryClient, userId]);
}
