import { type Instant, SECOND } from '@noonwatt/core/time';
import { LRUCache } from 'lru-cache';
import { RetryLaterError } from './errors.ts';

/** Past this, whoever was heard longest ago starts with a full bucket again. */
const MAX_CALLERS = 100_000;

interface Rate {
  /** What a caller who has long been quiet may spend at once. */
  burst: number;
  perSecond: number;
}

interface Bucket {
  tokens: number;
  countedAt: Instant;
}

/**
 * A token bucket for each caller, against runaways. It is kept in memory, so it
 * costs no query and each process counts for itself. Guesses have `AttemptLimiter`.
 */
export class RateLimit {
  private readonly buckets = new LRUCache<string, Bucket, Instant>({
    max: MAX_CALLERS,
    memoMethod: (_id, _stale, { context: now }) => ({
      tokens: this.rate.burst,
      countedAt: now,
    }),
  });

  constructor(private readonly rate: Rate) {}

  /** Throws a 429, and spends nothing, if the caller has too little left. */
  spend(callerId: string, tokens: number, now: Instant): void {
    const { burst, perSecond } = this.rate;
    const bucket = this.buckets.memo(callerId, { context: now });
    const seconds = Math.max(0, now - bucket.countedAt) / SECOND;
    bucket.tokens = Math.min(burst, bucket.tokens + seconds * perSecond);
    bucket.countedAt = now;
    if (tokens > bucket.tokens) {
      throw new RetryLaterError(
        429,
        'too_many_calls',
        'Too much was asked in a short time. Try again in a moment.',
        Math.ceil((tokens - bucket.tokens) / perSecond),
      );
    }
    bucket.tokens -= tokens;
  }
}
