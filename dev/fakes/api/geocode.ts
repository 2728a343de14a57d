import { http, HttpResponse, type RequestHandler } from 'msw';

import type { Place, PlaceList } from '@/shared/api';

import { API_URL } from './responses';

const PLACES: Place[] = [
  { name: 'Hamburg', district: 'Hamburg', state: 'Hamburg', lon: 9.99, lat: 53.55 },
  { name: 'Köln', district: 'Köln', state: 'Nordrhein-Westfalen', lon: 6.96, lat: 50.94 },
  { name: 'Dortmund', district: 'Dortmund', state: 'Nordrhein-Westfalen', lon: 7.46, lat: 51.52 },
  { name: 'Leipzig', district: 'Leipzig', state: 'Sachsen', lon: 12.37, lat: 51.34 },
  { name: 'Hamm', district: 'Hamm', state: 'Nordrhein-Westfalen', lon: 7.82, lat: 51.68 },
  { name: 'Unna', district: 'Kreis Unna', state: 'Nordrhein-Westfalen', lon: 7.69, lat: 51.54 },
  { name: 'Hameln', district: 'Hameln-Pyrmont', state: 'Niedersachsen', lon: 9.36, lat: 52.1 },
  { name: 'Hamminkeln', district: 'Wesel', state: 'Nordrhein-Westfalen', lon: 6.59, lat: 51.73 },
].map((place) => ({ ...place, postcode: null }));

/** Matches by prefix. Spellings, typos and postcodes are tested on the real server. */
export function createGeocodeHandlers(): RequestHandler[] {
  return [
    http.get(`${API_URL}/geocode`, ({ request }) => {
      const q = new URL(request.url).searchParams.get('q') ?? '';
      return HttpResponse.json<PlaceList>({
        items: PLACES.filter(({ name }) => name.toLowerCase().startsWith(q.toLowerCase())),
      });
    }),
  ];
}
