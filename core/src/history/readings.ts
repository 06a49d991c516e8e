import { sort } from 'd3-array';
import {
  historyErrors,
  type LoadReadings,
  type PeriodSummary,
  type Readings,
  type ReadingsQuery,
} from '../contract/index.ts';
import {
  alwaysOnW,
  byName,
  type Column,
  type DeviceKind,
  type EnergySummary,
  FLOWS,
  knownOr,
  selfConsumptionPercent,
  sumKnown,
  unknownColumn,
  valueAt,
} from '../energy/index.ts';
import { type Instant, MINUTE, SECOND, toIso } from '../time/index.ts';
import { listOf, rounded, toFigure, toFigures } from './figures.ts';
import { CHARGER, EVERYTHING_ELSE, MISMATCH } from './series-names.ts';
import type { Table } from './table.ts';
import type { Timeline } from './timeline.ts';

/** The last minute may still be on its way into the record, so it is no gap. */
const ROLL_UP_DELAY_MS = MINUTE;

export interface RecordedDevice {
  id: string;
  name: string;
  kind: DeviceKind;
  removed: boolean;
}

export interface PeriodFigures {
  timeline: Timeline;
  table: Table;
  summary: EnergySummary;
}

export function toReadings(period: PeriodFigures, now: Instant): Readings {
  const {
    timeline,
    table: { site },
  } = period;
  const count = timeline.edges.length - 1;
  return {
    resolution: timeline.resolution,
    ts: listOf(count, index => toIso(valueAt(timeline.edges, index))),
    end: toIso(timeline.end),
    ...byName(FLOWS, flow => toFigures(site[flow])),
    batterySoc: toFigures(site.batterySoc),
    coverage: coverageOf(site.measuredSeconds, timeline),
    spread: listOf(
      count,
      index => valueAt(site.stepSeconds, index) > secondsAt(timeline, index),
    ),
    totals: byName(FLOWS, flow => toFigure(sumKnown(site[flow]))),
    summary: toPeriodSummary(period, now),
  };
}

/** The parts of a reply that a query asks for beside the site's own flows. */
export function toLoadReadings(
  { timeline, table }: PeriodFigures,
  query: Pick<ReadingsQuery, 'loads' | 'deviceId'>,
  devices: RecordedDevice[],
): Pick<Readings, 'loads' | 'device'> {
  const loads = query.loads ? { loads: allLoads(table, devices) } : {};
  if (!query.deviceId) return loads;

  const device = devices.find(({ id }) => id === query.deviceId);
  if (!device) throw historyErrors.deviceUnknown();
  const seconds = table.loads.get(device.id)?.measuredSeconds ?? blankIn(table);
  const coverage = coverageOf(seconds, timeline);
  return { ...loads, device: { ...deviceLoad(table, device), coverage } };
}

function toPeriodSummary(
  { timeline, table, summary }: PeriodFigures,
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

function allLoads(table: Table, devices: RecordedDevice[]): LoadReadings[] {
  const siteLoad = (
    kind: LoadReadings['kind'],
    name: string,
    series: string,
  ): LoadReadings => ({
    kind,
    deviceId: null,
    name,
    removed: false,
    ...energyOf(table, series),
  });
  const mismatch = siteLoad('mismatch', 'Meter mismatch', MISMATCH);
  const deviceLoads = devices
    .filter(({ id }) => table.loads.has(id))
    .map(device => deviceLoad(table, device));
  return [
    siteLoad('charger', 'Car', CHARGER),
    ...sort(deviceLoads, load => -(load.totalWh ?? 0)),
    siteLoad('other', 'Everything else', EVERYTHING_ELSE),
    ...(mismatch.totalWh ? [mismatch] : []),
  ].filter(load => load.totalWh !== null);
}

function deviceLoad(
  table: Table,
  { id, name, removed }: RecordedDevice,
): LoadReadings {
  return {
    kind: 'device',
    deviceId: id,
    name,
    removed,
    ...energyOf(table, id),
  };
}

function energyOf(
  table: Table,
  series: string,
): Pick<LoadReadings, 'wh' | 'totalWh'> {
  const wh = table.loads.get(series)?.wh ?? blankIn(table);
  return { wh: toFigures(wh), totalWh: toFigure(sumKnown(wh)) };
}

function blankIn(table: Table): Column {
  return unknownColumn(table.site.measuredSeconds.length);
}

function coverageOf(measuredSeconds: Column, timeline: Timeline): number[] {
  return listOf(measuredSeconds.length, index =>
    shareOf(valueAt(measuredSeconds, index), secondsAt(timeline, index)),
  );
}

function shareOf(measuredSeconds: number, seconds: number): number {
  return rounded(Math.min(1, knownOr(measuredSeconds, 0) / seconds));
}

function secondsAt({ edges }: Timeline, index: number): number {
  return (valueAt(edges, index + 1) - valueAt(edges, index)) / SECOND;
}
