import type { ChargeOutlook } from '@noonwatt/core/contract';
import type { Formats } from '@noonwatt/core/format';
import { DAY, type Instant, MINUTE } from '@noonwatt/core/time';

/** Less than this rounds to nothing. */
const HALF_A_CENT = 0.005;

export function isWorthTelling(amount: number | null): amount is number {
  return amount !== null && Math.abs(amount) >= HALF_A_CENT;
}

/** Within the coming day, the time alone says when. */
export function upcoming(when: string, format: Formats, now: Instant): string {
  const aheadMs = Date.parse(when) - now;
  return aheadMs >= 0 && aheadMs < DAY
    ? format.time(when)
    : format.dayTime(when, now);
}

/** `Ready by 07:00 for about €3.10` */
export function outlookHeadline(
  outlook: ChargeOutlook,
  format: Formats,
  now: Instant,
): string {
  const { dueAt, onTime, cost, expectedWh, targetWh, remainingWh } = outlook;
  const due = upcoming(dueAt, format, now);
  if (Date.parse(dueAt) <= now)
    return `${format.energy(remainingWh)} still to go`;
  if (!onTime) {
    return `Only ${format.energy(expectedWh)} of ${format.energy(targetWh)} by ${due}`;
  }
  if (cost === null) return `Ready by ${due}`;

  return cost <= -HALF_A_CENT
    ? `Ready by ${due}, earning about ${format.money(-cost)}`
    : `Ready by ${due} for about ${format.money(cost)}`;
}

export function outlookDetail(
  outlook: ChargeOutlook,
  format: Formats,
  now: Instant,
): string {
  const { doneAt, onTime, remainingWh, targetWh, solarWh } = outlook;
  if (!doneAt) return 'The grid limit leaves the car too little power.';
  const done = upcoming(doneAt, format, now);
  if (!onTime)
    return `There is too little time. At full power it is done at ${done}.`;
  const energy =
    remainingWh < targetWh
      ? `${format.energy(remainingWh)} of ${format.energy(targetWh)} to go`
      : format.energy(targetWh);
  const sun =
    solarWh > 0
      ? `, ${format.percent((100 * solarWh) / remainingWh)} from the sun`
      : '';
  return `${energy}${sun}. Done around ${done}.`;
}

export function savingOf(
  { cost, costIfNow }: ChargeOutlook,
  format: Formats,
): string | undefined {
  // In whole cents, so that it is the difference of the two figures beside it.
  const cents =
    Math.round(100 * (costIfNow ?? 0)) - Math.round(100 * (cost ?? 0));
  return cents > 0 ? `Saves ${format.money(cents / 100)}` : undefined;
}

export function stopWarning(
  outlook: ChargeOutlook,
  format: Formats,
  now: Instant,
): string {
  const due = upcoming(outlook.dueAt, format, now);
  return Date.parse(outlook.latestStartAt) > now
    ? `Go back to automatic by ${upcoming(outlook.latestStartAt, format, now)} to be ready by ${due}.`
    : `Go back to automatic now to get the most in for ${due}.`;
}

export function plugInReminder(
  { startAt, latestStartAt }: ChargeOutlook,
  format: Formats,
  now: Instant,
): { title: string; message?: string } {
  const by = (when: string | null): string | null =>
    when && Date.parse(when) > now + MINUTE
      ? upcoming(when, format, now)
      : null;
  const planned = by(startAt);
  const latest = by(latestStartAt);
  return {
    title: `Plug in ${planned ? `by ${planned}` : 'now'} to follow the plan`,
    message:
      latest && latest !== planned
        ? `Plugged in by ${latest}, it is still ready in time, but may cost more.`
        : undefined,
  };
}
