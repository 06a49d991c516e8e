import type { CommandRequest } from '../contract/index.ts';
import type { Decision } from '../control/index.ts';
import type { Holds } from '../planning/index.ts';
import type { Instant } from '../time/index.ts';

export function withRequest(
  holds: Holds,
  { target, payload }: CommandRequest,
  at: Instant,
): Holds {
  switch (target) {
    case 'charger':
      return {
        ...holds,
        charger: payload.action === 'auto' ? null : payload.action,
      };
    case 'battery':
      return { ...holds, battery: payload.action === 'auto' ? null : payload };
    case 'device': {
      const { deviceId, action } = payload;
      return {
        ...holds,
        devices: { ...holds.devices, [deviceId]: { action, at } },
      };
    }
  }
}

export function withoutEnded(
  holds: Holds,
  ended: Decision['endedHolds'],
): Holds {
  const devices = Object.entries(holds.devices).filter(
    ([id]) => !ended.deviceIds.includes(id),
  );
  return {
    charger: ended.charger ? null : holds.charger,
    battery: ended.battery ? null : holds.battery,
    devices: Object.fromEntries(devices),
  };
}
