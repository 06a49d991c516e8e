import {
  byName,
  type Column,
  columnOf,
  consumptionOf,
  FLOWS,
  isKnown,
  METERED_FLOWS,
  type QuarterSeries,
  type QuarterSeriesWithLoads,
  valueAt,
} from '../energy/index.ts';
import { type Block, lengthOf, seriesOf } from './block.ts';
import { CHARGER, isDevice, isLoad } from './series-names.ts';

export function addConsumption(block: Block): void {
  const flows = byName(METERED_FLOWS, flow => seriesOf(block, flow));
  const consumptionWh = columnOf(lengthOf(block), index =>
    consumptionOf({
      solarWh: valueAt(flows.solarWh, index),
      importWh: valueAt(flows.importWh, index),
      exportWh: valueAt(flows.exportWh, index),
      batteryChargeWh: valueAt(flows.batteryChargeWh, index),
      batteryDischargeWh: valueAt(flows.batteryDischargeWh, index),
    }),
  );
  block.columns.set('consumptionWh', consumptionWh);
}

/** The car and the devices that have a reading in the block. */
export function meteredLoadsOf(block: Block): [name: string, wh: Column][] {
  return [...block.columns].filter(
    ([name, wh]) => isLoad(name) && wh.some(isKnown),
  );
}

export function toQuarterSeries(record: Block): QuarterSeries {
  return {
    start: record.start,
    length: lengthOf(record),
    ...byName(FLOWS, flow => seriesOf(record, flow)),
    measuredSeconds: seriesOf(record, 'measuredSeconds'),
    stepSeconds: seriesOf(record, 'stepSeconds'),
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
