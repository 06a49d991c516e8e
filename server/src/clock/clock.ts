import type { Instant } from '@noonwatt/core/time';

/** The server's only source of time. */
export abstract class Clock {
  abstract now(): Instant;
}

export class SystemClock extends Clock {
  now(): Instant {
    return Date.now();
  }
}
