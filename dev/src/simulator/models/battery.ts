import type { BatteryPayload } from '@noonwatt/core/contract';
import { energyWh, meanPowerW } from '@noonwatt/core/energy';
import type { BatterySpec } from '../site-spec.ts';

const ONE_WAY_EFFICIENCY = 0.95;
const FACTORY_SETTING: BatteryPayload = { action: 'auto', reserveSoc: 10 };

/** A home battery. Power above zero is discharge. */
export class Battery {
  /** In percent. */
  soc: number;
  setting = FACTORY_SETTING;

  constructor(private readonly spec: BatterySpec) {
    this.soc = spec.soc;
  }

  obey(setting: BatteryPayload): void {
    this.setting = setting;
  }

  fallBack(): void {
    this.obey({ action: 'auto', reserveSoc: this.setting.reserveSoc });
  }

  dropCommand(): void {
    this.obey(FACTORY_SETTING);
  }

  /** The power that it can keep up for so long, when the site lacks `needW`. */
  powerW(needW: number, durationMs: number): number {
    const { action, reserveSoc, targetSoc = 100, powerW } = this.setting;
    const { capacityWh, maxPowerW } = this.spec;
    const wattsFor = (percent: number): number =>
      meanPowerW((Math.max(0, percent) / 100) * capacityWh, durationMs);
    const intakeUpTo = (soc: number): number =>
      Math.min(maxPowerW, wattsFor(soc - this.soc) / ONE_WAY_EFFICIENCY);

    if (action === 'auto' && needW > 0) {
      const spareW = wattsFor(this.soc - reserveSoc) * ONE_WAY_EFFICIENCY;
      return Math.min(needW, maxPowerW, spareW);
    }
    const surplusW = Math.min(Math.max(0, -needW), intakeUpTo(100));
    const boughtW =
      action === 'grid_charge'
        ? Math.min(powerW ?? maxPowerW, intakeUpTo(targetSoc))
        : 0;
    return -Math.max(surplusW, boughtW);
  }

  run(powerW: number, durationMs: number): void {
    const drainW =
      powerW > 0 ? powerW / ONE_WAY_EFFICIENCY : powerW * ONE_WAY_EFFICIENCY;
    this.soc -= (100 * energyWh(drainW, durationMs)) / this.spec.capacityWh;
  }
}
