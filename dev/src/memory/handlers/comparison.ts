import {
  compare,
  comparisonTable,
  forBoth,
  comparedPeriodsOf,
} from '@noonwatt/core/comparison';
import type { Comparison, comparisonRoutes } from '@noonwatt/core/contract';
import { toQuarterSeriesWithLoads } from '@noonwatt/core/history';
import { daysInterval } from '@noonwatt/core/time';
import { stringify } from 'csv-stringify/sync';
import type { Call, HandlersOf } from '../handler.ts';
import { recordedDevicesOf, recordOf } from '../memory-record.ts';
import { pricingOf } from './tariffs.ts';

function getComparison({
  site,
  query,
  now,
}: Call<'getComparison'>): Comparison {
  const { timezone } = site.details;
  const periods = comparedPeriodsOf(query, timezone);
  const days = forBoth(side =>
    daysInterval(periods[side].from, periods[side].to, timezone),
  );
  const added = recordedDevicesOf(site).filter(device => device.added);
  return compare({
    site: site.details,
    periods,
    records: forBoth(side =>
      toQuarterSeriesWithLoads(recordOf(site, days[side], now)),
    ),
    pricing: forBoth(side => pricingOf(site, days[side], now)),
    deviceNames: new Map(added.map(({ id, name }) => [id, name])),
    now,
  });
}

export const comparisonHandlers: HandlersOf<typeof comparisonRoutes> = {
  getComparison,
  exportComparison: call => stringify(comparisonTable(getComparison(call))),
};
