import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useCallback } from 'react';

import { changeFavourite } from '@/entities/favourite';
import type { ListingPreview } from '@/entities/listing';
import { getSession, requireSignIn } from '@/entities/session';
import { showToast } from '@/shared/ui';

function saveChange(queryClient: QueryClient, listing: ListingPreview, isFavourite: boolean): void {
  const userId = getSession()?.user.id;
  if (!userId) return;
  const type = isFavourite ? 'add' : 'delete';
  if (changeFavourite(queryClient, userId, { type, listing })) return;
  showToast({
    icon: 'alert-outline',
    title: t('common.failure.favourite_limit_reached'),
    message: t('favourites.limitHint'),
  });
}

/** Returns a function that adds or removes a favourite, and asks a guest to sign in first. */
export function useSetFavourite(): (listing: ListingPreview, isFavourite: boolean) => void {
  const queryClient = useQueryClient();
  return useCallback(
    (listing, isFavourite) =>
      requireSignIn('favourite', () => saveChange(queryClient, listing, isFavourite)),
    [queryClient],
  );
}
