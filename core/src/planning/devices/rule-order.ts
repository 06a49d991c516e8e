import { range, sort } from 'd3-array';
import type { DeviceAction } from '../../contract/index.ts';
import { HOUR } from '../../time/index.ts';
import type { DeviceSetup, SavedRule } from '../types.ts';
import { dailyWindow } from './rule-times.ts';

const HOURS_A_WEEK = 7 * 24;

export function drawsPower(action: DeviceAction | null): boolean {
  return action === 'on' || action === 'boost';
}

/** The enabled ones of a device's rules, the winner of any conflict first. */
export function latestEditedFirst<Saved extends SavedRule>(
  rules: Saved[],
): Saved[] {
  return rules
    .filter(rule => rule.enabled)
    .sort((a, b) => b.editedAt - a.editedAt);
}

/** The surplus rules of all devices, in the order in which they get their share. */
export function surplusQueue(
  devices: DeviceSetup[],
): { device: DeviceSetup; rule: SavedRule }[] {
  const queue = devices.flatMap(device =>
    device.rules
      .filter(rule => rule.enabled && rule.trigger === 'surplus')
      .map(rule => ({ device, rule })),
  );
  return sort(queue, ({ rule }) => rule.createdAt);
}

/** The sockets that run on surplus. A heat pump would run without it too. */
export function surplusLoadsOf(devices: DeviceSetup[]): DeviceSetup[] {
  return devices.filter(
    device =>
      device.kind === 'socket' &&
      surplusQueue([device]).some(({ rule }) => drawsPower(rule.action)),
  );
}

function hoursOfWeek(rule: SavedRule): number[] {
  const { fromMs, toMs } = dailyWindow(rule);
  const hours = range(Math.floor(fromMs / HOUR), Math.ceil(toMs / HOUR));
  return rule.days.flatMap(day =>
    hours.map(hour => (24 * day + hour) % HOURS_A_WEEK),
  );
}

/**
 * The later-edited rule, among those of the same device, that wants something
 * else in an hour in which this one can apply.
 */
export function winnerOver(
  rule: SavedRule,
  rules: SavedRule[],
): SavedRule | undefined {
  if (!rule.enabled) return undefined;
  const hours = new Set(hoursOfWeek(rule));
  return latestEditedFirst(rules).find(
    other =>
      other.editedAt > rule.editedAt &&
      other.action !== rule.action &&
      hoursOfWeek(other).some(hour => hours.has(hour)),
  );
}
