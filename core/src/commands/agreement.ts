import type {
  BatteryPayload,
  ChargerPayload,
  DevicePayload,
  GatewayMessage,
  Instruction,
} from '../contract/index.ts';

/** Cars draw a little more than they are told, and meters are not exact. */
const SETPOINT_TOLERANCE = 1.15;
const METER_NOISE_W = 100;

function chargerContradicts(
  payload: ChargerPayload,
  { charger }: GatewayMessage,
): boolean {
  if (!charger || charger.state === 'idle' || charger.state === 'fault') {
    return false;
  }
  if (payload.action === 'stop') return charger.state === 'charging';
  const mostW = (payload.powerW ?? Infinity) * SETPOINT_TOLERANCE;
  return charger.state !== 'charging' || charger.powerW > mostW;
}

function batteryContradicts(
  { action, reserveSoc, targetSoc = 100 }: BatteryPayload,
  { batteryW, soc }: GatewayMessage,
): boolean {
  if (batteryW === undefined || soc === undefined) return false;
  if (batteryW > METER_NOISE_W) return action !== 'auto' || soc < reserveSoc;
  return action === 'grid_charge' && soc < targetSoc && batteryW >= 0;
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
