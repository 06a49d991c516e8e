import { type Instant, MINUTE } from '@noonwatt/core/time';
import { useNow } from './useNow';
import type { Remote } from './useRemote';

const LIVE_FOR_MS = 2 * MINUTE;

/**
 * When live figures were fetched, if they can no longer pass for live: the last
 * try failed, or they are a saved copy that a slow network has not yet replaced.
 */
export function useStaleSince({
  updatedAt,
  error,
}: Remote<unknown>): Instant | undefined {
  const now = useNow();
  if (updatedAt === undefined) return undefined;
  return error || now - updatedAt > LIVE_FOR_MS ? updatedAt : undefined;
}
