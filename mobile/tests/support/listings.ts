import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { LISTING_FIXTURES } from '@fakes/api/listingFixtures';
import { API_URL } from '@fakes/api/responses';
import { createFakeDevice } from '@fakes/device';

import { apiServer } from './apiServer';
import { renderApp } from './renderApp';

export const [PARK] = LISTING_FIXTURES;
export const PARK_PATH = `/listing/${PARK.id}`;
export const PROPERTIES = LISTING_FIXTURES.filter(({ category }) => category === 'property');

/** Serves `listing`, starts the app on its exposé, and returns the device. */
export async function renderExpose(listing, device = createFakeDevice()) {
  apiServer.use(http.get(`${API_URL}/listings/${listing.id}`, () => HttpResponse.json(listing)));
  await renderApp({ path: `/listing/${listing.id}`, device });
  await screen.findByRole('heading', { name: listing.name });
  return device;
}
