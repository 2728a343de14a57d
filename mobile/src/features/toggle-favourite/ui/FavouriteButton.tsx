import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsFavourite } from '@/entities/favourite';
import type { ListingPreview } from '@/entities/listing';
import { useServices } from '@/shared/services';
import { IconButton } from '@/shared/ui';

import { useSetFavourite } from '../model/useSetFavourite';

const OUTLINE_COLORS = { plain: 'textTertiary', floating: 'textPrimary' } as const;

interface FavouriteButtonProps {
  listing: ListingPreview;
  variant?: keyof typeof OUTLINE_COLORS;
}

export function FavouriteButton({
  listing,
  variant = 'plain',
}: FavouriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const isFavourite = useIsFavourite(listing.id);
  const setFavourite = useSetFavourite();

  function toggleFavourite(): void {
    haptics.playSelection();
    setFavourite(listing, !isFavourite);
  }

  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'primaryIcon' : OUTLINE_COLORS[variant]}
      label={t(isFavourite ? 'favourites.removeNamed' : 'favourites.addNamed', {
        name: listing.name,
      })}
      variant={variant}
      onPress={toggleFavourite}
    />
  );
}
