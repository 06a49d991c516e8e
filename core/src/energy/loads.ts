import { type Column, knownOr, valueAt } from './column.ts';

export const DEVICE_KINDS = ['heat_pump', 'socket', 'appliance_meter'] as const;
export type DeviceKind = (typeof DEVICE_KINDS)[number];

/** What is left of consumption beside the loads that have their own meter. */
interface Remainder {
  /** "Everything else": never below zero. */
  otherWh: Column;
  /** What the loads' meters claim beyond the site's own: never above zero. */
  mismatchWh: Column;
}

/** With the loads, it adds up to consumption wherever that is known. */
export function remainderOf(
  consumptionWh: Column,
  loads: Iterable<Column>,
): Remainder {
  const leftWh = consumptionWh.slice();
  for (const loadWh of loads) {
    for (let index = 0; index < leftWh.length; index++) {
      leftWh[index] =
        valueAt(leftWh, index) - knownOr(valueAt(loadWh, index), 0);
    }
  }
  return {
    otherWh: leftWh.map(wh => Math.max(0, wh)),
    mismatchWh: leftWh.map(wh => Math.min(0, wh)),
  };
}
