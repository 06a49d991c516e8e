import { ApiError } from '@noonwatt/core/contract';
import type { z } from 'zod';

const BUSY_RETRY_SECONDS = 5;

/** A 429 or 503, sent with `Retry-After`. */
export class RetryLaterError extends ApiError {
  constructor(
    status: 429 | 503,
    code: string,
    message: string,
    readonly retryAfterSeconds: number,
  ) {
    super(status, code, message);
  }
}

export function serverBusy(): RetryLaterError {
  return new RetryLaterError(
    503,
    'unavailable',
    'The server cannot take this right now. Try again in a moment.',
    BUSY_RETRY_SECONDS,
  );
}

export function notFound(): ApiError {
  return new ApiError(404, 'not_found', 'This does not exist, or no longer.');
}

/** Names the first field at fault, and what is wrong with it. */
export function describeFault({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}
