import type { DeviceAction, DevicePayload } from '@noonwatt/core/contract';
import { type Conditions, isWeekend } from './climate.ts';
import { Noise } from './noise.ts';
import type { DeviceSpec, SiteSpec } from '../site-spec.ts';

const HEATS_BELOW_C = 14;
const FULL_HEAT_AT_C = -10;
/** An appliance heats for the first part of its run, and then only turns. */
const HEATING_SHARE_OF_RUN = 0.3;
const TURNING_SHARE_OF_POWER = 0.2;

type Appliance = Extract<DeviceSpec, { kind: 'appliance_meter' }>;

/** A heat pump, a switched socket or a metered appliance. */
export class Device {
  private command: Pick<DevicePayload, 'action' | 'fallback'> | undefined;
  private readonly noise: Noise;

  constructor(
    readonly spec: DeviceSpec,
    private readonly site: SiteSpec,
  ) {
    this.noise = new Noise(site.seed).fork(spec.key);
  }

  get action(): DeviceAction {
    return this.command?.action ?? (this.spec.kind === 'socket' ? 'off' : 'on');
  }

  obey(command: Pick<DevicePayload, 'action' | 'fallback'>): void {
    this.command = command;
  }

  fallBack(): void {
    if (this.command?.fallback) this.obey({ action: this.command.fallback });
  }

  dropCommand(): void {
    this.command = undefined;
  }

  /** What it draws by being switched, whatever the hour and the weather. */
  switchedW(): number {
    const isFlatOut =
      this.spec.kind === 'socket'
        ? this.action !== 'off'
        : this.action === 'boost';
    return isFlatOut ? this.spec.ratedW : 0;
  }

  powerW(now: Conditions): number {
    if (this.action === 'off') return 0;
    return this.switchedW() || this.spec.ratedW * this.demand(now);
  }

  private demand(now: Conditions): number {
    if (this.spec.kind === 'appliance_meter') return this.cycle(this.spec, now);
    const cold =
      (HEATS_BELOW_C - now.temperatureC) / (HEATS_BELOW_C - FULL_HEAT_AT_C);
    return Math.min(1, Math.max(0.015, cold));
  }

  private cycle(
    { daysAWeek, starts: [earliest, latest], runHours }: Appliance,
    { day, hour }: Conditions,
  ): number {
    const isClosed = this.site.type === 'business' && isWeekend(day);
    if (isClosed || this.noise.pick(2 * day) >= daysAWeek / 7) return 0;

    const start = earliest + (latest - earliest) * this.noise.pick(2 * day + 1);
    const progress = (hour - start) / runHours;
    if (progress < 0 || progress >= 1) return 0;
    return progress < HEATING_SHARE_OF_RUN ? 1 : TURNING_SHARE_OF_POWER;
  }
}
