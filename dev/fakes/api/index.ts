import type { RequestHandler } from 'msw';

import { createAccountHandlers } from './accounts';
import { createGeocodeHandlers } from './geocode';
import { createListingHandlers } from './listings';
import { createOrderHandlers } from './orders';
import { createProviderProfileHandlers } from './providerProfile';

/** Returns the routes of an in-memory API with fresh state. */
export function createApiHandlers(): RequestHandler[] {
  return [
    ...createListingHandlers(),
    ...createGeocodeHandlers(),
    ...createAccountHandlers(),
    ...createOrderHandlers(),
    ...createProviderProfileHandlers(),
  ];
}
