import { HOUR, QUARTER_HOUR } from '@noonwatt/core/time';
import type { Layout } from '../layout.ts';

export interface PriceLayout extends Layout {
  /** Which headings stand over prices a MWh. */
  prices: RegExp;
  /** Where no heading is like that, any that names no other unit will do. */
  takesAnyHeading?: true;
}

/** The clocks in which ENTSO-E offers its downloads. */
const ENTSOE_ZONES = {
  UTC: 'UTC',
  'WET/WEST': 'Europe/Lisbon',
  'CET/CEST': 'Europe/Brussels',
  'EET/EEST': 'Europe/Helsinki',
};

const MARKET_STEPS = {
  usualStep: HOUR,
  shortestStep: QUARTER_HOUR,
  longestStep: HOUR,
};

export const PRICE_LAYOUTS: PriceLayout[] = [
  {
    ...MARKET_STEPS,
    name: 'Plain CSV',
    stamp: ['start_utc'],
    end: ['end_utc'],
    marks: 'start',
    zone: 'UTC',
    written: { separator: ',', decimalMark: '.' },
    prices: /mwh|^(?!.*wh).*price/i,
    takesAnyHeading: true,
  },
  ...Object.entries(ENTSOE_ZONES).map(([clock, zone]): PriceLayout => ({
    ...MARKET_STEPS,
    name: 'ENTSO-E',
    stamp: [`MTU (${clock})`],
    marks: 'range',
    zone,
    written: { separator: ',', decimalMark: '.', dayFirst: true },
    // Only the first sequence is the day-ahead auction.
    skip: { column: ['Sequence'], text: /[2-9]/ },
    prices: /^day.ahead.price/i,
  })),
  {
    ...MARKET_STEPS,
    name: 'SMARD',
    // Its column of ends has the wrong date when clocks go forward.
    stamp: ['Datum von', 'Start date'],
    marks: 'start',
    zone: 'Europe/Berlin',
    prices: /\/MWh/i,
  },
];
