import type { ChargeOutlook, PlanBlock } from '@noonwatt/core/contract';
import type { Formats } from '@noonwatt/core/format';
import type { Instant } from '@noonwatt/core/time';

/** Less than this rounds to nothing. */
const HALF_A_CENT = 0.005;

export function isWorthTelling(amount: number | null): amount is number {
  return amount !== null && Math.abs(amount) >= HALF_A_CENT;
}

/** `Ready by 07:00 tomorrow for about €3.10` */
export function outlookHeadline(
  outlook: ChargeOutlook,
  format: Formats,
  now: Instant,
): string {
  const { dueAt, onTime, cost, expectedWh, targetWh, remainingWh } = outlook;
  const due = format.dayTime(dueAt, now);
  if (Date.parse(dueAt) <= now)
    return `${format.energy(remainingWh)} still to go`;
  if (!onTime) {
    return `Only ${format.energy(expectedWh)} of ${format.energy(targetWh)} by ${due}`;
  }
  if (cost === null) return `Ready by ${due}`;
  const more = remainingWh < targetWh ? ' more' : '';
  return cost <= -HALF_A_CENT
    ? `Ready by ${due}, earning about ${format.money(-cost)}`
    : `Ready by ${due} for about ${format.money(cost)}${more}`;
}

export function outlookDetail(
  outlook: ChargeOutlook,
  format: Formats,
  now: Instant,
): string {
  const { doneAt, onTime, remainingWh, targetWh, solarWh } = outlook;
  if (!doneAt) return 'The grid limit leaves the car too little power.';
  const done = format.dayTime(doneAt, now);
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
  const saving = (costIfNow ?? 0) - (cost ?? 0);
  return saving >= HALF_A_CENT ? `Saves ${format.money(saving)}` : undefined;
}

export function stopWarning(
  outlook: ChargeOutlook,
  format: Formats,
  now: Instant,
): string {
  const due = format.dayTime(outlook.dueAt, now);
  return Date.parse(outlook.latestStartAt) > now
    ? `Go back to automatic by ${format.dayTime(outlook.latestStartAt, now)} to be ready by ${due}.`
    : `Go back to automatic now to get the most in for ${due}.`;
}

export function plugInReminder(
  { startAt, latestStartAt }: ChargeOutlook,
  format: Formats,
  now: Instant,
): { title: string; message?: string } {
  const by = (when: string | null): string | null =>
    when && Date.parse(when) > now ? format.dayTime(when, now) : null;
  const planned = by(startAt);
  const latest = by(latestStartAt);
  return {
    title: `Plug in ${planned ? `by ${planned}` : 'now'} to follow the plan`,
    message:
      latest && latest !== planned
        ? `Up to ${latest} the car can still be ready, but it may cost more.`
        : undefined,
  };
}

const BLOCK_REASONS: Partial<Record<PlanBlock['reason'], string>> = {
  cheapest: 'Lowest price',
  last_chance: 'No time to wait',
  surplus: 'Solar surplus',
  cheap_time: 'Cheap time',
  user_command: 'At full power',
  override: 'Set by you',
};

export function blockReason({ action, reason }: PlanBlock): string {
  return action === 'pause'
    ? 'Paused by you'
    : (BLOCK_REASONS[reason] ?? 'Planned');
}
