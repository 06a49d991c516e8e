import type { RuleTerms } from '../../contract/index.ts';
import {
  DAY,
  floorTo,
  type Instant,
  MINUTE,
  minutesOf,
  type WallClock,
  weekdayAt,
} from '../../time/index.ts';

type RuleTiming = Pick<RuleTerms, 'startTime' | 'endTime' | 'days'>;

/** How long a rule has had its way on one day. */
export interface Runtime {
  /** The midnight that begins the day. */
  day: WallClock;
  /** Before `since`. */
  usedMs: number;
  /** Null while it does not have its way. */
  since: Instant | null;
}

/** When on its days a rule can apply, from midnight. It may end on the next day. */
export function dailyWindow({ startTime, endTime }: RuleTiming): {
  fromMs: number;
  toMs: number;
} {
  const fromMs = minutesOf(startTime ?? '00:00') * MINUTE;
  const toMs = minutesOf(endTime ?? '00:00') * MINUTE;
  return { fromMs, toMs: toMs > fromMs ? toMs : toMs + DAY };
}

/** The day on which the rule's present window began. Null outside its windows. */
export function ruleDayAt(
  rule: RuleTiming,
  clock: WallClock,
): WallClock | null {
  const { fromMs, toMs } = dailyWindow(rule);
  const day = floorTo(clock - fromMs, DAY);
  return clock < day + toMs && rule.days.includes(weekdayAt(day)) ? day : null;
}

export function usedMsOn(
  day: WallClock,
  runtime: Runtime | undefined,
  now: Instant,
): number {
  if (runtime?.day !== day) return 0;
  return runtime.usedMs + now - (runtime.since ?? now);
}

export function allowedMs({
  maxRuntimeMin,
}: Pick<RuleTerms, 'maxRuntimeMin'>): number {
  return (maxRuntimeMin ?? Infinity) * MINUTE;
}
