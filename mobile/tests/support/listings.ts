import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { API_URL } from '@fakes/api/responses';
import { createFakeDevice } from '@fakes/device';

import { apiServer } from './apiServer';
import { renderApp } from './renderApp';

/** Serves `listing`, starts the app on its exposé, and returns the device. */
export async function renderExpose(listing, device = createFakeDevice()) {
  apiServer.use(http.get(`${API_URL}/listings/${listing.id}`, () => HttpResponse.json(listing)));
  await renderApp({ path: `/listing/${listing.id}`, device });
  await screen.findByRole('heading', { name: listing.name });
  return device;
}

/** Fails every request for a listing's detail. Returns a function that ends the failure. */
export function failListingRequests() {
  let isFailing = true;
  apiServer.use(
    http.get(`${API_URL}/listings/:id`, () => (isFailing ? HttpResponse.error() : undefined)),
  );
  return () => {
    isFailing = false;
  };
}
