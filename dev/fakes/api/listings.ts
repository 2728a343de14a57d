import { http, HttpResponse, type PathParams, type RequestHandler } from 'msw';

import { convertToCluster, countByCategory } from '@/entities/search';
import type {
  Category,
  ClusterList,
  ClusterRequest,
  ListingDetail,
  ListingPage,
  SearchRequest,
} from '@/shared/api';
import { fillPolygon, getAreaRing, isInsideRegion, measureDistanceKm } from '@/shared/geo';

import { LISTING_FIXTURES } from './listingFixtures';
import { API_URL, respondWithError } from './responses';

const PAGE_SIZE = 20;

/** Applies categories, area, ids and text. Filters and sort orders are tested on the real server. */
function findMatches({ categories, area, listingIds, q = '' }: SearchRequest): ListingDetail[] {
  const region = area && fillPolygon(getAreaRing(area));
  return LISTING_FIXTURES.filter(
    ({ id, category, name, lon, lat }) =>
      (!categories || categories.includes(category)) &&
      (!listingIds || listingIds.includes(id)) &&
      (!region || isInsideRegion([lon, lat], region)) &&
      name.toLowerCase().includes(q.toLowerCase()),
  );
}

export function buildListingPage(request: SearchRequest): ListingPage {
  const { origin, page = 1 } = request;
  const matches = findMatches(request)
    .map((listing) => ({
      ...listing,
      distanceKm: origin ? measureDistanceKm(origin, [listing.lon, listing.lat]) : null,
    }))
    .sort((first, second) => (first.distanceKm ?? 0) - (second.distanceKm ?? 0));
  return {
    items: matches.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE),
    page,
    totalCount: matches.length,
    countsByCategory: countByCategory(matches),
    relaxations: [],
  };
}

export function createListingHandlers(): RequestHandler[] {
  return [
    http.post<PathParams, SearchRequest>(`${API_URL}/listings/within`, async ({ request }) =>
      HttpResponse.json(buildListingPage(await request.json())),
    ),
    http.post<PathParams, ClusterRequest>(`${API_URL}/listings/clusters`, async ({ request }) =>
      HttpResponse.json<ClusterList>({
        clusters: findMatches(await request.json()).map(convertToCluster),
      }),
    ),
    http.get(`${API_URL}/listings`, ({ request }) => {
      const { searchParams } = new URL(request.url);
      const categories = searchParams.get('category')?.split(',') as Category[] | undefined;
      return HttpResponse.json(buildListingPage({ categories, q: searchParams.get('q') ?? '' }));
    }),
    http.get(`${API_URL}/listings/:id`, ({ params }) => {
      const listing = LISTING_FIXTURES.find(({ id }) => id === params.id);
      return listing ? HttpResponse.json(listing) : respondWithError(404, 'not_found');
    }),
  ];
}
