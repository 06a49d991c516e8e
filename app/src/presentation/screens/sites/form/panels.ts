/** A pitched roof that faces south. */
export const USUAL_PANELS = { tilt: 35, azimuth: 180 };

const COMPASS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

export function compassPointOf(azimuth: unknown): string | undefined {
  if (typeof azimuth !== 'number') return undefined;
  return COMPASS[Math.round((azimuth / 360) * COMPASS.length) % COMPASS.length];
}

/** To the server, a site without panels is one of 0 kWp. */
export function withPanels<Values extends { hasNoPanels: boolean }>(
  values: Values,
): Values {
  return values.hasNoPanels ? { ...values, ...USUAL_PANELS, pvKwp: 0 } : values;
}
