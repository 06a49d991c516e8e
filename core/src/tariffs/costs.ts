import {
  type Column,
  columnOf,
  type LocalDay,
  valueAt,
} from '../energy/index.ts';
import { contains } from '../time/index.ts';
import type { TariffSpan } from './pricing.ts';

const WH_PER_KWH = 1000;

/** Unknown when the energy or the price is. */
export function costOf(wh: number, pricePerKwh: number): number {
  return (wh * pricePerKwh) / WH_PER_KWH;
}

/** Prices each interval's energy. Both columns cover the same intervals. */
export function costColumn(energyWh: Column, pricePerKwh: Column): Column {
  return columnOf(energyWh.length, index =>
    costOf(valueAt(energyWh, index), valueAt(pricePerKwh, index)),
  );
}

export function standingChargeOn(day: LocalDay, spans: TariffSpan[]): number {
  const span = spans.find(candidate => contains(candidate, day.start));
  return span?.tariff.standingCharge ?? 0;
}
