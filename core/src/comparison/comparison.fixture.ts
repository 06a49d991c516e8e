import type { OverlayStep } from '../contract/index.ts';
import { createFormats } from '../format/index.ts';
import type { Pricing } from '../tariffs/index.ts';
import {
  pricingOf,
  recordOf,
  type Usage,
  ZONE,
} from '../tariffs/pricing.fixture.ts';
import {
  daysInterval,
  instantAt,
  type Period,
  periodAround,
} from '../time/index.ts';
import { compare } from './compare.ts';
import { comparedPeriodsOf, queryOf } from './periods.ts';
import { forBoth, SIDES } from './sides.ts';

const site = { timezone: ZONE, currency: 'EUR' };
export const format = createFormats(site);

/** A quarter-hour of 10 kWh a day. */
export const STEADY = { importWh: 10_000 / 96 };

export const day = (date: string) => periodAround('day', date);
export const week = (date: string) => periodAround('week', date);
export const month = (name: string) => periodAround('month', `${name}-01`);
export const year = (number: number) => periodAround('year', `${number}-01-01`);

interface Options {
  usage?: Usage;
  pricing?: Pricing;
  /** A local date and time. Nothing is measured from then on. */
  now?: string;
  step?: OverlayStep;
}

/** Devices are named by their ids. */
export function comparisonOf(
  period: Period,
  base: Period,
  options: Options = {},
) {
  const {
    usage = () => STEADY,
    pricing = pricingOf(),
    now = '2030-01-01 00:00',
    step,
  } = options;
  const periods = comparedPeriodsOf(queryOf({ period, base }, step), ZONE);
  const records = forBoth(side =>
    recordOf(
      daysInterval(periods[side].from, periods[side].to, ZONE),
      moment => (`${moment.date} ${moment.time}` < now ? usage(moment) : null),
    ),
  );
  const ids = SIDES.flatMap(side => [...records[side].deviceWh.keys()]);
  return compare({
    site,
    periods,
    records,
    pricing: forBoth(() => pricing),
    deviceNames: new Map(ids.map(id => [id, id])),
    now: instantAt(now.slice(0, 10), now.slice(11), ZONE),
  });
}
