import { groups } from 'd3-array';
import { addKnown, columnOf, energyWh, valueAt } from '../energy/index.ts';
import {
  floorTo,
  HOUR,
  type Instant,
  type Interval,
  MINUTE,
  QUARTER_HOUR,
  SECOND,
} from '../time/index.ts';
import {
  type Block,
  emptyBlock,
  indexIn,
  lengthOf,
  seriesOf,
  spansOf,
  writableSeries,
} from './block.ts';
import { regroup } from './regroup.ts';
import { CHARGER } from './series-names.ts';

/** A sample holds until the next one, for this long at most. Then comes a gap. */
export const SAMPLE_HOLD_MS = 30 * SECOND;
export const MINUTES_A_QUARTER = QUARTER_HOUR / MINUTE;

/** One gateway message. Null stands for what the site does not have. */
export interface Sample {
  ts: Instant;
  gridW: number;
  solarW: number | null;
  batteryW: number | null;
  soc: number | null;
  chargerW: number | null;
  devices: { id: string; powerW: number }[];
}

/**
 * The energy of whole minutes. It takes the samples in order of time, from
 * `SAMPLE_HOLD_MS` before the first minute.
 */
export function minutesFrom(samples: Sample[], interval: Interval): Block {
  const minutes = emptyBlock(interval, MINUTE);
  samples.forEach((sample, position) => {
    const next = samples[position + 1]?.ts ?? Infinity;
    const held = {
      start: Math.max(sample.ts, interval.start),
      end: Math.min(sample.ts + SAMPLE_HOLD_MS, next, interval.end),
    };
    for (const span of spansOf(held, MINUTE)) addSample(minutes, sample, span);
  });
  // Added up in whole milliseconds, so that a full minute is exactly 60 s.
  const measuredMs = seriesOf(minutes, 'measuredSeconds');
  minutes.columns.set(
    'measuredSeconds',
    measuredMs.map(ms => ms / SECOND),
  );
  return minutes;
}

/**
 * What must be recomputed once these minutes have new samples, as one stretch
 * for each UTC hour. A sample can hold into the minute after its own.
 */
export function staleStretches(changedMinutes: Instant[]): Interval[] {
  const stale = changedMinutes.flatMap(minute => [minute, minute + MINUTE]);
  return groups(stale, minute => floorTo(minute, HOUR)).map(([, minutes]) => ({
    start: Math.min(...minutes),
    end: Math.max(...minutes) + MINUTE,
  }));
}

/** Adds up minutes that start and end on quarter-hours. */
export function quartersFrom(minutes: Block): Block {
  const quarters = emptyBlock(minutes, QUARTER_HOUR);
  const cuts = columnOf(lengthOf(quarters) + 1, at => at * MINUTES_A_QUARTER);
  for (const [name, column] of minutes.columns) {
    quarters.columns.set(name, regroup(name, column, cuts));
  }
  return quarters;
}

function addSample(minutes: Block, sample: Sample, span: Interval): void {
  const index = Math.floor(indexIn(minutes, span.start));
  const durationMs = span.end - span.start;
  const add = (name: string, amount: number): void => {
    const column = writableSeries(minutes, name);
    column[index] = addKnown(valueAt(column, index), amount);
  };
  // Each direction has its own series, so that the two are never netted.
  const addPower = (name: string, powerW: number): void =>
    add(name, energyWh(Math.max(0, powerW), durationMs));

  add('measuredSeconds', durationMs);
  addPower('importWh', sample.gridW);
  addPower('exportWh', -sample.gridW);
  addPower('solarWh', sample.solarW ?? 0);
  addPower('batteryDischargeWh', sample.batteryW ?? 0);
  addPower('batteryChargeWh', -(sample.batteryW ?? 0));
  if (sample.chargerW !== null) addPower(CHARGER, sample.chargerW);
  for (const { id, powerW } of sample.devices) addPower(id, powerW);
  if (sample.soc !== null) {
    writableSeries(minutes, 'batterySoc')[index] = sample.soc;
  }
}
