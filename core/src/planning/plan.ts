import { sort } from 'd3-array';
import { type Column, columnOf, meanPowerW, valueAt } from '../energy/index.ts';
import { expectedSurplusW } from '../forecast/index.ts';
import { floorTo, HOUR, type Instant, QUARTER_HOUR } from '../time/index.ts';
import { planBattery } from './battery/battery-plan.ts';
import { toBlocks } from './blocks.ts';
import { carBlocks, carWhByQuarter } from './car/car-blocks.ts';
import { planCar } from './car/car-plan.ts';
import { priorityRuns } from './car/priority-runs.ts';
import {
  deviceBlocks,
  lowPriceTimes,
  surplusTimes,
} from './devices/device-plan.ts';
import { timesWhen } from './intervals.ts';
import type { Plan, PlanInput } from './types.ts';

function take(spareW: Column, index: number, powerW: number): void {
  spareW[index] = valueAt(spareW, index) - Math.max(0, powerW);
}

/**
 * Looks 48 hours ahead. The surplus goes to a due schedule first, then to the
 * battery, then to the charger's priority, and last to the devices' rules.
 */
export function plan(input: PlanInput): Plan {
  const { now, setup, stay, forecast } = input;
  const spareW = columnOf(forecast.length, index =>
    expectedSurplusW(forecast, index),
  );

  const car = planCar(input);
  const battery = planBattery(
    input,
    stay && input.holds.charger !== 'stop' ? car.runs : [],
  );
  for (const { index, takenWh, start, end } of battery.moves) {
    take(spareW, index, meanPowerW(takenWh, end - start));
  }
  const runs = car.dispatch
    ? car.runs
    : priorityRuns(input, index => valueAt(spareW, index));
  for (const { step, wh } of stay ? runs : []) {
    take(spareW, step.index, wh / step.hours);
  }
  const priceTimes = lowPriceTimes(input);
  const triggers = { ...priceTimes, ...surplusTimes(input, spareW) };

  const siteId = setup.id;
  const blocks = [
    ...toBlocks(carBlocks(input, runs), {
      siteId,
      target: 'charger',
      targetId: setup.charger.id,
    }),
    ...toBlocks(battery.blocks, {
      siteId,
      target: 'battery',
      targetId: siteId,
    }),
    ...setup.devices.flatMap(device =>
      toBlocks(deviceBlocks(input, device, triggers), {
        siteId,
        target: 'device',
        targetId: device.id,
      }),
    ),
  ];
  return {
    dispatch: {
      charger: car.dispatch,
      battery: battery.slots,
      cheapTimes: timesWhen(
        forecast,
        index => forecast.isCheap[index] ?? false,
      ),
      lowPriceTimes: priceTimes,
    },
    blocks: sort(
      blocks.filter(({ end }) => Date.parse(end) > now),
      ({ start }) => start,
    ),
    chargerWh: carWhByQuarter(input, runs),
    outlook: car.outlook,
  };
}

/** Each quarter-hour while a target is due, and otherwise each hour. */
export function nextPlanAt(
  now: Instant,
  { outlook }: Pick<Plan, 'outlook'>,
): Instant {
  const step = outlook ? QUARTER_HOUR : HOUR;
  return floorTo(now, step) + step;
}
