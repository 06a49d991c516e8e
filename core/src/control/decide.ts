import type { Instruction } from '../contract/index.ts';
import type { Report } from '../forecast/index.ts';
import { decideCharger } from './charger/decide-charger.ts';
import { NO_DEMAND } from './charger/demand.ts';
import { decideBattery, hasBatteryHoldEnded } from './decide-battery.ts';
import { decideDevices } from './devices/decide-devices.ts';
import { surplusW } from './surplus.ts';
import type { DecideInput, Decision } from './types.ts';

function hasBattery({ soc, batteryW }: Report): boolean {
  return soc !== undefined || batteryW !== undefined;
}

/** Whether there is anything to decide for. */
export function hasTargets(report: Report): boolean {
  return (
    report.charger !== undefined ||
    hasBattery(report) ||
    report.devices.length > 0
  );
}

/** The car chooses first. The battery and the devices get what it leaves. */
export function decide(input: DecideInput): Decision {
  const { charger } = input.report;
  const charging = charger && decideCharger(input, charger);
  const car = charging?.demand ?? NO_DEMAND;
  const battery = hasBattery(input.report)
    ? decideBattery({ input, car })
    : null;
  const devices = decideDevices(input, surplusW(input) - car.surplusW);
  return {
    charger: charging?.decision ?? null,
    battery: battery?.decision ?? null,
    devices: devices.decisions,
    endedHolds: {
      charger: input.holds.charger !== null && charger?.state === 'idle',
      battery: hasBatteryHoldEnded(input),
      deviceIds: devices.endedHolds,
    },
    state: {
      charger: charging?.memory ?? input.state.charger,
      battery: battery?.memory ?? null,
      ...devices.state,
    },
  };
}

export function instructionsOf({
  charger,
  battery,
  devices,
}: Decision): Instruction[] {
  return [charger, battery, ...Object.values(devices)].flatMap(
    decision => decision?.instruction ?? [],
  );
}
