import { mean, range } from 'd3-array';
import type { ForecastHour } from '../contract/index.ts';
import { type Column, meanPowerW, valueAt } from '../energy/index.ts';
import {
  addDays,
  daysInterval,
  HOUR,
  type Instant,
  localDateAt,
  QUARTER_HOUR,
  toIso,
} from '../time/index.ts';
import { forecast } from './forecast.ts';
import { houseWhOf } from './house.ts';
import { quarterIndex } from './quarters.ts';
import type { ForecastInput } from './types.ts';

/** Today and tomorrow by the hour: as measured so far, and as expected from now. */
export function forecastHours(input: ForecastInput): ForecastHour[] {
  const { now, site, record, prices } = input;
  const ahead = forecast(input);
  const today = localDateAt(now, site.timezone);
  const days = daysInterval(today, addDays(today, 2), site.timezone);

  const asPower = (wh: Column): Column =>
    wh.map(value => meanPowerW(value, QUARTER_HOUR));
  const joined =
    (past: { start: Instant }, before: Column, after: Column) =>
    (at: Instant): number =>
      at < ahead.start
        ? valueAt(before, quarterIndex(past, at))
        : valueAt(after, quarterIndex(ahead, at));
  const solarW = joined(record, asPower(record.solarWh), ahead.solarW);
  const houseW = joined(record, asPower(houseWhOf(record)), ahead.houseW);
  const importPrice = joined(prices, prices.importPrice, ahead.importPrice);
  const exportPrice = joined(prices, prices.exportPrice, ahead.exportPrice);

  return range(days.start, days.end, HOUR).map(hourStart => {
    const quarters = range(hourStart, hourStart + HOUR, QUARTER_HOUR);
    return {
      hourStart: toIso(hourStart),
      // An hour's mean watts are its watt-hours.
      solarWh: mean(quarters, solarW) ?? null,
      consumptionWh: mean(quarters, houseW) ?? null,
      importPrice: mean(quarters, importPrice) ?? null,
      exportPrice: mean(quarters, exportPrice) ?? null,
      isEstimate: quarters.some(
        at => ahead.isEstimate[quarterIndex(ahead, at)],
      ),
    };
  });
}
