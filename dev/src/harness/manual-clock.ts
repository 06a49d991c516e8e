import type { Instant } from '@noonwatt/core/time';
import { Clock } from '@noonwatt/server/clock/clock';

/** Stands still until it is moved. */
export class ManualClock extends Clock {
  private instant: Instant = 0;

  constructor(start: Instant | string) {
    super();
    this.set(start);
  }

  now(): Instant {
    return this.instant;
  }

  set(time: Instant | string): void {
    this.instant = new Date(time).getTime();
  }

  advance(ms: number): void {
    this.instant += ms;
  }
}
