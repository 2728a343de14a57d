import { HttpResponse } from 'msw';

import type { ErrorBody, ErrorCode } from '@/shared/api';

export const API_URL = 'https://api.example.com';

export function respondWithError(
  status: number,
  code: ErrorCode,
  fields?: ErrorBody['fields'],
): HttpResponse<ErrorBody> {
  return HttpResponse.json({ code, message: code, fields }, { status });
}
