import {
  byName,
  type Column,
  FLOWS,
  isKnown,
  remainderOf,
  UNKNOWN,
  valueAt,
} from '../../energy/index.ts';
import { SECOND } from '../../time/index.ts';
import { type Block, indexIn, seriesOf } from '../block.ts';
import { meteredLoadsOf } from '../record-views.ts';
import { regroup } from '../regroup.ts';
import { EVERYTHING_ELSE, MISMATCH } from '../series-names.ts';

export const TABLE_COLUMNS = [
  ...FLOWS,
  'batterySoc',
  'measuredSeconds',
  'stepSeconds',
] as const;

export interface LoadColumns {
  wh: Column;
  measuredSeconds: Column;
}

/** The record added up by interval: what readings and exports are made from. */
export interface IntervalTotals {
  site: Record<(typeof TABLE_COLUMNS)[number], Column>;
  /** By the name of the series, with everything else and the mismatch. */
  loads: Map<string, LoadColumns>;
}

/** Adds up a record from each of the edges to the next. */
export function tabulate(record: Block, edges: Float64Array): IntervalTotals {
  const cuts = edges.map(edge => indexIn(record, edge));
  let loads: IntervalTotals['loads'] | undefined;
  return {
    site: byName(TABLE_COLUMNS, name =>
      regroup(name, seriesOf(record, name), cuts),
    ),
    // Most replies never ask.
    get loads() {
      return (loads ??= tabulateLoads(record, cuts));
    },
  };
}

function tabulateLoads(record: Block, cuts: Column): IntervalTotals['loads'] {
  const loads = new Map<string, LoadColumns>();
  for (const [name, wh] of allLoadsOf(record)) {
    loads.set(name, {
      wh: regroup(name, wh, cuts),
      measuredSeconds: regroup('measuredSeconds', secondsOf(wh, record), cuts),
    });
  }
  return loads;
}

function allLoadsOf(record: Block): [string, Column][] {
  const metered = meteredLoadsOf(record);
  const { otherWh, mismatchWh } = remainderOf(
    seriesOf(record, 'consumptionWh'),
    metered.map(([, wh]) => wh),
  );
  return [...metered, [EVERYTHING_ELSE, otherWh], [MISMATCH, mismatchWh]];
}

/** A load with a reading counts as measured for as long as the site was. */
function secondsOf(loadWh: Column, record: Block): Column {
  const siteSeconds = seriesOf(record, 'measuredSeconds');
  const wholeStep = record.stepMs / SECOND;
  return loadWh.map((wh, index) =>
    isKnown(wh) ? valueAt(siteSeconds, index) || wholeStep : UNKNOWN,
  );
}
