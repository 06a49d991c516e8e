import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import {
  type MeteredStay,
  priceSessions,
  spanOfStays,
} from '@noonwatt/core/charging';
import {
  type ControlPlan,
  type ControlState,
  runningStays,
} from '@noonwatt/core/control-loop';
import type { ChargeSession } from '@noonwatt/core/contract';
import { contains, DAY, floorTo, type Interval } from '@noonwatt/core/time';
import { groups } from 'd3-array';
import { And, LessThan, MoreThan, MoreThanOrEqual, Repository } from 'typeorm';
import { Clock } from '../clock/clock.ts';
import { catchUp, Snapshots } from '../control/snapshots.ts';
import { RecordReader } from '../history/reading/record-reader.ts';
import type { SiteEntity } from '../sites/site.entity.ts';
import { SitePrices } from '../tariffs/site-prices.ts';
import { SessionEntity } from './session.entity.ts';

type Site = Pick<SiteEntity, 'id' | 'timezone'>;

/** So much of the record is held at a time, however many years are asked for. */
const READ_AT_ONCE_MS = 120 * DAY;

/** Charging sessions, priced afresh from the record and the tariffs. */
@Injectable()
export class ChargeSessions {
  constructor(
    @InjectRepository(SessionEntity)
    private readonly sessions: Repository<SessionEntity>,
    private readonly snapshots: Snapshots,
    private readonly record: RecordReader,
    private readonly prices: SitePrices,
    private readonly clock: Clock,
  ) {}

  /** Those that began within the interval and took any energy, newest first. */
  async list(site: Site, interval: Interval): Promise<ChargeSession[]> {
    const finished = await this.sessions.find({
      where: {
        siteId: site.id,
        energyWh: MoreThan(0),
        pluggedInAt: And(
          MoreThanOrEqual(interval.start),
          LessThan(interval.end),
        ),
      },
      order: { pluggedInAt: 'DESC' },
    });
    const snapshot = await this.snapshots.read(site.id);
    const running = runningStays(
      catchUp(snapshot).controlState,
      snapshot.controlPlan,
    ).filter(stay => stay.energyWh > 0 && contains(interval, stay.pluggedInAt));
    const stretches = groups([...running, ...finished], stay =>
      floorTo(stay.pluggedInAt, READ_AT_ONCE_MS),
    );
    const sessions: ChargeSession[] = [];
    for (const [, stays] of stretches)
      sessions.push(...(await this.price(site, stays)));
    return sessions;
  }

  async running(
    site: Site,
    controlState: ControlState,
    controlPlan: ControlPlan,
  ): Promise<ChargeSession | null> {
    const [session = null] = await this.price(
      site,
      runningStays(controlState, controlPlan),
    );
    return session;
  }

  private async price(
    site: Site,
    stays: MeteredStay[],
  ): Promise<ChargeSession[]> {
    if (stays.length === 0) return [];
    const now = this.clock.now();
    const span = spanOfStays(stays, now);
    const [record, prices] = await Promise.all([
      this.record.quartersWithLoads(site, span),
      this.prices.between(site, span),
    ]);
    return priceSessions(stays, { now, record, prices });
  }
}
