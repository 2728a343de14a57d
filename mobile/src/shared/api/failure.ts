import { isAxiosError } from 'axios';
import { t } from 'i18next';

import type { ErrorBody, ErrorCode } from './generated/api.schemas';

/** The server's error codes, and the two failures that leave no response. */
export type FailureCode = ErrorCode | 'timeout' | 'network';

export class RequestFailure extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
    /** Maps the path of each refused field to a code. */
    readonly fields: Record<string, ErrorCode> = {},
  ) {
    super(message);
    this.name = 'RequestFailure';
  }
}

export function convertToFailure(error: unknown): RequestFailure {
  if (!isAxiosError<Partial<ErrorBody> | null>(error) || !error.response) {
    return new RequestFailure('network', String(error));
  }
  const body = error.response.data;
  if (typeof body?.code === 'string') {
    return new RequestFailure(body.code, body.message ?? error.message, body.fields);
  }
  // A proxy or captive portal has answered, so not even a 401 says anything about the session.
  return new RequestFailure('service_unavailable', error.message);
}

export function getFailureCode(error: unknown): FailureCode {
  return error instanceof RequestFailure ? error.code : 'internal_error';
}

/** Returns a sentence for the user, in the app's language. */
export function describeFailure(error: unknown): string {
  // A newer server can send a code that this version of the app has no text for.
  return t([`common.failure.${getFailureCode(error)}`, 'common.failure.internal_error']);
}
