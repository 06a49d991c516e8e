import { zip } from 'd3-array';
import { valueAt } from '../energy/index.ts';
import {
  DAY,
  floorTo,
  HOUR,
  type Instant,
  type Interval,
  QUARTER_HOUR,
} from '../time/index.ts';
import { houseScenarios } from './house.ts';
import { forecastPrices, RECENT_PRICE_DAYS } from './prices.ts';
import { meanColumn } from './quarters.ts';
import { solarScenarios } from './solar.ts';
import {
  type Forecast,
  type ForecastInput,
  HORIZON_MS,
  RECENT_DAYS,
} from './types.ts';

/** The extra hour reaches the end of tomorrow even when clocks go back. */
const FORECAST_MS = HORIZON_MS + HOUR;

/** The stretches of the record and of prices that a forecast reads. */
export function forecastSpans(now: Instant): {
  record: Interval;
  prices: Interval;
} {
  const start = floorTo(now, QUARTER_HOUR);
  return {
    record: { start: start - RECENT_DAYS * DAY, end: start },
    prices: {
      start: start - RECENT_PRICE_DAYS * DAY,
      end: start + FORECAST_MS,
    },
  };
}

export function forecast(input: ForecastInput): Forecast {
  const ahead = {
    start: floorTo(input.now, QUARTER_HOUR),
    length: FORECAST_MS / QUARTER_HOUR,
  };
  const solar = solarScenarios(input, ahead);
  const house = houseScenarios(input, ahead);
  return {
    ...forecastPrices(input, ahead),
    solarW: meanColumn(solar, ahead.length),
    houseW: meanColumn(house, ahead.length),
    scenarios: zip(solar, house).flatMap(([solarW, houseW]) =>
      solarW && houseW
        ? [solarW.map((powerW, index) => powerW - valueAt(houseW, index))]
        : [],
    ),
  };
}

/** Expected solar minus own use. Below zero, the site lacks power. */
export function expectedSurplusW(
  { solarW, houseW }: Forecast,
  index: number,
): number {
  return valueAt(solarW, index) - valueAt(houseW, index);
}
