import type { ReactElement } from 'react';

import { Expose } from './Expose';
import { ListingLoader } from './ListingLoader';

export function ListingPage(): ReactElement {
  return (
    <ListingLoader
      renderListing={(listing, offlineBanner) => (
        <Expose key={listing.id} listing={listing} offlineBanner={offlineBanner} />
      )}
    />
  );
}
