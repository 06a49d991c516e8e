/** What a site's meters measure. Consumption follows from these. */
export const METERED_FLOWS = [
  'solarWh',
  'importWh',
  'exportWh',
  'batteryChargeWh',
  'batteryDischargeWh',
] as const;
export type MeteredFlow = (typeof METERED_FLOWS)[number];

export const FLOWS = ['consumptionWh', ...METERED_FLOWS] as const;
export type Flow = (typeof FLOWS)[number];
