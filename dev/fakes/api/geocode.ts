import type { RequestHandler } from 'msw';

export function createGeocodeHandlers(): RequestHandler[] {
  return [];
}
