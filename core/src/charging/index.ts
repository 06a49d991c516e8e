// The charger's settings, schedules, sessions and notices.

export { departuresIn, type ScheduleTiming } from './departures.ts';
export {
  type ChargerNotice,
  chargerNotices,
  type NoticeContext,
} from './notices.ts';
export {
  changeSchedule,
  newSchedule,
  type SavedSchedule,
  scheduleAt,
} from './schedules.ts';
export {
  type ChargerReading,
  NEW_SESSION_METER,
  openStay,
  type SessionMeter,
  type Stay,
  trackSessions,
} from './session-meter.ts';
export { sessionRows } from './session-rows.ts';
export {
  type ChargeMonth,
  type MeteredStay,
  priceSessions,
  savingByMonth,
  sessionsByMonth,
  spanOfStays,
  totalOfCharges,
} from './sessions.ts';
export {
  changeCharger,
  NEW_CHARGER,
  priorityForSchedules,
  type SavedCharger,
} from './settings.ts';
