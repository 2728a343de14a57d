import type {
  CategoryCounts,
  Cluster,
  Coordinate,
  ListingPage,
  ListingSummary,
} from '@/shared/api';
import { measureDistanceKm } from '@/shared/geo';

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

type MeasuredListing = ListingSummary & { distanceKm: number };

export function measureListings(
  listings: readonly ListingSummary[],
  origin: Coordinate,
): MeasuredListing[] {
  return listings.map((listing) => ({
    ...listing,
    distanceKm: measureDistanceKm(origin, [listing.lon, listing.lat]),
  }));
}

export function sortByDistance(listings: readonly MeasuredListing[]): MeasuredListing[] {
  return [...listings].sort((first, second) => first.distanceKm - second.distanceKm);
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
