import type { UseQueryOptions } from '@tanstack/react-query';

import { getListing, buildOfflineOptions, type ListingDetail, RequestFailure } from '@/shared/api';

const MAX_OFFLINE_LISTING_COUNT = 100;
/** `within` and `clusters` are other routes under /listings. */
const LISTING_ID_PATTERN = /^(?!(?:within|clusters)$)[\w-]{1,64}$/;

/** An id from a link can be any text, and the generated client puts it in the path unencoded. */
async function fetchListing(listingId: string, signal: AbortSignal): Promise<ListingDetail> {
  if (!LISTING_ID_PATTERN.test(listingId)) {
    throw new RequestFailure('not_found', `listingId "${listingId}" is not a valid listing id`);
  }
  return getListing(listingId, { signal });
}

/** Returns the query options of a listing's detail, which stays available offline. */
export function buildListingQuery(listingId: string): UseQueryOptions<ListingDetail> {
  return {
    queryKey: ['listing', listingId],
    queryFn: ({ signal }) => fetchListing(listingId, signal),
    ...buildOfflineOptions(MAX_OFFLINE_LISTING_COUNT),
  };
}
