import { range, sum } from 'd3-array';
import type {
  RecordedSpan,
  SavingsFigures,
  YearSavings,
} from '../contract/index.ts';
import {
  addKnown,
  byName,
  type Column,
  isKnown,
  knownOrNull,
  localDaysOf,
  type QuarterSeries,
  selfConsumptionPercent,
  sliceQuarters,
  sourceColumns,
  sumKnown,
  UNKNOWN,
  valueAt,
} from '../energy/index.ts';
import {
  addMonths,
  daysInterval,
  type Interval,
  type Period,
  periodAround,
  QUARTER_HOUR,
  type TimeZone,
} from '../time/index.ts';
import { costColumn, standingChargeOn } from './costs.ts';
import { pricesBetween, type PriceSeries } from './price-series.ts';
import { type Pricing, tariffSpans } from './pricing.ts';

interface SavingsInput {
  year: number;
  currency: string;
  /** The site's record over `yearInterval`. */
  record: QuarterSeries;
  recordedDays: RecordedSpan[];
  pricing: Pricing;
  /** By month, as in `2026-03`. */
  chargingSavings: Map<string, number>;
}

const SUMS = [
  'consumptionWh',
  'solarWh',
  'importWh',
  'exportWh',
  'solarKeptWh',
  'solarExportWh',
  'baselineCost',
  'importCost',
  'exportRevenue',
  'savings',
  'unpricedWh',
  'unpricedConsumptionWh',
  'standingCharges',
  'chargingSavings',
] as const;
type Sums = Record<(typeof SUMS)[number], number>;

export function yearInterval(year: number, zone: TimeZone): Interval {
  return daysInterval(`${year}-01-01`, `${year + 1}-01-01`, zone);
}

export function savingsOfYear(input: SavingsInput): YearSavings {
  const { year, currency, pricing } = input;
  const months = range(12).map(index => {
    const month = periodAround('month', addMonths(`${year}-01-01`, index));
    return { month: nameOf(month), sums: sumsOfMonth(input, month) };
  });
  const total = byName(SUMS, name =>
    months.map(({ sums }) => sums[name]).reduce(addKnown),
  );
  return {
    year,
    currency,
    hasTariff: pricing.tariffs.length > 0,
    months: months.map(({ month, sums }) => ({ month, ...figuresOf(sums) })),
    total: figuresOf(total),
  };
}

function nameOf(month: Period): string {
  return month.from.slice(0, 7);
}

function sumsOfMonth(input: SavingsInput, month: Period): Sums {
  const { record, pricing } = input;
  const interval = daysInterval(month.from, month.to, pricing.timezone);
  const quarters = sliceQuarters(
    record,
    Math.floor((interval.start - record.start) / QUARTER_HOUR),
    Math.floor((interval.end - record.start) / QUARTER_HOUR),
  );
  return {
    ...priceQuarters(quarters, pricesBetween(pricing, interval)),
    standingCharges: standingChargesIn(interval, input),
    chargingSavings: input.chargingSavings.get(nameOf(month)) ?? UNKNOWN,
  };
}

function priceQuarters(
  quarters: QuarterSeries,
  { importPrice, exportPrice }: PriceSeries,
): Omit<Sums, 'standingCharges' | 'chargingSavings'> {
  const { consumptionWh, solarWh, importWh, exportWh } = quarters;
  const sources = sourceColumns(quarters);
  const baselineCost = costColumn(consumptionWh, importPrice);
  const importCost = costColumn(importWh, importPrice);
  const exportRevenue = costColumn(exportWh, exportPrice);
  // By quarter-hour, so that a cost whose baseline is unknown is not a loss.
  const savings = baselineCost.map(
    (baseline, index) =>
      baseline - valueAt(importCost, index) + valueAt(exportRevenue, index),
  );
  return {
    consumptionWh: sumKnown(consumptionWh),
    solarWh: sumKnown(solarWh),
    importWh: sumKnown(importWh),
    exportWh: sumKnown(exportWh),
    solarKeptWh: sumKnown(sources.solarKeptWh),
    solarExportWh: sumKnown(sources.solarExportWh),
    baselineCost: sumKnown(baselineCost),
    importCost: sumKnown(importCost),
    exportRevenue: sumKnown(exportRevenue),
    savings: sumKnown(savings),
    unpricedWh:
      unpricedWh(importWh, importPrice) + unpricedWh(exportWh, exportPrice),
    unpricedConsumptionWh: unpricedWh(consumptionWh, importPrice),
  };
}

function unpricedWh(energyWh: Column, price: Column): number {
  return sum(energyWh.filter((_, index) => !isKnown(valueAt(price, index))));
}

/** They run from the first day of the record to its last, outages included. */
function standingChargesIn(
  interval: Interval,
  { pricing, recordedDays }: SavingsInput,
): number {
  const first = recordedDays[0];
  const last = recordedDays.at(-1);
  if (!first || !last) return 0;
  const spans = tariffSpans(pricing, interval);
  const billed = localDaysOf(interval, pricing.timezone).filter(
    ({ date }) => first.from <= date && date < last.to,
  );
  return sum(billed, day => standingChargeOn(day, spans));
}

function figuresOf(sums: Sums): SavingsFigures {
  const { solarKeptWh, solarExportWh, ...figures } = byName(SUMS, name =>
    knownOrNull(sums[name]),
  );
  return {
    ...figures,
    selfConsumptionPercent: knownOrNull(selfConsumptionPercent(sums)),
    standingCharges: sums.standingCharges,
    unpricedWh: sums.unpricedWh,
    unpricedConsumptionWh: sums.unpricedConsumptionWh,
  };
}
