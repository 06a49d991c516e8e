import type { DeviceKind } from '../../energy/index.ts';
import { type Instant, MINUTE } from '../../time/index.ts';
import type { DeviceMemory } from '../state.ts';

/** How long a rule leaves a device as it was switched. Compressors need longer. */
const REST_MS: Record<DeviceKind, number> = {
  heat_pump: 15 * MINUTE,
  socket: 5 * MINUTE,
  appliance_meter: 0,
};

export function restEndOf(
  kind: DeviceKind,
  { switchedAt }: DeviceMemory,
): Instant {
  return (switchedAt ?? 0) + REST_MS[kind];
}
