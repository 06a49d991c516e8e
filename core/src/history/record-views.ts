import {
  byName,
  type Column,
  columnOf,
  consumptionColumn,
  FLOWS,
  isKnown,
  knownOr,
  METERED_FLOWS,
  QUARTER_SECONDS,
  type QuarterSeries,
  type QuarterSeriesWithLoads,
  valueAt,
} from '../energy/index.ts';
import { ceilTo, floorTo, type Interval, QUARTER_HOUR } from '../time/index.ts';
import { type Block, lengthOf, seriesOf } from './block.ts';
import { CHARGER, isDevice, isLoad } from './series-names.ts';

export function wholeQuartersAround({ start, end }: Interval): Interval {
  return {
    start: floorTo(start, QUARTER_HOUR),
    end: ceilTo(end, QUARTER_HOUR),
  };
}

export function addConsumption(block: Block): void {
  const flows = byName(METERED_FLOWS, flow => seriesOf(block, flow));
  const consumptionWh = consumptionColumn(flows, lengthOf(block));
  block.columns.set('consumptionWh', consumptionWh);
}

/** What the merge comes to when the gateway is the only source, as it mostly is. */
export function recordOfGateway(gateway: Block): Block {
  const length = lengthOf(gateway);
  const seconds = seriesOf(gateway, 'measuredSeconds');
  const steps = new Float64Array(length).fill(QUARTER_SECONDS);
  const columns = new Map(gateway.columns)
    .set(
      'measuredSeconds',
      columnOf(length, index => knownOr(valueAt(seconds, index), 0)),
    )
    .set('stepSeconds', steps)
    .set('importStepSeconds', steps);
  const record = { ...gateway, columns };
  addConsumption(record);
  return record;
}

/** The car and the devices that have a reading in the block. */
export function meteredLoadsOf(block: Block): [name: string, wh: Column][] {
  return [...block.columns].filter(
    ([name, wh]) => isLoad(name) && wh.some(isKnown),
  );
}

/** The record as pricing, comparing and forecasting take it. */
export function toQuarterSeries(record: Block): QuarterSeries {
  return {
    start: record.start,
    length: lengthOf(record),
    ...byName(FLOWS, flow => seriesOf(record, flow)),
    measuredSeconds: seriesOf(record, 'measuredSeconds'),
    stepSeconds: seriesOf(record, 'stepSeconds'),
    importStepSeconds: record.columns.get('importStepSeconds'),
  };
}

export function toQuarterSeriesWithLoads(
  record: Block,
): QuarterSeriesWithLoads {
  return {
    ...toQuarterSeries(record),
    chargerWh: seriesOf(record, CHARGER),
    deviceWh: new Map(
      meteredLoadsOf(record).filter(([name]) => isDevice(name)),
    ),
  };
}
