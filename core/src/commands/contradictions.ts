import type {
  BatteryPayload,
  ChargerPayload,
  DevicePayload,
  GatewayMessage,
  Instruction,
} from '../contract/index.ts';
import { exceedsSetpoint } from '../control/index.ts';

const METER_NOISE_W = 100;

function chargerContradicts(
  payload: ChargerPayload,
  { charger }: GatewayMessage,
): boolean {
  if (!charger || charger.state === 'idle' || charger.state === 'fault') {
    return false;
  }
  if (payload.action === 'stop') return charger.state === 'charging';
  return (
    charger.state !== 'charging' ||
    exceedsSetpoint(charger.powerW, payload.powerW ?? Infinity)
  );
}

function batteryContradicts(
  { action, reserveSoc, targetSoc = 100 }: BatteryPayload,
  { batteryW, soc }: GatewayMessage,
): boolean {
  if (batteryW === undefined) return false;
  const isBelow = (level: number): boolean => soc !== undefined && soc < level;
  if (batteryW > METER_NOISE_W) return action !== 'auto' || isBelow(reserveSoc);
  return action === 'grid_charge' && isBelow(targetSoc) && batteryW >= 0;
}

function deviceContradicts(
  { action, deviceKey }: DevicePayload,
  { devices }: GatewayMessage,
): boolean {
  // A report does not say whether a heat pump is boosted.
  if (action === 'boost' || action === 'normal') return false;
  const device = devices.find(({ id }) => id === deviceKey);
  return device !== undefined && device.isOn !== (action === 'on');
}

/** Whether a report shows that a target is not doing what it was told. */
export function contradicts(
  message: GatewayMessage,
  instruction: Instruction,
): boolean {
  switch (instruction.target) {
    case 'charger':
      return chargerContradicts(instruction.payload, message);
    case 'battery':
      return batteryContradicts(instruction.payload, message);
    case 'device':
      return deviceContradicts(instruction.payload, message);
  }
}
