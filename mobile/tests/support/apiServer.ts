import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/native';

import { createApiHandlers } from '@fakes/api';
import { API_URL } from '@fakes/api/responses';

/** The in-memory API. It is empty again for each test, and `use` overrides a route. */
export const apiServer = setupServer();

let requests = [];

/** Returns the requests to `pathname` so far, oldest first. */
export function getRequests(pathname: string) {
  return requests.filter((request) => request.url.pathname === pathname);
}

/** Fails a route as a lost connection does, until the returned function is called. */
export function failRoute(method, path) {
  let isFailing = true;
  apiServer.use(
    http[method](`${API_URL}${path}`, () => (isFailing ? HttpResponse.error() : undefined)),
  );
  return () => {
    isFailing = false;
  };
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
