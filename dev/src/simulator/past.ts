import {
  type Column,
  energyWh,
  type QuarterSeriesWithLoads,
} from '@noonwatt/core/energy';
import {
  DAY,
  floorTo,
  type Instant,
  type Interval,
  QUARTER_HOUR,
  SECOND,
} from '@noonwatt/core/time';
import { House } from './house.ts';
import { type Measurement, REPORT_INTERVAL_MS } from './installation.ts';
import { routineOf } from './models/routine.ts';
import type { SiteSpec } from './site-spec.ts';

interface SimulatedQuarters extends QuarterSeriesWithLoads {
  /** The battery's level at the start of each quarter-hour. */
  soc: Column;
}

/** What a site's gateway would have measured, one step after another. */
export function* simulateMeasurements(
  spec: SiteSpec,
  interval: Interval,
  stepMs = REPORT_INTERVAL_MS,
): Generator<[Instant, Measurement]> {
  const house = new House(spec);
  const followRoutine = routineOf(house, interval);
  for (let at = interval.start; at < interval.end; at += stepMs) {
    followRoutine(at);
    yield [at, house.measure(at, stepMs)];
  }
}

/**
 * A site's record between two quarter-hour edges. Whatever the site lacks is
 * zero throughout, and `deviceWh` goes by the gateway's keys.
 */
export function simulateQuarters(
  spec: SiteSpec,
  { start, end }: Interval,
): SimulatedQuarters {
  const length = (end - start) / QUARTER_HOUR;
  const column = (): Column => new Float64Array(length);
  const series: SimulatedQuarters = {
    start,
    length,
    consumptionWh: column(),
    solarWh: column(),
    importWh: column(),
    exportWh: column(),
    batteryChargeWh: column(),
    batteryDischargeWh: column(),
    chargerWh: column(),
    deviceWh: new Map(spec.devices.map(({ key }) => [key, column()])),
    soc: column(),
    measuredSeconds: column().fill(QUARTER_HOUR / SECOND),
    stepSeconds: column().fill(QUARTER_HOUR / SECOND),
  };

  // The middle of each quarter-hour stands for all of it.
  const middles = { start: start + QUARTER_HOUR / 2, end };
  let index = 0;
  for (const [, flows] of simulateMeasurements(spec, middles, QUARTER_HOUR)) {
    writeQuarter(series, index++, flows);
  }
  return series;
}

/** The same site, with its battery where the days before would have left it. */
export function withBatteryAsAt(spec: SiteSpec, at: Instant): SiteSpec {
  if (!spec.battery) return spec;
  const end = floorTo(at, QUARTER_HOUR) + QUARTER_HOUR;
  const { soc } = simulateQuarters(spec, { start: end - 3 * DAY, end });
  return {
    ...spec,
    battery: { ...spec.battery, soc: soc.at(-1) ?? spec.battery.soc },
  };
}

function writeQuarter(
  series: SimulatedQuarters,
  index: number,
  { gridW, solarW, loadW, batteryW = 0, soc = 0, ...loads }: Measurement,
): void {
  const energyOf = (watts = 0): number =>
    energyWh(Math.max(0, watts), QUARTER_HOUR);
  series.consumptionWh[index] = energyOf(loadW);
  series.solarWh[index] = energyOf(solarW);
  series.importWh[index] = energyOf(gridW);
  series.exportWh[index] = energyOf(-gridW);
  series.batteryChargeWh[index] = energyOf(-batteryW);
  series.batteryDischargeWh[index] = energyOf(batteryW);
  series.chargerWh[index] = energyOf(loads.charger?.powerW);
  series.soc[index] = soc;
  for (const { id, powerW } of loads.devices) {
    const deviceWh = series.deviceWh.get(id);
    if (deviceWh) deviceWh[index] = energyOf(powerW);
  }
}
