import { memo, type ReactElement } from 'react';

import { ListingCard } from '@/entities/listing';
import { FavouriteButton } from '@/features/toggle-favourite';
import type { ListingSummary } from '@/shared/api';

interface ResultCardProps {
  listing: ListingSummary;
  isNew: boolean;
  onOpen: (listingId: string) => void;
}

export const ResultCard = memo(function ResultCard({
  listing,
  isNew,
  onOpen,
}: ResultCardProps): ReactElement {
  return (
    <ListingCard
      listing={listing}
      isNew={isNew}
      onPress={() => onOpen(listing.id)}
      action={<FavouriteButton listing={listing} />}
    />
  );
});
