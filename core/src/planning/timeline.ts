import { range } from 'd3-array';
import type { PlanTimeline } from '../contract/index.ts';
import { energyWh, knownOrNull, valueAt } from '../energy/index.ts';
import { expectedSurplusW, type Forecast } from '../forecast/index.ts';
import { QUARTER_HOUR, toIso } from '../time/index.ts';
import type { Plan } from './types.ts';

/** The forecast beside what the car is expected to take. */
export function planTimeline(
  forecast: Forecast,
  { chargerWh }: Pick<Plan, 'chargerWh'>,
): PlanTimeline {
  const indexes = range(forecast.length);
  const whOf = (powerW: number): number =>
    Math.round(energyWh(Math.max(0, powerW), QUARTER_HOUR));
  return {
    start: toIso(forecast.start),
    solarWh: indexes.map(index => whOf(valueAt(forecast.solarW, index))),
    surplusWh: indexes.map(index => whOf(expectedSurplusW(forecast, index))),
    chargerWh,
    importPrice: Array.from(forecast.importPrice, knownOrNull),
    isEstimate: forecast.isEstimate,
  };
}
