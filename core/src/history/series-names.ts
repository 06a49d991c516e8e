import { FLOWS } from '../energy/index.ts';

/** What a block says about its intervals, beside their energy. */
const METADATA = [
  'batterySoc',
  'measuredSeconds',
  'stepSeconds',
  'importStepSeconds',
  // For a file's long rows: how many quarter-hours of the row came before.
  'rowOffset',
] as const;

/** The series of the site as a whole. Every other series is a load. */
export const SITE_SERIES: readonly string[] = [...FLOWS, ...METADATA];

/** The loads that are not devices. A device's series is named by its id. */
export const CHARGER = 'chargerWh';
export const EVERYTHING_ELSE = 'otherWh';
export const MISMATCH = 'mismatchWh';

export function isLoad(name: string): boolean {
  return !SITE_SERIES.includes(name);
}

export function isDevice(name: string): boolean {
  return isLoad(name) && ![CHARGER, EVERYTHING_ELSE, MISMATCH].includes(name);
}
