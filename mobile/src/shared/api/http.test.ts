import { onlineManager } from '@tanstack/react-query';
import { delay, http, HttpResponse } from 'msw';

import { API_URL, respondWithError } from '@fakes/api/responses';

import { getListing } from './generated/listings';
import { REQUEST_TIMEOUT_MS, resolveServerUrl, setApiUrl } from './http';
import { apiServer } from '../../../tests/support/apiServer';

function mockListingResponse(resolver) {
  apiServer.use(http.get(`${API_URL}/listings/park-0`, resolver));
}

beforeAll(() => setApiUrl(API_URL));

describe('sendRequest', () => {
  it("rejects with the server's code and fields", async () => {
    mockListingResponse(() => respondWithError(422, 'invalid_input', { q: 'invalid_input' }));

    await expect(getListing('park-0')).rejects.toMatchObject({
      code: 'invalid_input',
      fields: { q: 'invalid_input' },
    });
  });

  it("does not take a proxy's 401 for an ended session", async () => {
    mockListingResponse(() => HttpResponse.html('<h1>Hotel Wi-Fi</h1>', { status: 401 }));

    await expect(getListing('park-0')).rejects.toMatchObject({ code: 'service_unavailable' });
  });

  it('reports a failed connection as a network failure', async () => {
    mockListingResponse(() => HttpResponse.error());

    await expect(getListing('park-0')).rejects.toMatchObject({ code: 'network' });
  });

  it('times out after 8 s', async () => {
    jest.useFakeTimers();
    mockListingResponse(() => delay('infinite'));

    const request = getListing('park-0').catch((failure) => failure);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await request).toMatchObject({ code: 'timeout', message: 'no response within 8000 ms' });
  });

  it('overrides a wrong offline report', async () => {
    onlineManager.setOnline(false);

    await getListing('park-0');

    expect(onlineManager.isOnline()).toBe(true);
  });
});

describe('resolveServerUrl', () => {
  it.each([
    ['/media/a.webp', `${API_URL}/media/a.webp`],
    ['https://cdn.example.com/a.webp', 'https://cdn.example.com/a.webp'],
  ])('resolves %s', (pathOrUrl, expected) => {
    expect(resolveServerUrl(pathOrUrl)).toBe(expected);
  });
});
