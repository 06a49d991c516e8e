import { METERED_FLOWS } from '../energy/index.ts';

/** What a stored block can hold of the site as a whole. The rest are loads. */
export const SITE_SERIES: readonly string[] = [
  ...METERED_FLOWS,
  'batterySoc',
  'measuredSeconds',
  'stepSeconds',
  // For a file's long rows: how many quarter-hours of the row came before.
  'rowOffset',
  // For a file's rows whose flows give no consumption: their measured time.
  'unevenSeconds',
];

/** What the merge adds to those. */
export const DERIVED_SERIES: readonly string[] = [
  'consumptionWh',
  'importStepSeconds',
];

/** The loads that are not devices. A device's series is named by its id. */
export const CHARGER = 'chargerWh';
export const EVERYTHING_ELSE = 'otherWh';
export const MISMATCH = 'mismatchWh';

export function isLoad(name: string): boolean {
  return !SITE_SERIES.includes(name) && !DERIVED_SERIES.includes(name);
}

export function isDevice(name: string): boolean {
  return isLoad(name) && ![CHARGER, EVERYTHING_ELSE, MISMATCH].includes(name);
}
