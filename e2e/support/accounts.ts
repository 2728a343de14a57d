import { randomBytes, randomUUID } from 'node:crypto';

import { type APIRequestContext, expect, type Page } from '@playwright/test';

import { API_URL } from './addresses';
import {
  INSTALL_MARKER_KEY,
  SESSION_KEY,
} from '../../mobile/src/entities/session/model/storageKeys';

export type TestUser = Awaited<ReturnType<typeof registerUser>>;

/** The test server trusts this header from loopback, so each test has its own rate limit. */
function createClientAddressHeader() {
  return { 'X-Forwarded-For': `10.${randomBytes(3).join('.')}` };
}

export function createCredentials() {
  return { email: `albers.${randomUUID().slice(0, 6)}@example.com`, password: randomUUID() };
}

/** Registers a new user through the API. `headers` authorises further API requests. */
export async function registerUser(request: APIRequestContext, profile = {}) {
  const credentials = createCredentials();
  const response = await request.post(`${API_URL}/auth/register`, {
    headers: createClientAddressHeader(),
    data: { ...credentials, locale: 'en', ...profile },
  });
  await expect(response).toBeOK();
  const session = await response.json();
  return { ...credentials, session, headers: { Authorization: `Bearer ${session.token}` } };
}

/** Opens `path` in the session of `user`. A reload keeps whatever the app has stored since. */
export async function openSignedIn(page: Page, user: TestUser, path = '/') {
  await page.addInitScript(
    ({ markerKey, sessionKey, session }) => {
      if (localStorage.getItem(markerKey)) return;
      localStorage.setItem(markerKey, 'true');
      localStorage.setItem(`secure:${sessionKey}`, JSON.stringify({ session }));
    },
    { markerKey: INSTALL_MARKER_KEY, sessionKey: SESSION_KEY, session: user.session },
  );
  await page.goto(path);
}

/** Call it before `page` submits a form that the server rate-limits. */
export async function assignClientAddress(page: Page) {
  const addressHeader = createClientAddressHeader();
  await page.route(`${API_URL}/{auth/*,feedback,register*,reset-password*}`, (route) =>
    route.continue({ headers: { ...route.request().headers(), ...addressHeader } }),
  );
}

/** Fills in and submits the app's sign-in screen, in English. */
export async function submitSignIn(page: Page, { email, password }) {
  await assignClientAddress(page);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function addFavourites(
  request: APIRequestContext,
  { headers }: TestUser,
  listingIds: string[],
) {
  for (const listingId of listingIds) {
    const data = { changedAt: new Date().toISOString() };
    await expect(
      await request.put(`${API_URL}/favourites/${listingId}`, { headers, data }),
    ).toBeOK();
  }
}
