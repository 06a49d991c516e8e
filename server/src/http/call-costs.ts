import type { RouteName } from '@noonwatt/core/contract';

/** The points that each user and each gateway may spend on calls. */
export const CALL_RATE = { burst: 200_000, perSecond: 100 };

/** A point is about a millisecond of a process's time. Other calls cost one. */
export const CALL_COSTS: Partial<Record<RouteName, number>> = {
  getReadings: 5,
  listSites: 5,
  getForecast: 10,
  previewSchedule: 10,
  listChargeSessions: 50,
  getComparison: 50,
  getSavings: 50,
  importFile: 50,
  exportChargeSessions: 200,
  exportComparison: 200,
  exportReadings: 200,
  exportMyData: 200,
};
