import { HOUR, SECOND } from '@noonwatt/core/time';
import { expect, it } from 'vitest';
import { RateLimit } from '../../src/http/rate-limit.ts';

const waitOf = (retryAfterSeconds: number) =>
  expect.objectContaining({ status: 429, retryAfterSeconds });

it('allows a burst, and then says how long to wait', () => {
  const limit = new RateLimit({ burst: 100, perSecond: 2 });
  limit.spend('one', 96, 0);

  expect(() => limit.spend('one', 10, 0)).toThrow(waitOf(3));
  expect(() => limit.spend('one', 10, 2 * SECOND)).toThrow(waitOf(1));
  expect(() => limit.spend('one', 10, 3 * SECOND)).not.toThrow();
  expect(() => limit.spend('another', 100, 3 * SECOND)).not.toThrow();
});

it('saves up no more than one burst', () => {
  const limit = new RateLimit({ burst: 100, perSecond: 2 });
  limit.spend('one', 1, 0);
  limit.spend('one', 100, HOUR);

  expect(() => limit.spend('one', 1, HOUR)).toThrow(waitOf(1));
});
