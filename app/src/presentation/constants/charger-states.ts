import type { ChargerState } from '@noonwatt/core/contract';

export const CHARGER_STATES: Record<ChargerState, string> = {
  idle: 'No car',
  plugged: 'Plugged in',
  charging: 'Charging',
  paused: 'Paused',
  fault: 'Fault',
};
