import { range, sum } from 'd3-array';
import type { PlanBlock, PlanTimeline } from '../contract/index.ts';
import { energyWh, knownOrNull, valueAt } from '../energy/index.ts';
import {
  expectedSurplusW,
  type Forecast,
  quarterStart,
} from '../forecast/index.ts';
import { overlapOf, QUARTER_HOUR, toIso } from '../time/index.ts';

/** The forecast beside the charger's blocks, each spread evenly over its time. */
export function planTimeline(
  forecast: Forecast,
  blocks: PlanBlock[],
): PlanTimeline {
  const indexes = range(forecast.length);
  const whOf = (powerW: number): number =>
    Math.round(energyWh(Math.max(0, powerW), QUARTER_HOUR));
  const charges = blocks
    .filter(({ action }) => action === 'charge')
    .map(block => ({
      start: Date.parse(block.start),
      end: Date.parse(block.end),
      wh: block.energyWh ?? 0,
    }));
  return {
    start: toIso(forecast.start),
    solarWh: indexes.map(index => whOf(valueAt(forecast.solarW, index))),
    surplusWh: indexes.map(index => whOf(expectedSurplusW(forecast, index))),
    chargerWh: indexes.map(index => {
      const start = quarterStart(forecast, index);
      const quarter = { start, end: start + QUARTER_HOUR };
      return Math.round(
        sum(
          charges,
          each =>
            (each.wh * overlapOf(each, quarter)) / (each.end - each.start),
        ),
      );
    }),
    importPrice: Array.from(forecast.importPrice, knownOrNull),
    isEstimate: forecast.isEstimate,
  };
}
