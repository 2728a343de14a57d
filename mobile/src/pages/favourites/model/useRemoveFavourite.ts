import { t } from 'i18next';
import { useCallback } from 'react';

import type { ListingPreview } from '@/entities/listing';
import { useSetFavourite } from '@/features/toggle-favourite';
import { showToast } from '@/shared/ui';

/** Returns a function that removes a favourite and offers Undo. */
export function useRemoveFavourite(): (listing: ListingPreview) => void {
  const setFavourite = useSetFavourite();
  return useCallback(
    (listing) => {
      setFavourite(listing, false);
      showToast({
        icon: 'trash-can-outline',
        title: t('favourites.removed'),
        message: listing.name,
        action: { label: t('favourites.undo'), onPress: () => setFavourite(listing, true) },
      });
    },
    [setFavourite],
  );
}
