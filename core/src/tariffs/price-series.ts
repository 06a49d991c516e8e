import type { Column } from '../energy/index.ts';
import type { Instant } from '../time/index.ts';

/**
 * A site's all-in prices a kWh, one a quarter-hour from `start`. A price is
 * unknown where no tariff applies or the market has not published it.
 */
export interface PriceSeries {
  start: Instant;
  length: number;
  importPrice: Column;
  exportPrice: Column;
}
