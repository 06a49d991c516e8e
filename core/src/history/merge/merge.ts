import { sort } from 'd3-array';
import {
  byName,
  type Column,
  isKnown,
  METERED_FLOWS,
  type MeteredFlow,
  QUARTER_SECONDS,
  unknownColumn,
  valueAt,
} from '../../energy/index.ts';
import { type Interval, QUARTER_HOUR, SECOND } from '../../time/index.ts';
import {
  type Block,
  emptyBlock,
  indexIn,
  indexRangeIn,
  lengthOf,
  seriesOf,
} from '../block.ts';
import { addConsumption, recordOfGateway } from '../record-views.ts';
import { isLoad } from '../series-names.ts';
import {
  correct,
  fillFrom,
  isMeasured,
  markAbsent,
  type SourcedSeries,
} from './sourced-series.ts';
import { dropUnevenConsumption } from './uneven-flows.ts';

export const ALL_SERIES = 'all';

export interface ImportedBlock extends Block {
  /** The flows that the site did not have: zero, unless a source knows better. */
  absentFlows: MeteredFlow[];
  /** Worked out from consumption, so any file that measured them knows better. */
  derivedFlows: MeteredFlow[];
}

export interface RecordCorrection extends Interval {
  /** The name of a series, or `ALL_SERIES`. */
  series: string;
  /** Null marks the stretch as unknown. */
  wh: number | null;
  absentFlows: MeteredFlow[];
}

/** All that is kept about a stretch of quarter-hours. */
export interface RecordSources {
  /** Spans the whole stretch, also where the gateway measured nothing. */
  gateway: Block;
  /** Inside the stretch, newest first. */
  imports: ImportedBlock[];
  /** Oldest first. */
  corrections: RecordCorrection[];
}

type Flows = Record<MeteredFlow, SourcedSeries>;

/**
 * The record: for each series and quarter-hour a correction, else the gateway,
 * else the newest import. A source that measured only a part of a quarter-hour
 * gives way to one that measured more of it.
 */
export function mergeRecord(sources: RecordSources): Block {
  if (sources.imports.length === 0 && sources.corrections.length === 0) {
    return recordOfGateway(sources.gateway);
  }
  const record = emptyBlock(sources.gateway, QUARTER_HOUR);
  const flows = mergeFlows(sources);
  for (const flow of METERED_FLOWS)
    record.columns.set(flow, flows[flow].values);
  addConsumption(record);
  addCoverage(record, Object.values(flows));
  dropUnevenConsumption(record, Object.values(flows), sources.imports);
  record.columns.set('importStepSeconds', flows.importWh.stepSeconds);

  for (const name of ['batterySoc', ...loadNamesOf(sources)]) {
    const series = mergeSeries(name, sources);
    for (const correction of sources.corrections) {
      applyCorrection(series, name, correction, record);
    }
    record.columns.set(name, series.values);
  }
  return record;
}

function mergeFlows(sources: RecordSources): Flows {
  const { gateway, imports, corrections } = sources;
  const flows = byName(METERED_FLOWS, flow => mergeSeries(flow, sources));
  for (const block of imports) {
    const at = indexIn(gateway, block.start);
    zeroAbsent(
      flows,
      block.absentFlows,
      at,
      seriesOf(block, 'measuredSeconds'),
    );
  }
  for (const correction of corrections) {
    for (const flow of METERED_FLOWS) {
      applyCorrection(flows[flow], flow, correction, gateway);
    }
    const [from, to] = indexRangeIn(gateway, correction);
    const seconds = new Float64Array(to - from).fill(QUARTER_SECONDS);
    zeroAbsent(flows, correction.absentFlows, from, seconds);
  }
  return flows;
}

function mergeSeries(
  name: string,
  { gateway, imports }: RecordSources,
): SourcedSeries {
  const merged = gatewaySeries(name, gateway);
  const measuredFirst = sort(imports, ({ derivedFlows }) =>
    derivedFlows.some(flow => flow === name),
  );
  for (const block of measuredFirst) {
    const values = block.columns.get(name);
    if (!values) continue;
    fillFrom(merged, {
      at: indexIn(gateway, block.start),
      values,
      measuredSeconds: seriesOf(block, 'measuredSeconds'),
      stepSeconds: seriesOf(block, 'stepSeconds'),
      // A level is read at a moment, and is no share of its row.
      rowOffsets:
        name === 'batterySoc' ? undefined : block.columns.get('rowOffset'),
    });
  }
  return merged;
}

/** A quarter-hour that the gateway measured in full is closed to every import. */
function gatewaySeries(name: string, gateway: Block): SourcedSeries {
  const length = lengthOf(gateway);
  const values = gateway.columns.get(name)?.slice() ?? unknownColumn(length);
  const measuredSeconds = new Float64Array(length);
  const gatewaySeconds = gateway.columns.get('measuredSeconds');
  for (let index = 0; gatewaySeconds && index < length; index++) {
    const seconds = valueAt(gatewaySeconds, index);
    if (seconds === QUARTER_SECONDS || isKnown(valueAt(values, index))) {
      measuredSeconds[index] = seconds;
    }
  }
  const stepSeconds = new Float64Array(length).fill(QUARTER_SECONDS);
  return { values, measuredSeconds, stepSeconds };
}

function applyCorrection(
  series: SourcedSeries,
  name: string,
  correction: RecordCorrection,
  stretch: Block,
): void {
  if (correction.series !== name && correction.series !== ALL_SERIES) return;
  const stepSeconds = (correction.end - correction.start) / SECOND;
  correct(
    series,
    indexRangeIn(stretch, correction),
    correction.wh,
    stepSeconds,
  );
}

/**
 * Gives the zeros to the quarter-hours that a source covers, from index `at` on.
 * One without any flow stays a gap.
 */
function zeroAbsent(
  flows: Flows,
  absentFlows: MeteredFlow[],
  at: number,
  coveredSeconds: Column,
): void {
  if (absentFlows.length === 0) return;
  const all = Object.values(flows);
  const absent = absentFlows.map(flow => flows[flow]);
  for (let index = at; index < at + coveredSeconds.length; index++) {
    if (!isKnown(valueAt(coveredSeconds, index - at))) continue;
    if (!all.some(flow => isMeasured(flow, index))) continue;
    for (const flow of absent) markAbsent(flow, index);
  }
}

/** A quarter-hour is as well measured, and as fine, as the worst of its flows. */
function addCoverage(record: Block, flows: SourcedSeries[]): void {
  const length = lengthOf(record);
  const measured: Column = new Float64Array(length);
  const steps: Column = new Float64Array(length).fill(QUARTER_SECONDS);
  for (const flow of flows) {
    for (let index = 0; index < length; index++) {
      if (!isMeasured(flow, index)) continue;
      const seconds = valueAt(flow.measuredSeconds, index);
      measured[index] = Math.min(seconds, valueAt(measured, index) || seconds);
      steps[index] = Math.max(
        valueAt(flow.stepSeconds, index),
        valueAt(steps, index),
      );
    }
  }
  record.columns.set('measuredSeconds', measured).set('stepSeconds', steps);
}

function loadNamesOf({
  gateway,
  imports,
  corrections,
}: RecordSources): string[] {
  const names = new Set(corrections.map(({ series }) => series));
  for (const block of [gateway, ...imports]) {
    for (const name of block.columns.keys()) names.add(name);
  }
  return [...names].filter(name => isLoad(name) && name !== ALL_SERIES);
}
