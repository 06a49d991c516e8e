import { sum } from 'd3-array';
import { valueAt } from '../../energy/index.ts';
import type { Interval } from '../../time/index.ts';
import { runningAt } from '../intervals.ts';
import { overridesOf } from '../overrides.ts';
import { edgesOf, type TimeStep, timeStepsOf } from '../time-steps.ts';
import type { PlanInput } from '../types.ts';
import { fullPowerW } from './car-power.ts';

/** A time step, as the car can use it. */
export interface ChargeStep extends Omit<TimeStep, 'surplusW'> {
  /** The charger gives this much or nothing. */
  minW: number;
  /** Zero when the grid limit or an override leaves no room. */
  maxW: number;
  /** The surplus that the car can count on. */
  sunW: number;
  /** A user's override has the car charge here. */
  isForced: boolean;
}

/**
 * `loadW` is what the rest of the site takes of its grid limit. By default the sun
 * makes no extra room, since a target must be met without it.
 */
export function chargeStepsIn(
  { forecast, setup, observed }: PlanInput,
  span: Interval,
  loadW = ({ index }: TimeStep): number => valueAt(forecast.houseW, index),
): ChargeStep[] {
  const { minPowerW, gridLimitW } = setup.charger;
  const fullW = fullPowerW(setup.charger, observed.charger);
  const overrides = overridesOf(setup, 'charger');
  return timeStepsOf(forecast, span, edgesOf(overrides)).map(step => {
    const { start, end, index, hours, surplusW, importPrice, exportPrice } =
      step;
    const action = runningAt(overrides, start)?.action;
    const roomW = (gridLimitW ?? Infinity) - loadW(step);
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

/** The most that the car can take in the steps. */
export function capacityWh(steps: ChargeStep[]): number {
  return sum(steps, ({ maxW, hours }) => maxW * hours);
}

/** The mean price of a kWh at some power. Own solar costs its export price. */
export function priceAt(
  step: ChargeStep,
  powerW: number,
  sunW = step.sunW,
): number {
  const sunShare = Math.min(1, sunW / powerW);
  return sunShare * step.exportPrice + (1 - sunShare) * step.importPrice;
}

/** The lowest power that delivers the energy. It may not need the whole time. */
export function lowestPowerW({ minW, hours }: ChargeStep, wh: number): number {
  return Math.max(minW, wh / hours);
}
