import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import {
  type ChargerReading,
  NEW_SESSION_METER,
  openStay,
  trackSessions,
} from '@noonwatt/core/charging';
import { MAX_MESSAGE_AGE_MS } from '@noonwatt/core/contract';
import { type Instant, MINUTE, SECOND } from '@noonwatt/core/time';
import { LessThan, MoreThanOrEqual, Repository } from 'typeorm';
import { Clock } from '../clock/clock.ts';
import { ControlLoop } from '../control/control-loop.ts';
import { Snapshots } from '../control/snapshots.ts';
import { Database } from '../database/database.ts';
import { type SiteEventPayloads, SiteEvents } from '../events/site-events.ts';
import { Jobs } from '../jobs/jobs.ts';
import { SessionEntity } from './session.entity.ts';
import * as sql from './session-recounts.queries.ts';

/** Most backlogs have come in whole by then. */
const COUNT_AFTER_MS = 15 * SECOND;
const COUNT_AGAIN_AFTER_MS = MINUTE;

interface Claim {
  siteId: string;
  revision: number;
  since: Instant;
}

/**
 * Control sees only fresh messages, so it misses what a car did during an
 * outage. Once the backlog is in, this counts those sessions again.
 */
@Injectable()
export class SessionRecounts implements OnModuleInit {
  constructor(
    @InjectRepository(SessionEntity)
    private readonly sessions: Repository<SessionEntity>,
    private readonly db: Database,
    private readonly snapshots: Snapshots,
    private readonly loop: ControlLoop,
    private readonly events: SiteEvents,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.events.on('backlog', backlogs => this.mark(backlogs));
    this.jobs.register({
      name: 'recount-sessions',
      everyMs: 5 * SECOND,
      run: stopping => this.recountDue(stopping),
    });
  }

  private async mark(backlogs: SiteEventPayloads['backlog']): Promise<void> {
    await this.db.query(sql.MARK, [
      backlogs.map(({ siteId }) => siteId),
      backlogs.map(({ from }) => new Date(from)),
      new Date(this.clock.now() + COUNT_AFTER_MS),
    ]);
  }

  private async recountDue(stopping: AbortSignal): Promise<void> {
    while (!stopping.aborted) {
      const now = this.clock.now();
      const [claim] = await this.db.query<Claim>(sql.CLAIM, [
        new Date(now),
        new Date(now + COUNT_AGAIN_AFTER_MS),
      ]);
      if (!claim) return;
      const since = await this.startOfCount(claim);
      if (since !== null) await this.recount(claim.siteId, since);
      await this.db.query(sql.FINISH, [claim.siteId, claim.revision]);
    }
  }

  /**
   * A session that the backlog falls into is counted whole, unless its first
   * samples are gone. Then it stands as the charger's counter left it.
   */
  private async startOfCount({
    siteId,
    since,
  }: Claim): Promise<Instant | null> {
    const { controlState, now } = await this.snapshots.read(siteId);
    const finished = await this.sessions.findOneBy({
      siteId,
      pluggedInAt: LessThan(since),
      unpluggedAt: MoreThanOrEqual(since),
    });
    const stay = finished ?? openStay(controlState.meter);
    if (!stay || stay.pluggedInAt >= since) return since;
    const hasSamples = stay.pluggedInAt >= now - MAX_MESSAGE_AGE_MS;
    return hasSamples ? stay.pluggedInAt : stay.unpluggedAt;
  }

  private async recount(siteId: string, since: Instant): Promise<void> {
    const from = [siteId, new Date(since)];
    const [before] = await this.db.query<{ counterWh: number }>(
      sql.COUNTER_BEFORE,
      from,
    );
    const readings = await this.db.query<ChargerReading>(sql.READINGS, from);
    const until = readings.at(-1)?.at;
    if (until === undefined) return;
    const counted = trackSessions(
      { ...NEW_SESSION_METER, ...before },
      readings,
    );
    await this.loop.run({ siteId, recount: { ...counted, since, until } });
  }
}
