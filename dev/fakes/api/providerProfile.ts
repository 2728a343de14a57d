import { http, HttpResponse, type RequestHandler } from 'msw';

import { EMPTY_PROFILE } from '@/entities/provider-profile';
import type { ProviderProfile } from '@/shared/api';

import { API_URL } from './responses';
import { requireUser } from './sessions';

const PROFILE_URL = `${API_URL}/account/provider-profile`;

export function createProviderProfileHandlers(): RequestHandler[] {
  const profilesByUserId = new Map<string, ProviderProfile>();
  return [
    http.get(
      PROFILE_URL,
      requireUser((user) => HttpResponse.json(profilesByUserId.get(user.id) ?? EMPTY_PROFILE)),
    ),
    http.put(
      PROFILE_URL,
      requireUser<ProviderProfile>(async (user, { request }) => {
        const profile = await request.json();
        profilesByUserId.set(user.id, profile);
        return HttpResponse.json(profile);
      }),
    ),
  ];
}
