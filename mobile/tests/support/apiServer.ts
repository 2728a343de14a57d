import { setupServer } from 'msw/native';

import { createApiHandlers } from '@fakes/api';

/** The in-memory API. It is empty again for each test, and `use` overrides a route. */
export const apiServer = setupServer();

let requests = [];

/** Returns the requests to `pathname` so far, oldest first. */
export function getRequests(pathname: string) {
  return requests.filter((request) => request.url.pathname === pathname);
}

apiServer.events.on('request:start', async ({ request }) => {
  const text = await request.clone().text();
  requests.push({
    method: request.method,
    url: new URL(request.url),
    headers: request.headers,
    body: text ? JSON.parse(text) : undefined,
  });
});

beforeAll(() => apiServer.listen({ onUnhandledRequest: 'error' }));

beforeEach(() => {
  requests = [];
  apiServer.resetHandlers(...createApiHandlers());
});

afterAll(() => apiServer.close());
