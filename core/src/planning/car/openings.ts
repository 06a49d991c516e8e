import { sum } from 'd3-array';
import { valueAt } from '../../energy/index.ts';
import type { Interval } from '../../time/index.ts';
import { runningAt } from '../intervals.ts';
import { overridesOf } from '../overrides.ts';
import { edgesOf, type Stretch, stretchesOf } from '../stretches.ts';
import type { PlanInput } from '../types.ts';
import { fullPowerW } from './targets.ts';

/** A stretch of time, as the car can use it. */
export interface Opening extends Omit<Stretch, 'surplusW'> {
  minW: number;
  /** Zero when the grid limit or an override leaves no room. */
  maxW: number;
  /** The surplus that the car can count on. */
  sunW: number;
  /** A user's override has the car charge here. */
  isForced: boolean;
}

/**
 * Under a grid limit the sun makes extra room, but a target must be met without
 * it. Only a car that is charging flat out anyway may `hopeForSun`.
 */
export function openingsIn(
  { forecast, setup, observed }: PlanInput,
  span: Interval,
  { hopeForSun = false } = {},
): Opening[] {
  const { minPowerW, gridLimitW } = setup.charger;
  const fullW = fullPowerW(setup.charger, observed.charger.rateW);
  const overrides = overridesOf(setup, 'charger');
  return stretchesOf(forecast, span, edgesOf(overrides)).map(stretch => {
    const { start, end, index, hours, surplusW, importPrice, exportPrice } =
      stretch;
    const action = runningAt(overrides, start)?.action;
    const loadW = hopeForSun ? -surplusW : valueAt(forecast.houseW, index);
    const roomW = (gridLimitW ?? Infinity) - loadW;
    const isOpen = action !== 'pause' && roomW >= minPowerW;
    return {
      start,
      end,
      index,
      hours,
      importPrice,
      exportPrice,
      minW: Math.min(minPowerW, fullW),
      maxW: isOpen ? Math.min(fullW, roomW) : 0,
      sunW: Math.max(0, surplusW),
      isForced: action === 'charge',
    };
  });
}

export function capacityWh(openings: Opening[]): number {
  return sum(openings, ({ maxW, hours }) => maxW * hours);
}

/** The mean price of a kWh at some power. Own solar costs its export price. */
export function priceAt(
  opening: Opening,
  powerW: number,
  sunW = opening.sunW,
): number {
  const sunShare = Math.min(1, sunW / powerW);
  return sunShare * opening.exportPrice + (1 - sunShare) * opening.importPrice;
}

/** The lowest power that delivers the energy. It may not need the whole time. */
export function gentlestW({ minW, hours }: Opening, wh: number): number {
  return Math.max(minW, wh / hours);
}
