import type { ChargeSchedule } from '@noonwatt/core/contract';
import type { LocalDate } from '@noonwatt/core/time';
import { ChargerScreen } from './ChargerScreen';
import { ScheduleScreen } from './schedules/ScheduleScreen';
import { ChargeMonthScreen } from './sessions/ChargeMonthScreen';
import { ChargeSessionsScreen } from './sessions/ChargeSessionsScreen';
import { ChargerSettingsScreen } from './settings/ChargerSettingsScreen';

export type ChargerParams = {
  Charger: undefined;
  ChargerSettings: undefined;
  /** Without a schedule, it adds one. */
  Schedule: { schedule: ChargeSchedule } | undefined;
  ChargeSessions: undefined;
  ChargeMonth: { month: LocalDate };
};

export const chargerScreens = {
  Charger: ChargerScreen,
  ChargerSettings: ChargerSettingsScreen,
  Schedule: ScheduleScreen,
  ChargeSessions: ChargeSessionsScreen,
  ChargeMonth: ChargeMonthScreen,
};
