import { randomUUID } from 'node:crypto';
import {
  type BodyOf,
  DEFAULT_CURRENCY,
  type Role,
  type Site,
} from '@noonwatt/core/contract';
import {
  FLOWS,
  type QuarterSeriesWithLoads,
  UNKNOWN,
} from '@noonwatt/core/energy';
import {
  type Instant,
  type Interval,
  QUARTER_HOUR,
  toIso,
} from '@noonwatt/core/time';
import { simulateQuarters } from '../simulator/past.ts';
import type { SiteSpec } from '../simulator/site-spec.ts';
import type { MemoryGateway } from './memory-gateway.ts';

type Derived = 'role' | 'gatewaySerial' | `has${string}`;

export class MemorySite {
  readonly id = randomUUID();
  readonly details: Omit<Site, Derived>;
  /** Where its history starts. */
  recordedFrom: Instant;
  /** By the gateway's keys. */
  readonly deviceIds = new Map<string, string>();

  constructor(
    { pairingCode, timezone, currency, ...entered }: BodyOf<'pairSite'>,
    public gateway: MemoryGateway,
    private readonly clock: { now(): Instant },
  ) {
    this.recordedFrom = clock.now();
    this.details = {
      ...entered,
      id: this.id,
      timezone: timezone ?? this.spec.timezone,
      currency: currency ?? DEFAULT_CURRENCY,
      optimisationMode: 'auto',
      createdAt: toIso(clock.now()),
    };
  }

  get spec(): SiteSpec {
    return this.gateway.simulator.house.spec;
  }

  seenAs(role: Role): Site {
    return {
      ...this.details,
      role,
      hasSolar: this.details.pvKwp > 0 || this.spec.pvKwp > 0,
      hasBattery: this.spec.battery !== undefined,
      hasCharger: this.spec.charger !== undefined,
      gatewaySerial: this.gateway.simulator.serial,
    };
  }

  /** A device's own id, by the gateway's key for it. */
  deviceId(key: string): string {
    const id = this.deviceIds.get(key) ?? randomUUID();
    this.deviceIds.set(key, id);
    return id;
  }

  /** The key under which the gateway reports a device, if it does. */
  reportedKey(deviceId: string): string | undefined {
    const reported = this.gateway.newest?.devices;
    return reported?.find(({ id }) => this.deviceId(id) === deviceId)?.id;
  }

  /** The simulated record, which is unknown before `recordedFrom` and from now on. */
  quarters(interval: Interval): QuarterSeriesWithLoads {
    const { soc, ...series } = simulateQuarters(this.spec, interval);
    const indexOf = (at: Instant): number =>
      Math.max(0, (at - interval.start) / QUARTER_HOUR);
    const columns = [...FLOWS, 'chargerWh' as const].map(name => series[name]);
    const blank = (column: Float64Array, value: number): Float64Array =>
      column
        .fill(value, 0, Math.ceil(indexOf(this.recordedFrom)))
        .fill(value, Math.floor(indexOf(this.clock.now())));

    blank(series.measuredSeconds, 0);
    for (const column of columns) blank(column, UNKNOWN);
    const deviceWh = [...series.deviceWh].map(
      ([key, wh]) => [this.deviceId(key), blank(wh, UNKNOWN)] as const,
    );
    return { ...series, deviceWh: new Map(deviceWh) };
  }
}
