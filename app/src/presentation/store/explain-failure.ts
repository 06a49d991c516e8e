import { ApiError } from '@noonwatt/core/contract';
import { NetworkError } from '../../domain';
import { reportError } from './services';

const speaksToUsers = (error: unknown): error is Error =>
  error instanceof ApiError || error instanceof NetworkError;

export function messageOf(error: unknown): string {
  return speaksToUsers(error)
    ? error.message
    : 'Something went wrong. Try again.';
}

/** What to tell the user. An error that nobody foresaw is also reported. */
export function explainFailure(error: unknown): string {
  if (!speaksToUsers(error)) reportError(error);
  return messageOf(error);
}
