import { range } from 'd3-array';
import { HOUR, SECOND } from '../time/index.ts';
import {
  addKnown,
  byName,
  type Column,
  isKnown,
  knownOr,
  sumKnown,
  UNKNOWN,
  unknownColumn,
  valueAt,
} from './column.ts';
import { consumptionOf, METERED_FLOWS, type MeteredEnergy } from './flows.ts';
import { QUARTER_SECONDS, type QuarterSeries } from './quarter-series.ts';

/** Where solar energy went, and where consumption came from. */
export const SOURCE_PARTS = [
  'solarKeptWh',
  'solarExportWh',
  'fromSolarWh',
  'fromBatteryWh',
  'fromGridWh',
] as const;
export type SourcePart = (typeof SOURCE_PARTS)[number];
export type SourceSplit = Record<SourcePart, number>;

/** Over a longer step, flows cannot be taken to have run at the same time. */
const LONGEST_SIMULTANEOUS_SECONDS = HOUR / SECOND;

/**
 * Solar serves consumption, then the battery, then export, so what leaves while
 * the battery discharges is the battery's. A step as long as a day is read as
 * one: the sun filled the battery and exported, and the battery served the night.
 */
export function splitSources(
  energy: MeteredEnergy,
  stepSeconds = QUARTER_SECONDS,
): SourceSplit {
  const { solarWh, exportWh, batteryChargeWh, batteryDischargeWh } = energy;
  const isLong = stepSeconds > LONGEST_SIMULTANEOUS_SECONDS;
  const batteryFirstWh = isLong ? 0 : knownOr(batteryDischargeWh, 0);
  const solarExportWh = upTo(solarWh, exportWh - batteryFirstWh);
  const solarKeptWh = solarWh - solarExportWh;
  const batteryKeptWh = batteryDischargeWh - (exportWh - solarExportWh);

  const usedWh = Math.max(0, consumptionOf(energy));
  const fromSolarWh = upTo(
    usedWh,
    solarKeptWh - (isLong ? batteryChargeWh : 0),
  );
  const fromBatteryWh = upTo(usedWh - fromSolarWh, batteryKeptWh);
  const fromGridWh = usedWh - fromSolarWh - fromBatteryWh;
  return { solarKeptWh, solarExportWh, fromSolarWh, fromBatteryWh, fromGridWh };
}

/** `splitSources` for each quarter-hour. */
export function sourceColumns(
  series: QuarterSeries,
): Record<SourcePart, Column> {
  const columns = byName(SOURCE_PARTS, () => unknownColumn(series.length));
  splitEachStep(series, (split, from, to) => {
    const share = 1 / (to - from);
    for (let index = from; index < to; index++) {
      columns.solarKeptWh[index] = split.solarKeptWh * share;
      columns.solarExportWh[index] = split.solarExportWh * share;
      columns.fromSolarWh[index] = split.fromSolarWh * share;
      columns.fromBatteryWh[index] = split.fromBatteryWh * share;
      columns.fromGridWh[index] = split.fromGridWh * share;
    }
  });
  return columns;
}

/** The sums of `sourceColumns`, without the columns. */
export function sourceTotals(series: QuarterSeries): SourceSplit {
  const sums = byName(SOURCE_PARTS, () => UNKNOWN);
  splitEachStep(series, split => {
    sums.solarKeptWh = addKnown(sums.solarKeptWh, split.solarKeptWh);
    sums.solarExportWh = addKnown(sums.solarExportWh, split.solarExportWh);
    sums.fromSolarWh = addKnown(sums.fromSolarWh, split.fromSolarWh);
    sums.fromBatteryWh = addKnown(sums.fromBatteryWh, split.fromBatteryWh);
    sums.fromGridWh = addKnown(sums.fromGridWh, split.fromGridWh);
  });
  return sums;
}

/** The share of solar that stayed on the site, 0 to 100; unknown without any. */
export function selfConsumptionPercent({
  solarKeptWh,
  solarExportWh,
}: Pick<SourceSplit, 'solarKeptWh' | 'solarExportWh'>): number {
  return (100 * solarKeptWh) / (solarKeptWh + solarExportWh);
}

function upTo(limit: number, value: number): number {
  return Math.min(limit, Math.max(0, value));
}

/** Energy that was spread evenly is split over its whole step: it has no timing. */
function splitEachStep(
  series: QuarterSeries,
  take: (split: SourceSplit, from: number, to: number) => void,
): void {
  for (let from = 0, to; from < series.length; from = to) {
    to = endOfStep(series, from);
    const energy = energyOfStep(series, from, to);
    take(splitSources(energy, valueAt(series.stepSeconds, from)), from, to);
  }
}

function endOfStep(series: QuarterSeries, from: number): number {
  const stepSeconds = valueAt(series.stepSeconds, from);
  const limit = from + stepSeconds / QUARTER_SECONDS;
  let to = from + 1;
  while (to < limit && series.stepSeconds[to] === stepSeconds) to++;
  return to;
}

/** Flows are only set against each other where they gave a consumption. */
function energyOfStep(
  series: QuarterSeries,
  from: number,
  to: number,
): MeteredEnergy {
  const energy = energyBetween(series, from, to);
  const hasConsumption = (index: number): boolean =>
    isKnown(valueAt(series.consumptionWh, index));
  let firstWithout = from;
  while (firstWithout < to && hasConsumption(firstWithout)) firstWithout++;
  // With a flow that is unknown throughout, the split itself leaves out what it must.
  if (firstWithout === to || !isKnown(consumptionOf(energy))) return energy;

  const indexes = range(from, to).filter(hasConsumption);
  return byName(METERED_FLOWS, flow =>
    indexes
      .map(index => valueAt(series[flow], index))
      .reduce(addKnown, UNKNOWN),
  );
}

function energyBetween(
  series: QuarterSeries,
  from: number,
  to: number,
): MeteredEnergy {
  return {
    solarWh: sumKnown(series.solarWh, from, to),
    importWh: sumKnown(series.importWh, from, to),
    exportWh: sumKnown(series.exportWh, from, to),
    batteryChargeWh: sumKnown(series.batteryChargeWh, from, to),
    batteryDischargeWh: sumKnown(series.batteryDischargeWh, from, to),
  };
}
