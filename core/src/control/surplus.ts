import { sum } from 'd3-array';
import { type DeviceSetup, drawsPower } from '../planning/index.ts';
import type { DecideInput } from './types.ts';

/** What a device draws because a surplus rule has switched it on. */
export function surplusDrawW(
  { report, state }: DecideInput,
  device: DeviceSetup,
): number {
  const ruleId = state.devices[device.id]?.ruleId;
  const rule = device.rules.find(({ id }) => id === ruleId);
  if (rule?.trigger !== 'surplus' || !drawsPower(rule.action)) return 0;
  return report.devices.find(({ id }) => id === device.key)?.powerW ?? 0;
}

/**
 * What would be exported if the car, and the devices that run on surplus, took
 * nothing. What the battery gives is not surplus, and what it takes is its own.
 */
export function surplusW(input: DecideInput): number {
  const { gridW, batteryW = 0, charger } = input.report;
  const devicesW = sum(input.setup.devices, device =>
    surplusDrawW(input, device),
  );
  return -gridW - Math.max(0, batteryW) + (charger?.powerW ?? 0) + devicesW;
}
