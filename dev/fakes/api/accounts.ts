import { http, HttpResponse, type PathParams, type RequestHandler } from 'msw';

import type {
  AccountUpdate,
  Credentials,
  FeedbackRecipient,
  Registration,
  User,
} from '@/shared/api';

import { createFavouriteHandlers } from './favourites';
import { API_URL, respondWithError } from './responses';
import { createSession, readToken, requireUser, usersByToken } from './sessions';

export const OPERATOR_EMAIL = 'operator@example.com';

const accountsByEmail = new Map<string, { user: User; password: string }>();

export function insertUser({ email, password, ...profile }: Registration): User {
  const user: User = {
    id: `id-of-${email}`,
    email,
    company: null,
    role: null,
    locale: 'en',
    createdAt: '2026-01-05T08:00:00Z',
    ...profile,
  };
  accountsByEmail.set(email, { user, password });
  return user;
}

function createAuthHandlers(): RequestHandler[] {
  return [
    http.post<PathParams, Registration>(`${API_URL}/auth/register`, async ({ request }) => {
      const registration = await request.json();
      if (accountsByEmail.has(registration.email)) return respondWithError(409, 'email_taken');
      return HttpResponse.json(createSession(insertUser(registration)));
    }),
    http.post<PathParams, Credentials>(`${API_URL}/auth/login`, async ({ request }) => {
      const { email, password } = await request.json();
      const account = accountsByEmail.get(email);
      if (account?.password !== password) return respondWithError(401, 'invalid_credentials');
      return HttpResponse.json(createSession(account.user));
    }),
    http.post(
      `${API_URL}/auth/logout`,
      requireUser((_user, { request }) => {
        usersByToken.delete(readToken(request));
        return new HttpResponse(null, { status: 204 });
      }),
    ),
    http.post(`${API_URL}/auth/reset`, () => new HttpResponse(null, { status: 202 })),
  ];
}

export function createAccountHandlers(): RequestHandler[] {
  accountsByEmail.clear();
  usersByToken.clear();
  return [
    ...createAuthHandlers(),
    ...createFavouriteHandlers(),
    http.get(
      `${API_URL}/account`,
      requireUser((user) => HttpResponse.json(user)),
    ),
    http.patch(
      `${API_URL}/account`,
      requireUser<AccountUpdate>(async (user, { request }) =>
        HttpResponse.json(Object.assign(user, await request.json())),
      ),
    ),
    http.delete(
      `${API_URL}/account`,
      requireUser((user, { request }) => {
        accountsByEmail.delete(user.email);
        usersByToken.delete(readToken(request));
        return new HttpResponse(null, { status: 204 });
      }),
    ),
    http.get(`${API_URL}/feedback/recipient`, () =>
      HttpResponse.json<FeedbackRecipient>({ email: OPERATOR_EMAIL }),
    ),
    http.post(`${API_URL}/feedback`, () => new HttpResponse(null, { status: 202 })),
  ];
}
