import { setTimeout } from 'node:timers/promises';
import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { MINUTE, SECOND } from '@noonwatt/core/time';
import { Clock } from '../clock/clock.ts';
import { Database } from '../database/database.ts';
import { SiteEvents } from '../events/site-events.ts';
import { Jobs } from '../jobs/jobs.ts';
import { SitePrices } from '../tariffs/site-prices.ts';
import { CLAIM_DUE, MARK_STALE, RENEWAL_JOB } from './plans.queries.ts';
import { SitePlans } from './site-plans.ts';

const PLANS_A_CLAIM = 8;
/** Between claims, so that a fleet's plans leave time for control and other jobs. */
const REST_MS = 25;
const RETRY_AFTER_MS = MINUTE;

/** Makes plans again as they fall due, and when a site or its prices change. */
@Injectable()
export class PlanRenewals implements OnModuleInit {
  private readonly logger = new Logger(PlanRenewals.name);

  constructor(
    private readonly db: Database,
    private readonly plans: SitePlans,
    private readonly prices: SitePrices,
    private readonly events: SiteEvents,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.register({
      name: RENEWAL_JOB,
      everyMs: SECOND,
      run: stopping => this.renewDue(stopping),
    });
    this.events.on('siteChanged', ({ siteId }) =>
      this.plans.followChange(siteId),
    );
    this.events.on('pricesChanged', change =>
      'zone' in change
        ? this.markZone(change.zone)
        : this.plans.followChange(change.siteId),
    );
  }

  private async markZone(zone: string): Promise<void> {
    const siteIds = await this.prices.sitesInZone(zone);
    const now = new Date(this.clock.now());
    await this.db.query(MARK_STALE, [siteIds, siteIds.map(() => now)]);
  }

  private async tryRenewing(siteId: string): Promise<void> {
    try {
      await this.plans.renew(siteId);
    } catch (error) {
      this.logger.warn(`Site ${siteId} is planned later`, error);
    }
  }

  private async renewDue(stopping: AbortSignal): Promise<void> {
    while (!stopping.aborted) {
      const now = this.clock.now();
      const due = await this.db.query<{ siteId: string }>(CLAIM_DUE, [
        new Date(now),
        new Date(now + RETRY_AFTER_MS),
        PLANS_A_CLAIM,
      ]);
      // Side by side, so that their cycles share a batch.
      await Promise.all(due.map(({ siteId }) => this.tryRenewing(siteId)));
      if (due.length < PLANS_A_CLAIM) return;
      await setTimeout(REST_MS);
    }
  }
}
