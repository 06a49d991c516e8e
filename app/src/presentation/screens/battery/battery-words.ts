import { type BatteryReason, FULL_SOC } from '@noonwatt/core/contract';
import type { Formats } from '@noonwatt/core/format';
import type { Instant } from '@noonwatt/core/time';

/** Below this, an inverter is only keeping itself awake. */
const RESTING_BELOW_W = 30;

export function describeBatteryFlow(
  powerW: number | null,
  format: Formats,
): string {
  if (powerW === null) return 'Power not reported';
  if (Math.abs(powerW) < RESTING_BELOW_W) return 'Resting';
  return `${powerW > 0 ? 'Discharging' : 'Charging'} at ${format.power(Math.abs(powerW))}`;
}

/** Null when it can be charged to a level. */
export function whyNoGridCharge(soc: number | null): string | null {
  if (soc === null) return 'Needs a battery that reports its level';
  return soc >= FULL_SOC ? 'The battery is already full' : null;
}

export function explainBattery(
  reason: BatteryReason,
  format: Formats,
  now: Instant,
): string {
  switch (reason.kind) {
    case 'self_use':
      return 'It stores spare solar, and gives it back when you need power.';
    case 'at_reserve':
      return `It is keeping your reserve of ${format.percent(reason.reserveSoc)}.`;
    case 'user_hold':
      return 'On hold: it stores spare solar, and does not discharge.';
    case 'user_charge':
      return `Charging from the grid to ${format.percent(reason.targetSoc)}, then back to automatic.`;
    case 'cheap_charge':
      return `Charging to ${format.percent(reason.targetSoc)} while power is cheap.`;
    case 'saving_for_later':
      return `Saving its charge for the dearer hours after ${format.dayTime(reason.until, now)}.`;
    case 'car_charging':
      return 'Set to hold its charge, so that it does not empty into the car.';
    case 'grid_limit':
      return 'Keeping the site within its grid limit.';
    case 'override':
      return `Following your override until ${format.dayTime(reason.until, now)}.`;
  }
}
