import { onlineManager } from '@tanstack/react-query';
import { type AxiosRequestConfig, create } from 'axios';

import { convertToFailure, RequestFailure } from './failure';

export const REQUEST_TIMEOUT_MS = 8000;

/** The one axios instance. Use it to add interceptors, and the generated functions to send. */
export const http = create();

export function setApiUrl(apiUrl: string): void {
  http.defaults.baseURL = apiUrl;
}

/** Makes a server-relative path such as `/media/a.webp` absolute, and leaves a URL as it is. */
export function resolveServerUrl(pathOrUrl: string): string {
  return http.getUri({ url: pathOrUrl });
}

interface RequestOptions {
  signal?: AbortSignal;
  headers?: Record<string, string>;
}

/** Sends every request of the generated client, and rejects with a `RequestFailure`. */
export async function sendRequest<Body>(
  config: AxiosRequestConfig,
  options?: RequestOptions,
): Promise<Body> {
  const { signal, headers } = options ?? {};
  // On Android, axios reports its own timeout as a network error.
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await http.request<Body>({
      ...config,
      headers: { ...config.headers, ...headers },
      signal: controller.signal,
    });
    // The system can report offline after a resume. A response proves otherwise.
    onlineManager.setOnline(true);
    return response.data;
  } catch (error) {
    // An interceptor has repeated the request, and this is the outcome of that attempt.
    if (error instanceof RequestFailure) throw error;
    if (controller.signal.aborted && !signal?.aborted) {
      throw new RequestFailure('timeout', `no response within ${REQUEST_TIMEOUT_MS} ms`);
    }
    throw convertToFailure(error);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
