import type { MeteredStay } from '@noonwatt/core/charging';
import type { Instant, Interval } from '@noonwatt/core/time';
import { carStays } from './models/routine.ts';
import type { SiteSpec } from './site-spec.ts';

/** The sessions of the simulated past that lie wholly in an interval. */
export function pastSessions(
  spec: SiteSpec,
  interval: Interval,
): (MeteredStay & { unpluggedAt: Instant })[] {
  const { charger } = spec;
  if (!charger) return [];
  return carStays(spec, interval)
    .filter(({ start, end }) => start >= interval.start && end <= interval.end)
    .map(({ start, end, energyWh }) => ({
      pluggedInAt: start,
      unpluggedAt: end,
      energyWh,
      fullPowerW: charger.maxPowerW * charger.drawRatio,
    }));
}
