import type { DefaultBodyType, HttpResponseResolver, PathParams } from 'msw';

import type { AuthSession, User } from '@/shared/api';

import { respondWithError } from './responses';

/** The sessions of the in-memory API. Deleting an entry makes its token get a 401. */
export const usersByToken = new Map<string, User>();

let sessionCount = 0;

export function createSession(user: User): AuthSession {
  sessionCount += 1;
  const token = `token-${sessionCount}`;
  usersByToken.set(token, user);
  return { token, user };
}

export function readToken(request: Request): string {
  return request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
}

type Resolver<Body extends DefaultBodyType> = HttpResponseResolver<PathParams, Body>;

/** Answers 401 without a valid token, and otherwise passes its user to `resolve`. */
export function requireUser<Body extends DefaultBodyType>(
  resolve: (user: User, info: Parameters<Resolver<Body>>[0]) => ReturnType<Resolver<Body>>,
): Resolver<Body> {
  return (info) => {
    const user = usersByToken.get(readToken(info.request));
    return user ? resolve(user, info) : respondWithError(401, 'unauthorized');
  };
}
