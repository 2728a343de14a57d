import { router } from 'expo-router';

import type { ListingSummary } from '@/shared/api';

/** What a card or row shows. Both a search result and a listing's detail have these fields. */
export type ListingPreview = Omit<ListingSummary, 'distanceKm'>;

export function openListing(listingId: string): void {
  router.navigate({ pathname: '/listing/[id]', params: { id: listingId } });
}
