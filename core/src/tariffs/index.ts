export {
  cheapQuarters,
  type PricesWithCheapTime,
  pricesWithCheapTime,
} from './cheap-time.ts';
export { costColumn, costOf, standingChargeOn } from './costs.ts';
export {
  currentPriceOf,
  outlookAround,
  pricePointsOf,
  priceRangeOf,
  zoneTodayOf,
} from './price-replies.ts';
export { pricesBetween, type PriceSeries } from './price-series.ts';
export {
  type MarketPrices,
  oldestFirst,
  type Pricing,
  tariffSpans,
} from './pricing.ts';
export { savingsOfYear, yearInterval } from './savings.ts';
export {
  checkTariffFits,
  previewTariff,
  priceIfTypedInCents,
  type PriceSpread,
} from './tariff-checks.ts';
