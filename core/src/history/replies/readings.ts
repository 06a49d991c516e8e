import { sort } from 'd3-array';
import {
  deviceErrors,
  historyErrors,
  type LoadReadings,
  MAX_DEVICE_VALUES,
  type PeriodSummary,
  type Readings,
  type ReadingsQuery,
} from '../../contract/index.ts';
import {
  addColumns,
  alwaysOnW,
  byName,
  type Column,
  type DeviceKind,
  FLOWS,
  knownOr,
  selfConsumptionPercent,
  sumKnown,
  unknownColumn,
  valueAt,
} from '../../energy/index.ts';
import { type Instant, MINUTE, SECOND, toIso } from '../../time/index.ts';
import { CHARGER, EVERYTHING_ELSE, MISMATCH } from '../series-names.ts';
import type { IntervalTotals } from '../totals/interval-totals.ts';
import type { PeriodTotals } from '../totals/period-totals.ts';
import type { Timeline } from '../totals/timeline.ts';
import { utcStampWriter } from './iso-writers.ts';
import { arrayOf, rounded, toFigure, toFigures } from './json-numbers.ts';

/** The last minute may still be on its way into the record, so it is no gap. */
const ROLL_UP_DELAY_MS = MINUTE;

export interface RecordedDevice {
  id: string;
  name: string;
  kind: DeviceKind;
  /** Until a user adds a reported device, it counts as everything else. */
  added: boolean;
  removed: boolean;
}

export function toReadings(period: PeriodTotals, now: Instant): Readings {
  const {
    timeline,
    table: { site },
  } = period;
  const stampOf = utcStampWriter();
  const count = timeline.edges.length - 1;
  return {
    resolution: timeline.resolution,
    ts: arrayOf(count, index => stampOf(valueAt(timeline.edges, index))),
    end: toIso(timeline.end),
    ...byName(FLOWS, flow => toFigures(site[flow])),
    batterySoc: toFigures(site.batterySoc),
    coverage: coverageOf(site.measuredSeconds, timeline),
    spread: arrayOf(
      count,
      index => valueAt(site.stepSeconds, index) > secondsAt(timeline, index),
    ),
    totals: byName(FLOWS, flow => toFigure(sumKnown(site[flow]))),
    summary: toPeriodSummary(period, now),
  };
}

/** Refuses a read that would take too much memory, before it is made. */
export function checkDeviceValues(
  devices: RecordedDevice[],
  intervals: number,
): void {
  if (devices.length * intervals > MAX_DEVICE_VALUES) {
    throw historyErrors.tooManyDeviceValues();
  }
}

/** The parts of a reply that a query asks for beside the site's own flows. */
export function toLoadReadings(
  { timeline, table }: PeriodTotals,
  query: Pick<ReadingsQuery, 'loads' | 'deviceId'>,
  devices: RecordedDevice[],
): Pick<Readings, 'loads' | 'device'> {
  const loads = query.loads ? { loads: allLoads(table, devices) } : {};
  if (!query.deviceId) return loads;

  const device = devices.find(({ id }) => id === query.deviceId);
  if (!device) throw deviceErrors.notFound();
  const seconds = table.loads.get(device.id)?.measuredSeconds ?? blankIn(table);
  const coverage = coverageOf(seconds, timeline);
  return { ...loads, device: { ...deviceLoad(table, device), coverage } };
}

function toPeriodSummary(
  { timeline, table, summary }: PeriodTotals,
  now: Instant,
): PeriodSummary {
  const elapsedMs =
    Math.min(timeline.end, now - ROLL_UP_DELAY_MS) - timeline.start;
  const { peak } = summary;
  return {
    coverage: shareOf(
      sumKnown(table.site.measuredSeconds),
      Math.max(1, elapsedMs / SECOND),
    ),
    selfConsumptionPercent: toFigure(selfConsumptionPercent(summary)),
    fromSolarWh: toFigure(summary.fromSolarWh),
    fromBatteryWh: toFigure(summary.fromBatteryWh),
    fromGridWh: toFigure(summary.fromGridWh),
    peak: peak && { ts: toIso(peak.start), powerW: rounded(peak.powerW) },
    alwaysOnW: toFigure(alwaysOnW(summary)),
  };
}

function allLoads(
  table: IntervalTotals,
  devices: RecordedDevice[],
): LoadReadings[] {
  const metered = devices.filter(({ id }) => table.loads.has(id));
  const added = metered.filter(device => device.added);
  const otherWh = metered
    .filter(device => !device.added)
    .map(({ id }) => energyOf(table, id))
    .reduce(addColumns, energyOf(table, EVERYTHING_ELSE));
  const mismatch = toLoad(
    'mismatch',
    'Meter mismatch',
    energyOf(table, MISMATCH),
  );
  return [
    toLoad('charger', 'Car', energyOf(table, CHARGER)),
    ...sort(
      added.map(device => deviceLoad(table, device)),
      load => -(load.totalWh ?? 0),
    ),
    toLoad('other', 'Everything else', otherWh),
    ...(mismatch.totalWh ? [mismatch] : []),
  ].filter(load => load.totalWh !== null);
}

function toLoad(
  kind: LoadReadings['kind'],
  name: string,
  wh: Column,
): LoadReadings {
  const totalWh = toFigure(sumKnown(wh));
  return {
    kind,
    deviceId: null,
    name,
    removed: false,
    wh: toFigures(wh),
    totalWh,
  };
}

function deviceLoad(
  table: IntervalTotals,
  { id, name, removed }: RecordedDevice,
): LoadReadings {
  return {
    ...toLoad('device', name, energyOf(table, id)),
    deviceId: id,
    removed,
  };
}

function energyOf(table: IntervalTotals, series: string): Column {
  return table.loads.get(series)?.wh ?? blankIn(table);
}

function blankIn(table: IntervalTotals): Column {
  return unknownColumn(table.site.measuredSeconds.length);
}

function coverageOf(measuredSeconds: Column, timeline: Timeline): number[] {
  return arrayOf(measuredSeconds.length, index =>
    shareOf(valueAt(measuredSeconds, index), secondsAt(timeline, index)),
  );
}

function shareOf(measuredSeconds: number, seconds: number): number {
  return rounded(Math.min(1, knownOr(measuredSeconds, 0) / seconds));
}

function secondsAt({ edges }: Timeline, index: number): number {
  return (valueAt(edges, index + 1) - valueAt(edges, index)) / SECOND;
}
