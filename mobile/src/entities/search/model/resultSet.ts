import type { CategoryCounts, Cluster, ListingPage, ListingSummary } from '@/shared/api';

export interface ResultSet extends Omit<ListingPage, 'page'> {
  /** `cachedRegion` is the cached listings inside a drawn region, so it may be incomplete. */
  source: 'server' | 'cache' | 'cachedRegion';
  /** In epoch milliseconds. */
  loadedAt: number;
}

/** A catalogue change between two requests can put a listing on two pages. */
export function collectListings(pages: readonly ListingPage[]): ListingSummary[] {
  const listings = pages.flatMap((page) => page.items);
  return [...new Map(listings.map((listing) => [listing.id, listing])).values()];
}

export function mergePages(
  pages: readonly ListingPage[],
  source: ResultSet['source'],
  loadedAt: number,
): ResultSet | undefined {
  const lastPage = pages.at(-1);
  return lastPage && { ...lastPage, items: collectListings(pages), source, loadedAt };
}

type ListingPin = Pick<ListingSummary, 'id' | 'category' | 'lon' | 'lat'>;

export function countByCategory(listings: readonly ListingPin[]): CategoryCounts {
  const counts = { park: 0, property: 0, provider: 0, warehouse: 0 };
  for (const listing of listings) counts[listing.category] += 1;
  return counts;
}

export function convertToCluster(listing: ListingPin): Cluster {
  const { id, lon, lat } = listing;
  return {
    lon,
    lat,
    bbox: [lon, lat, lon, lat],
    listingCount: 1,
    listingIds: [id],
    countsByCategory: countByCategory([listing]),
  };
}
