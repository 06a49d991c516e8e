import { METERED_FLOWS } from '@noonwatt/core/energy';
import {
  type Block,
  CHARGER,
  minutesFrom,
  type Sample,
  SAMPLE_HOLD_MS,
} from '@noonwatt/core/history';
import { type Interval, QUARTER_HOUR } from '@noonwatt/core/time';
import { simulateMeasurements, simulateQuarters } from './past.ts';
import type { SiteSpec } from './site-spec.ts';

/** A simulated site that knows its devices' ids by the gateway's keys. */
export interface IdentifiedSite {
  spec: SiteSpec;
  deviceId(key: string): string;
}

/** The minutes that the site's gateway would have left. */
export function simulateMinuteBlock(
  site: IdentifiedSite,
  interval: Interval,
): Block {
  const measurements = simulateMeasurements(
    site.spec,
    interval,
    SAMPLE_HOLD_MS,
  );
  const samples = Array.from(measurements, ([ts, flows]): Sample => ({
    ts,
    gridW: flows.gridW,
    solarW: flows.solarW ?? null,
    batteryW: flows.batteryW ?? null,
    soc: flows.soc ?? null,
    chargerW: flows.charger?.powerW ?? null,
    devices: flows.devices.map(({ id, powerW }) => ({
      id: site.deviceId(id),
      powerW,
    })),
  }));
  return minutesFrom(samples, interval);
}

/** The quarter-hours that the site's gateway would have left. */
export function simulateQuarterBlock(
  site: IdentifiedSite,
  interval: Interval,
): Block {
  const series = simulateQuarters(site.spec, interval);
  const columns = new Map<string, Float64Array>([
    ...METERED_FLOWS.map(flow => [flow, series[flow]] as const),
    ...[...series.deviceWh].map(
      ([key, wh]) => [site.deviceId(key), wh] as const,
    ),
    ['measuredSeconds', series.measuredSeconds],
  ]);
  if (site.spec.battery) columns.set('batterySoc', series.soc);
  if (site.spec.charger) columns.set(CHARGER, series.chargerWh);
  return { ...interval, stepMs: QUARTER_HOUR, columns };
}
