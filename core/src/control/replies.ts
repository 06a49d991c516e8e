import {
  type Battery,
  type BatteryChange,
  batteryErrors,
  type CommandRequest,
  type Device,
  type DeviceDetails,
} from '../contract/index.ts';
import type { Report } from '../forecast/index.ts';
import type { Holds, SiteSetup } from '../planning/index.ts';
import type { Decision } from './types.ts';

// The battery and the devices, as the API tells of them.

interface Status {
  report: Report | null;
  holds: Holds;
  decision: Decision | null;
}

export function batteryOf(
  setup: SiteSetup,
  { report, holds, decision }: Status,
): Battery {
  const { capacityKwh, maxPowerW, reserveSoc } = setup.battery;
  return {
    siteId: setup.id,
    capacityKwh,
    maxPowerW,
    reserveSoc,
    mode: holds.battery?.action ?? 'auto',
    targetSoc: holds.battery?.targetSoc ?? null,
    soc: report?.soc ?? null,
    powerW: report?.batteryW ?? null,
    reason: decision?.battery?.reason ?? null,
  };
}

/** The command that a change of mode or level comes down to, if it is a change. */
export function commandForMode(
  battery: Battery,
  change: BatteryChange,
): CommandRequest | null {
  const action = change.mode ?? battery.mode;
  if (action !== 'grid_charge') {
    return action === battery.mode
      ? null
      : { target: 'battery', payload: { action } };
  }
  const targetSoc = change.targetSoc ?? battery.targetSoc;
  if (targetSoc === null) throw batteryErrors.targetMissing();
  return targetSoc === battery.targetSoc
    ? null
    : { target: 'battery', payload: { action, targetSoc } };
}

export function deviceOf(
  {
    id,
    siteId,
    key,
    kind,
    name,
  }: DeviceDetails & Pick<Device, 'id' | 'siteId'> & { key: string | null },
  { report, decision }: Status,
  todayWh: number | null,
): Device {
  const reported = report?.devices.find(each => each.id === key);
  const verdict = decision?.devices[id];
  return {
    id,
    siteId,
    kind,
    name,
    isOn: reported?.isOn ?? null,
    powerW: reported?.powerW ?? null,
    todayWh,
    controllable: kind !== 'appliance_meter',
    action: verdict?.instruction?.payload.action ?? null,
    reason: verdict?.reason ?? null,
  };
}
