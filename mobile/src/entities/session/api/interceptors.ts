import { type AxiosResponse, type InternalAxiosRequestConfig, isAxiosError } from 'axios';

import { convertToFailure, http, sendRequest } from '@/shared/api';

import { getSession } from '../model/sessionStore';
import { renewSession } from '../model/signInFlow';

export function formatAuthorization(token: string): string {
  return `Bearer ${token}`;
}

function attachToken(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  const session = getSession();
  if (session) config.headers.Authorization ??= formatAuthorization(session.token);
  return config;
}

async function repeatAfterSignIn(error: unknown): Promise<Pick<AxiosResponse, 'data'>> {
  const session = getSession();
  const failure = convertToFailure(error);
  const config = isAxiosError(error) ? error.config : undefined;
  if (failure.code !== 'unauthorized' || !session || !config) throw error;
  // The refusal of an earlier session's token says nothing about the current session.
  if (config.headers.Authorization !== formatAuthorization(session.token)) throw error;

  if (!(await renewSession(session))) throw failure;
  config.headers.delete('Authorization');
  return { data: await sendRequest(config) };
}

/** Sends the token with every request, and turns a 401 into a sign-in and a repeated request. */
export function addSessionInterceptors(): void {
  // Synchronous, so that a request carries the session that was current when it was made.
  http.interceptors.request.use(attachToken, undefined, { synchronous: true });
  http.interceptors.response.use(undefined, repeatAfterSignIn);
}
