import type { Instant } from '@noonwatt/core/time';
import { getPosition } from 'suncalc';
import type { SiteSpec } from '../site-spec.ts';

const RADIANS_A_DEGREE = Math.PI / 180;
/** What a kWp gives in full sun, after heat, wiring and the inverter. */
export const FULL_SUN_W_A_KWP = 840;
const DIFFUSE_SHARE = 0.15;

/**
 * The panels' power under a clear sky. It is kept apart from the product's
 * forecast, which would otherwise be tested against itself.
 */
export function clearSkyW(spec: SiteSpec, at: Instant): number {
  const sun = getPosition(new Date(at), spec.lat, spec.lon);
  if (sun.altitude <= 0) return 0;

  const altitude = sun.altitude * RADIANS_A_DEGREE;
  const tilt = spec.tilt * RADIANS_A_DEGREE;
  const bearing = (sun.azimuth - spec.azimuth) * RADIANS_A_DEGREE;
  const facing =
    Math.sin(altitude) * Math.cos(tilt) +
    Math.cos(altitude) * Math.sin(tilt) * Math.cos(bearing);
  // A low sun shines through more air.
  const direct = Math.max(0, facing) * Math.sin(altitude) ** 0.3;
  const share =
    (1 - DIFFUSE_SHARE) * direct + DIFFUSE_SHARE * Math.sin(altitude);
  return spec.pvKwp * FULL_SUN_W_A_KWP * share;
}
