import { savingByMonth } from '@noonwatt/core/charging';
import type { savingsRoutes } from '@noonwatt/core/contract';
import { toQuarterSeries } from '@noonwatt/core/history';
import { savingsOfYear, yearInterval } from '@noonwatt/core/tariffs';
import type { HandlersOf } from '../handler.ts';
import { recordedSpansOf, recordOf } from '../memory-record.ts';
import { sessionsIn } from './charger.ts';
import { pricingOf } from './tariffs.ts';

export const savingsHandlers: HandlersOf<typeof savingsRoutes> = {
  getSavings({ site, query: { year }, now }) {
    const { timezone } = site.details;
    const interval = yearInterval(year, timezone);
    return savingsOfYear({
      year,
      currency: site.details.currency,
      record: toQuarterSeries(recordOf(site, interval, now)),
      recordedDays: recordedSpansOf(site, now),
      pricing: pricingOf(site, interval, now),
      chargingSavings: savingByMonth(sessionsIn(site, interval, now), timezone),
    });
  },
};
