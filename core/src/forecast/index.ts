// Solar, own use and prices ahead, from the recent record.

export { expectedSurplusW, forecast, forecastSpans } from './forecast.ts';
export { forecastHours } from './hours.ts';
export { netLoadW } from './house.ts';
export { quarterIndex, quarterStart } from './quarters.ts';
export {
  type Forecast,
  type ForecastInput,
  HORIZON_MS,
  type Report,
} from './types.ts';
