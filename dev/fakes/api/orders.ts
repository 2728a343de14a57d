import type { RequestHandler } from 'msw';

export function createOrderHandlers(): RequestHandler[] {
  return [];
}
