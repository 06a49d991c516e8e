import { getPosition } from 'suncalc';
import type { Instant } from '../time/index.ts';
import type { Panels } from './types.ts';

const RADIANS_A_DEGREE = Math.PI / 180;
/** Sunlight above the air, as a multiple of that at which panels are rated. */
const SUNLIGHT_IN_SPACE = 1.353;
const DIFFUSE_SHARE = 0.12;
/** What is left after heat, dirt, cables and the inverter. */
const PERFORMANCE_RATIO = 0.85;

const sin = (degrees: number): number => Math.sin(degrees * RADIANS_A_DEGREE);
const cos = (degrees: number): number => Math.cos(degrees * RADIANS_A_DEGREE);

/** The share of their peak power that panels give under a cloudless sky. */
export function clearSkyShare(panels: Panels, at: Instant): number {
  const sun = getPosition(new Date(at), panels.lat, panels.lon);
  if (sun.altitude <= 0) return 0;
  // Meinel's rule for the direct light that passes through the air.
  const airMass = 1 / sin(sun.altitude);
  const direct = SUNLIGHT_IN_SPACE * 0.7 ** (airMass ** 0.678);
  const facing =
    sin(sun.altitude) * cos(panels.tilt) +
    cos(sun.altitude) * sin(panels.tilt) * cos(sun.azimuth - panels.azimuth);
  const skyInView = (1 + cos(panels.tilt)) / 2;
  return (
    PERFORMANCE_RATIO *
    direct *
    (Math.max(0, facing) + DIFFUSE_SHARE * skyInView)
  );
}
