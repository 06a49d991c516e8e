import type { ChargeSchedule, ScheduleMode } from '@noonwatt/core/contract';
import {
  formatDayFrom,
  type Formats,
  formatWeekdays,
} from '@noonwatt/core/format';
import type { LocalDate } from '@noonwatt/core/time';
import type { Choice, IconName } from '../../../components';

/** A mid-sized car over a year, with charging losses. */
const KM_PER_KWH = 5;

export const MODES: Record<
  ScheduleMode,
  { label: string; icon: IconName; detail: string }
> = {
  cheap: {
    label: 'Cheap',
    icon: 'piggy-bank-outline',
    detail: 'Books the cheapest times, and counts on no sun.',
  },
  solar: {
    label: 'Solar',
    icon: 'white-balance-sunny',
    detail:
      'Waits for the sun, and buys only what it will not deliver in time.',
  },
  either: {
    label: 'Either',
    icon: 'scale-balance',
    detail: 'Takes the sun or cheap power, whichever costs least.',
  },
};

export const MODE_CHOICES: Choice<ScheduleMode>[] = (
  ['cheap', 'solar', 'either'] as const
).map(value => ({ value, label: MODES[value].label }));

export function explainMode(mode: ScheduleMode, hasSolar: boolean): string {
  return hasSolar || mode === 'cheap'
    ? MODES[mode].detail
    : 'With no solar here, this books the cheapest times too.';
}

export function explainTarget(
  targetKwh: number | undefined,
  format: Formats,
): string {
  const least = 'At least this much, counted from plug-in';
  if (targetKwh === undefined) return `${least}.`;
  return `${least}: about ${format.number(Math.round(targetKwh) * KM_PER_KWH)} km.`;
}

/** `20 kWh by 07:00` */
export function scheduleTitle(
  { targetKwh, readyBy }: ChargeSchedule,
  format: Formats,
): string {
  return `${format.number(targetKwh)} kWh by ${readyBy}`;
}

/** `Weekdays · Cheap` */
export function scheduleDetail(
  { days, onceOn, enabled, mode }: ChargeSchedule,
  today: LocalDate,
): string {
  const once =
    enabled && onceOn ? `Once, ${formatDayFrom(onceOn, today)}` : 'Once';
  return `${days.length > 0 ? formatWeekdays(days) : once} · ${MODES[mode].label}`;
}
