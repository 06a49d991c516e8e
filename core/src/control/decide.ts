import type { Instruction } from '../contract/index.ts';
import { decideCharger } from './charger/decide-charger.ts';
import { decideBattery, hasBatteryHoldEnded } from './decide-battery.ts';
import { decideDevices } from './devices/decide-devices.ts';
import { surplusW } from './surplus.ts';
import type { DecideInput, Decision } from './types.ts';

const NO_CAR = { claimW: 0, isBuying: false };

/** The car chooses first. The battery and the devices get what it leaves. */
export function decide(input: DecideInput): Decision {
  const { charger, soc } = input.report;
  const charging = charger && decideCharger(input, charger);
  const car = charging ?? NO_CAR;
  const battery =
    soc === undefined ? undefined : decideBattery({ input, soc, car });
  const devices = decideDevices(input, surplusW(input) - car.claimW);
  return {
    charger: charging?.verdict ?? null,
    battery: battery?.verdict ?? null,
    devices: devices.verdicts,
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
    verdict => verdict?.instruction ?? [],
  );
}
