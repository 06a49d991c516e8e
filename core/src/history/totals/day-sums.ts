import { bisectRight } from 'd3-array';
import {
  addKnown,
  byName,
  type Column,
  type EnergySummary,
  FLOWS,
  isKnown,
  knownOr,
  localDaysOf,
  summariseDay,
  unknownColumn,
  valueAt,
} from '../../energy/index.ts';
import type { Instant, LocalDate, TimeZone } from '../../time/index.ts';
import type { Block } from '../block.ts';
import { toQuarterSeries } from '../record-views.ts';
import {
  type LoadColumns,
  type IntervalTotals,
  TABLE_COLUMNS,
  tabulate,
} from './interval-totals.ts';

export type LoadTotal = [name: string, wh: number, measuredSeconds: number];

/** The sums of a day, of a part of one, or of several within a month. */
export interface DaySums {
  start: Instant;
  summary: EnergySummary;
  /** The longest step among its sources. */
  stepSeconds: number;
  /** A name may come more than once. */
  loads: LoadTotal[];
}

export interface RecordedDay extends DaySums {
  date: LocalDate;
}

/** Sums up each local day of a record that has any reading. */
export function recordedDaysOf(record: Block, zone: TimeZone): RecordedDay[] {
  const days = localDaysOf(record, zone);
  const edges = Float64Array.from([...days.map(day => day.start), record.end]);
  const table = tabulate(record, edges);
  const series = toQuarterSeries(record);
  return days
    .map((day, index) => ({
      date: day.date,
      start: day.start,
      summary: summariseDay(series, day),
      stepSeconds: valueAt(table.site.stepSeconds, index),
      loads: loadTotalsAt(table, index),
    }))
    .filter(day => day.summary.measuredSeconds > 0 || day.loads.length > 0);
}

/** Adds each of the sums to the interval in which it starts. */
export function tabulateDays(
  days: DaySums[],
  edges: Float64Array,
): IntervalTotals {
  const blank = (): Column => unknownColumn(edges.length - 1);
  const site = byName(TABLE_COLUMNS, blank);
  const loads = new Map<string, LoadColumns>();
  for (const day of days) {
    const index = bisectRight(edges, day.start) - 1;
    for (const flow of FLOWS) addAt(site[flow], index, day.summary[flow]);
    addAt(site.measuredSeconds, index, day.summary.measuredSeconds);
    const stepSoFar = knownOr(valueAt(site.stepSeconds, index), 0);
    site.stepSeconds[index] = Math.max(stepSoFar, day.stepSeconds);

    for (const [name, wh, measuredSeconds] of day.loads) {
      const load = loads.get(name) ?? { wh: blank(), measuredSeconds: blank() };
      loads.set(name, load);
      addAt(load.wh, index, wh);
      addAt(load.measuredSeconds, index, measuredSeconds);
    }
  }
  return { site, loads };
}

function addAt(column: Column, index: number, amount: number): void {
  column[index] = addKnown(valueAt(column, index), amount);
}

function loadTotalsAt({ loads }: IntervalTotals, index: number): LoadTotal[] {
  return [...loads]
    .map(([name, { wh, measuredSeconds }]): LoadTotal => [
      name,
      valueAt(wh, index),
      valueAt(measuredSeconds, index),
    ])
    .filter(([, wh]) => isKnown(wh));
}
