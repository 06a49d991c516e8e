import { Injectable, type OnModuleInit } from '@nestjs/common';
import { isKnown } from '@noonwatt/core/energy';
import {
  addDays,
  dayInterval,
  type LocalDate,
  localDateAt,
  localTimeAt,
  MINUTE,
} from '@noonwatt/core/time';
import { flatGroup } from 'd3-array';
import { Clock } from '../clock/clock.ts';
import { Database } from '../database/database.ts';
import { Jobs } from '../jobs/jobs.ts';
import { Outbox } from '../mail/outbox.ts';
import { DayAheadPrices } from '../prices/day-ahead-prices.ts';
import { ZONE_USES, type ZoneUse } from './tariffs.queries.ts';

/** Markets publish early in the afternoon; night plans need the prices by now. */
const DUE_BY = '18:00';
/** West of the market's clock, a day's last hour comes with the next auction. */
const MOST_UNPUBLISHED_QUARTERS = 4;

function covers({ from, to }: ZoneUse, date: LocalDate): boolean {
  return (!from || from <= date) && (!to || date < to);
}

/** Mails the operator when a zone in use lacks tomorrow's prices by evening. */
@Injectable()
export class MissingPricesWatch implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly dayAhead: DayAheadPrices,
    private readonly outbox: Outbox,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit(): void {
    this.jobs.register({
      name: 'watch-missing-prices',
      everyMs: 10 * MINUTE,
      run: () => this.run(),
    });
  }

  private async run(): Promise<void> {
    const now = this.clock.now();
    const byZoneAndClock = flatGroup(
      await this.db.query<ZoneUse>(ZONE_USES),
      use => use.zone,
      use => use.timezone,
    );
    for (const [zone, timezone, uses] of byZoneAndClock) {
      const tomorrow = addDays(localDateAt(now, timezone), 1);
      const isDue =
        localTimeAt(now, timezone) >= DUE_BY &&
        uses.some(use => covers(use, tomorrow));
      if (isDue && !(await this.isPublished({ zone, timezone }, tomorrow))) {
        await this.tellOperator(zone, tomorrow);
      }
    }
  }

  private async isPublished(
    use: Pick<ZoneUse, 'zone' | 'timezone'>,
    date: LocalDate,
  ): Promise<boolean> {
    const zones = await this.dayAhead.zones();
    const zone = zones.find(known => known.zone === use.zone);
    if (!zone) return false;
    const day = dayInterval(date, use.timezone);
    const { pricePerMwh } = await this.dayAhead.between(zone, day);
    const unpublished = pricePerMwh.filter(price => !isKnown(price));
    return unpublished.length <= MOST_UNPUBLISHED_QUARTERS;
  }

  private tellOperator(zone: string, date: LocalDate): Promise<void> {
    return this.outbox.sendToOperatorOnce(`prices ${zone} ${date}`, {
      subject: `No day-ahead prices for ${zone} on ${date}`,
      text: [
        `Zone ${zone} still lacks prices for tomorrow, ${date}.`,
        'Until they arrive, its sites are planned on estimates, have no cheap time, and show their energy as unpriced.',
        `Import them with: npm run operator -- prices import --zone ${zone} FILE`,
      ].join('\n\n'),
    });
  }
}
