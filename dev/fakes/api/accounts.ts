import type { RequestHandler } from 'msw';

export function createAccountHandlers(): RequestHandler[] {
  return [];
}
