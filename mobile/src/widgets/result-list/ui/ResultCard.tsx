import { memo, type ReactElement } from 'react';

import { ListingCard, openListing } from '@/entities/listing';
import { FavouriteButton } from '@/features/toggle-favourite';
import type { ListingSummary } from '@/shared/api';

interface ResultCardProps {
  listing: ListingSummary;
  isNew: boolean;
}

export const ResultCard = memo(function ResultCard({
  listing,
  isNew,
}: ResultCardProps): ReactElement {
  return (
    <ListingCard
      listing={listing}
      isNew={isNew}
      onPress={() => openListing(listing.id)}
      action={<FavouriteButton listing={listing} />}
    />
  );
});
