import { sort } from 'd3-array';
import { netLoadW } from '../../forecast/index.ts';
import { type DeviceSetup, drawsPower } from '../../planning/index.ts';
import { type Instant, MINUTE } from '../../time/index.ts';
import { NOTABLE_DRAW_W } from '../setpoint.ts';
import type { DecideInput } from '../types.ts';
import { restEndOf } from './rest.ts';

/** Time for the car and the battery to make room, and for a short peak to pass. */
const SHED_AFTER_MS = MINUTE;

interface Shedding {
  /** The devices to switch back now. */
  deviceIds: string[];
  overLimitSince: Instant | null;
}

/** What devices may add. The car makes way for them, and the battery may run empty. */
export function roomForDevicesW({ setup, report }: DecideInput): number {
  return (setup.charger.gridLimitW ?? Infinity) - netLoadW(report);
}

/** Only what a rule or an override has switched on, and never a user's own switch. */
function canBeShed(
  { now, holds, state }: DecideInput,
  device: DeviceSetup,
): boolean {
  const memory = state.devices[device.id];
  if (!memory?.undo || !drawsPower(memory.action)) return false;
  if (device.id in holds.devices) return false;
  // Ending a boost does a compressor no harm. Stopping one that has just started does.
  const stopsCompressor = device.kind === 'heat_pump' && memory.undo === 'off';
  return !stopsCompressor || now >= restEndOf(device.kind, memory);
}

/** Sockets before heat pumps, and of each kind the last to be switched first. */
function devicesToShed(input: DecideInput, excessW: number): string[] {
  const { setup, report, state } = input;
  const candidates = sort(
    setup.devices.filter(device => canBeShed(input, device)),
    ({ kind }) => kind === 'heat_pump',
    ({ id }) => -(state.devices[id]?.switchedAt ?? 0),
  );
  const deviceIds: string[] = [];
  let leftW = excessW;
  for (const { id, key } of candidates) {
    const powerW = report.devices.find(each => each.id === key)?.powerW ?? 0;
    if (leftW <= 0 || powerW < NOTABLE_DRAW_W) continue;
    deviceIds.push(id);
    leftW -= powerW;
  }
  return deviceIds;
}

/** Devices go last: only for an excess that pausing the car and the battery's help leave. */
export function sheddingOf(input: DecideInput): Shedding {
  const { now, report, state } = input;
  const excessW = -roomForDevicesW(input) - Math.max(0, report.batteryW ?? 0);
  if (excessW <= 0) return { deviceIds: [], overLimitSince: null };
  const since = state.overLimitSince ?? now;
  const deviceIds =
    now - since >= SHED_AFTER_MS ? devicesToShed(input, excessW) : [];
  // Reports need time to show what that has freed.
  return { deviceIds, overLimitSince: deviceIds.length > 0 ? now : since };
}
