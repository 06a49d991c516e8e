import type { Instruction } from '@noonwatt/core/contract';
import type { Instant } from '@noonwatt/core/time';
import { sum } from 'd3-array';
import { Battery } from './models/battery.ts';
import { Charger } from './models/charger.ts';
import { climateOf, type Conditions } from './models/climate.ts';
import { Device } from './models/device.ts';
import {
  type Installation,
  type Measurement,
  type Outcome,
  REPORT_INTERVAL_MS,
} from './installation.ts';
import { unmeteredLoadOf } from './models/occupants.ts';
import { clearSkyW } from './models/panels.ts';
import type { SiteSpec } from './site-spec.ts';

/** Whole watts, toward zero so that no limit is passed, and never -0. */
const whole = (watts: number): number => Math.trunc(watts) || 0;

/** A simulated site. In every measurement, grid + solar + battery = load. */
export class House implements Installation {
  readonly battery: Battery | undefined;
  readonly charger: Charger | undefined;
  readonly devices: Device[];

  /**
   * Figures that replace the weather's and the occupants'. With `loadW` set,
   * only the car, a socket that is on and a boosted heat pump add to it.
   */
  forced: { solarW?: number; loadW?: number } = {};

  private readonly conditionsAt: (at: Instant) => Conditions;
  private readonly unmeteredW: (now: Conditions) => number;
  private held = { at: 0, forMs: 0, batteryW: 0, chargerW: 0 };

  constructor(readonly spec: SiteSpec) {
    this.battery = spec.battery && new Battery(spec.battery);
    this.charger = spec.charger && new Charger(spec.charger);
    this.devices = spec.devices.map(device => new Device(device, spec));
    this.conditionsAt = climateOf(spec);
    this.unmeteredW = unmeteredLoadOf(spec);
  }

  device(key: string): Device | undefined {
    return this.devices.find(device => device.spec.key === key);
  }

  /** The flows hold until the next measurement, for `forMs` at most. */
  measure(at: Instant, forMs = REPORT_INTERVAL_MS): Measurement {
    this.runUntil(at);
    const { battery, charger } = this;
    const now = this.conditionsAt(at);
    const devices = this.devices.map(device => this.meter(device, now));
    const chargerW = whole(charger?.powerW(at, forMs) ?? 0);
    const loadW =
      whole(this.forced.loadW ?? this.unmeteredW(now)) +
      sum(devices, device => device.powerW) +
      chargerW;
    const solarW = this.solarW(now);
    const needW = loadW - (solarW ?? 0);
    const batteryW = whole(battery?.powerW(needW, forMs) ?? 0);
    this.held = { at, forMs, batteryW, chargerW };

    return {
      gridW: needW - batteryW,
      solarW,
      loadW,
      batteryW: battery && batteryW,
      soc: battery && Math.round(battery.soc * 10) / 10,
      devices,
      charger: charger && {
        state: charger.stateAt(chargerW),
        powerW: chargerW,
        sessionWh: charger.isPluggedIn ? Math.round(charger.sessionWh) : 0,
      },
    };
  }

  obey({ target, payload }: Instruction, at: Instant): Outcome {
    if (target === 'charger' && this.charger) {
      this.charger.obey(payload, at);
      return { ok: true, takesEffectAt: at + this.charger.spec.lagMs };
    }
    if (target === 'battery' && this.battery) {
      this.battery.obey(payload);
      return { ok: true, takesEffectAt: at };
    }
    if (target === 'device') {
      const device = this.device(payload.deviceKey);
      if (device && device.spec.kind !== 'appliance_meter') {
        device.obey(payload);
        return { ok: true, takesEffectAt: at };
      }
    }
    return { ok: false, reason: `There is no such ${target} to switch.` };
  }

  fallBack(at: Instant): void {
    for (const part of this.parts()) part.fallBack(at);
  }

  dropCommands(): void {
    for (const part of this.parts()) part.dropCommand();
  }

  private parts(): (Battery | Charger | Device)[] {
    return [this.battery, this.charger, ...this.devices].filter(
      part => part !== undefined,
    );
  }

  private runUntil(at: Instant): void {
    const { held } = this;
    const durationMs = Math.min(Math.max(0, at - held.at), held.forMs);
    this.battery?.run(held.batteryW, durationMs);
    this.charger?.run(held.chargerW, durationMs);
  }

  private solarW(now: Conditions): number | undefined {
    if (this.forced.solarW !== undefined) return whole(this.forced.solarW);
    if (this.spec.pvKwp === 0) return undefined;
    return whole(clearSkyW(this.spec, now.at) * now.clearness);
  }

  private meter(
    device: Device,
    now: Conditions,
  ): Measurement['devices'][number] {
    const powerW = whole(
      this.forced.loadW === undefined ? device.powerW(now) : device.switchedW(),
    );
    const isOn =
      device.spec.kind === 'appliance_meter'
        ? powerW > 0
        : device.action !== 'off';
    return { id: device.spec.key, powerW, isOn };
  }
}
