import {
  type GatewayMessage,
  PLAN_HOURS,
  type Site,
} from '../contract/index.ts';
import type { Column, QuarterSeriesWithLoads } from '../energy/index.ts';
import type { PricesWithCheapTime } from '../tariffs/index.ts';
import { HOUR, type Instant } from '../time/index.ts';

export const HORIZON_MS = PLAN_HOURS * HOUR;
export const RECENT_DAYS = 14;

export type Panels = Pick<Site, 'lat' | 'lon' | 'pvKwp' | 'tilt' | 'azimuth'>;

/** What a gateway measured, whichever message it came in. */
export type Report = Omit<GatewayMessage, 'serial' | 'ts' | 'bootId'>;

export type RecentRecord = Pick<
  QuarterSeriesWithLoads,
  'start' | 'solarWh' | 'consumptionWh' | 'chargerWh' | 'deviceWh'
>;

export interface ForecastInput {
  now: Instant;
  site: Panels & Pick<Site, 'timezone'>;
  /** Over `forecastSpans(now).record`. */
  record: RecentRecord;
  /** Over `forecastSpans(now).prices`. */
  prices: PricesWithCheapTime;
  /** Null while the installation is offline. */
  report: Report | null;
  /** Devices that give way to other loads. The sun that they took is surplus. */
  surplusLoads?: { id: string; key: string }[];
}

export interface PriceForecast extends PricesWithCheapTime {
  isEstimate: boolean[];
}

/**
 * One value a quarter-hour, from the one that is running to the horizon. Prices
 * are unknown only on a site without any.
 */
export interface Forecast extends PriceForecast {
  solarW: Column;
  /** The site's own use, without the car. */
  houseW: Column;
  /** Solar minus own use, if it goes as on each of the recent days. */
  scenarios: Column[];
}
