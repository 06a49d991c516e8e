import type { ChargerPayload, ChargerState } from '@noonwatt/core/contract';
import { energyWh, meanPowerW } from '@noonwatt/core/energy';
import type { Instant } from '@noonwatt/core/time';
import type { ChargerSpec } from '../site-spec.ts';

const NEARLY_EMPTY_CAR_WH = 60_000;
/** Left alone, a charger charges. */
const FACTORY_SETTING: ChargerPayload = { action: 'start' };

/** A charger and the car that is plugged into it. */
export class Charger {
  hasFault = false;
  isPluggedIn = false;
  /** What the car has taken since it was last plugged in. */
  sessionWh = 0;
  setting = FACTORY_SETTING;

  private roomWh = 0;
  /** The car keeps to the earlier offer until its lag is over. */
  private lagging = { offerW: 0, until: 0 };

  constructor(readonly spec: ChargerSpec) {}

  /** The car is full, and stops drawing, once it has taken `roomWh`. */
  plugIn(roomWh = NEARLY_EMPTY_CAR_WH): void {
    this.isPluggedIn = true;
    this.roomWh = roomWh;
    this.sessionWh = 0;
  }

  unplug(): void {
    this.isPluggedIn = false;
  }

  obey(setting: ChargerPayload, at: Instant): void {
    this.lagging = { offerW: this.offerW(at), until: at + this.spec.lagMs };
    this.setting = setting;
  }

  fallBack(at: Instant): void {
    const { fallback } = this.setting;
    if (fallback && at >= Date.parse(fallback.startAt)) {
      this.setting = { action: 'start', powerW: fallback.powerW };
    }
  }

  dropCommand(): void {
    this.setting = FACTORY_SETTING;
  }

  /** The power that the car can keep up for so long. */
  powerW(at: Instant, durationMs: number): number {
    if (!this.isPluggedIn || this.hasFault) return 0;
    const fillingW = meanPowerW(this.roomWh - this.sessionWh, durationMs);
    return Math.min(this.offerW(at) * this.spec.drawRatio, fillingW);
  }

  run(powerW: number, durationMs: number): void {
    this.sessionWh += energyWh(powerW, durationMs);
  }

  stateAt(powerW: number): ChargerState {
    if (this.hasFault) return 'fault';
    if (!this.isPluggedIn) return 'idle';
    if (powerW > 0) return 'charging';
    return this.setting.action === 'stop' ? 'paused' : 'plugged';
  }

  private offerW(at: Instant): number {
    if (at < this.lagging.until) return this.lagging.offerW;
    if (this.setting.action === 'stop') return 0;
    const { minPowerW, maxPowerW } = this.spec;
    const wantedW = this.setting.powerW ?? maxPowerW;
    return Math.min(maxPowerW, Math.max(minPowerW, wantedW));
  }
}
