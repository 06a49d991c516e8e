import {
  type ChargeOutlook,
  PLAN_HOURS,
  type PlanBlock,
} from '@noonwatt/core/contract';
import type { Formats } from '@noonwatt/core/format';
import { DAY, type Instant, MINUTE } from '@noonwatt/core/time';
import { shownSign } from '../../tariffs/price-words';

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

  return shownSign(cost, format) < 0
    ? `Ready by ${due}, earning about ${format.money(-cost)}`
    : `Ready by ${due} for about ${format.money(cost)}`;
}

function explainLateness(
  { dueAt, doneAt }: ChargeOutlook,
  blocks: PlanBlock[],
  format: Formats,
  now: Instant,
): string {
  const isPaused = blocks.some(
    ({ action, start }) =>
      action === 'pause' && Date.parse(start) < Date.parse(dueAt),
  );
  const cause = isPaused
    ? 'With your pause, there is too little time.'
    : 'There is too little time.';
  return doneAt
    ? `${cause} Charging as fast as it can, it is done at ${upcoming(doneAt, format, now)}.`
    : `${cause} At the power that the car can get, it takes over ${PLAN_HOURS} hours.`;
}

export function outlookDetail(
  outlook: ChargeOutlook,
  blocks: PlanBlock[],
  format: Formats,
  now: Instant,
): string {
  const { doneAt, onTime, remainingWh, targetWh, solarWh } = outlook;
  if (!onTime || !doneAt) return explainLateness(outlook, blocks, format, now);
  const energy =
    remainingWh < targetWh
      ? `${format.energy(remainingWh)} of ${format.energy(targetWh)} to go`
      : format.energy(targetWh);
  const sunPercent = Math.round((100 * solarWh) / remainingWh);
  const sun =
    sunPercent > 0 ? `, ${format.percent(sunPercent)} from the sun` : '';
  return `${energy}${sun}. Done around ${upcoming(doneAt, format, now)}.`;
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

/** What a Stop would do to the target, to tell before it is sent. */
export function stopConsequence(
  { remainingWh, dueAt, latestStartAt }: ChargeOutlook,
  format: Formats,
  now: Instant,
): string {
  const needs = `The car still needs ${format.energy(remainingWh)}`;
  const due = format.dayTime(dueAt, now);
  if (Date.parse(dueAt) <= now) return `${needs}, which was due at ${due}.`;
  return Date.parse(latestStartAt) > now
    ? `${needs} by ${due}. It stays stopped, and will not be ready unless you go back to automatic by ${format.dayTime(latestStartAt, now)}.`
    : `${needs} by ${due}. There is no time to spare, so it will not be ready.`;
}

export function stopWarning(
  outlook: ChargeOutlook,
  format: Formats,
  now: Instant,
): string {
  if (Date.parse(outlook.dueAt) <= now)
    return 'Go back to automatic to finish it.';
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
