import { Injectable, type OnModuleInit } from '@nestjs/common';
import { MINUTE } from '@noonwatt/core/time';
import { Channels } from '../database/channels.ts';
import { Database } from '../database/database.ts';
import { SiteEvents } from '../events/site-events.ts';
import { Jobs } from '../jobs/jobs.ts';
import { CLAIM_UNANNOUNCED_ZONES } from './day-ahead-prices.queries.ts';
import { PRICES_CHANNEL } from './day-ahead-prices.ts';

const JOB = 'announce-prices';

/**
 * Prices are imported by another process. One server announces each import: at
 * once, or when it starts if none was running.
 */
@Injectable()
export class PriceAnnouncer implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly channels: Channels,
    private readonly events: SiteEvents,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit(): void {
    this.jobs.register({ name: JOB, everyMs: MINUTE, run: () => this.run() });
    this.channels.listen(PRICES_CHANNEL, {
      onMessage: () => this.jobs.wake(JOB),
    });
  }

  private async run(): Promise<void> {
    const zones = await this.db.query<{ zone: string }>(
      CLAIM_UNANNOUNCED_ZONES,
    );
    for (const { zone } of zones) {
      await this.events.emit('pricesChanged', { zone });
    }
  }
}
