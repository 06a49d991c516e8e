import { Injectable, type OnModuleInit } from '@nestjs/common';
import { OFFLINE_AFTER_MS } from '@noonwatt/core/contract';
import { createFormats, formatDuration } from '@noonwatt/core/format';
import { type Instant, QUARTER_HOUR, SECOND } from '@noonwatt/core/time';
import { Clock } from '../clock/clock.ts';
import { instantOf } from '../database/columns.ts';
import { Database } from '../database/database.ts';
import { Jobs } from '../jobs/jobs.ts';
import { type Notice, Notifier } from './notifier.ts';

const TELL_AFTER_MS = QUARTER_HOUR;
const SITES_A_BATCH = 50;

interface Outage {
  siteId: string;
  timezone: string;
  currency: string;
  since: Instant;
  lastSeenAt: Instant;
}

const describing = (change: string): string => `
  WITH changed AS (${change} RETURNING site_id, since)
  SELECT site_id AS "siteId", timezone, currency, ${instantOf('since')} AS since,
    ${instantOf('last_seen_at')} AS "lastSeenAt"
  FROM changed JOIN gateways USING (site_id) JOIN sites ON sites.id = site_id`;

const BEGIN_OUTAGES = describing(`
  INSERT INTO outages
  SELECT site_id, last_seen_at FROM gateways
  WHERE site_id IS NOT NULL AND last_seen_at <= $1
    AND NOT EXISTS (SELECT FROM outages WHERE site_id = gateways.site_id)
  ORDER BY site_id LIMIT ${SITES_A_BATCH}
  ON CONFLICT DO NOTHING`);

const END_OUTAGES = describing(`
  DELETE FROM outages WHERE site_id = ANY(ARRAY(
    SELECT site_id FROM outages JOIN gateways USING (site_id)
    WHERE last_seen_at > since
    LIMIT ${SITES_A_BATCH} FOR UPDATE OF outages SKIP LOCKED))`);

function wentOffline({ siteId, since, timezone, currency }: Outage): Notice {
  const when = createFormats({ timezone, currency }).dateTime(since);
  return {
    siteId,
    kind: 'offline',
    key: String(since),
    title: 'Installation offline',
    body: `The gateway has been silent since ${when}. Check its power and its internet connection.`,
  };
}

function cameBack({ siteId, since, lastSeenAt }: Outage): Notice {
  return {
    siteId,
    kind: 'back_online',
    key: String(since),
    title: 'Installation back online',
    body: `The gateway is reporting again, after ${formatDuration(lastSeenAt - since)}.`,
  };
}

/** Tells members when their gateway has long been silent, and when it is back. */
@Injectable()
export class OutageWatch implements OnModuleInit {
  /** Silence while the server itself was down is not the gateways' doing. */
  private listeningSince: Instant;

  constructor(
    private readonly db: Database,
    private readonly notifier: Notifier,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {
    this.listeningSince = clock.now();
  }

  onModuleInit(): void {
    this.jobs.register({
      name: 'watch-outages',
      everyMs: 30 * SECOND,
      run: () => this.check(),
    });
  }

  private async check(): Promise<void> {
    const now = this.clock.now();
    try {
      await this.announce(END_OUTAGES, [], cameBack);
      if (now - this.listeningSince < OFFLINE_AFTER_MS) return;
      await this.announce(
        BEGIN_OUTAGES,
        [new Date(now - TELL_AFTER_MS)],
        wentOffline,
      );
    } catch (error) {
      this.listeningSince = now;
      throw error;
    }
  }

  private async announce(
    change: string,
    values: unknown[],
    noticeOf: (outage: Outage) => Notice,
  ): Promise<void> {
    const count = await this.db.transaction(async manager => {
      const outages = await this.db.query<Outage>(change, values, manager);
      for (const outage of outages) {
        await this.notifier.raise(noticeOf(outage), manager);
      }
      return outages.length;
    });
    if (count === SITES_A_BATCH) await this.announce(change, values, noticeOf);
  }
}
