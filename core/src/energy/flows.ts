import { HOUR } from '../time/index.ts';
import { type Column, columnOf } from './column.ts';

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

/** The metered energy of one interval. */
export type MeteredEnergy = Record<MeteredFlow, number>;

/** Unknown as soon as one of the flows is. */
export function consumptionOf(energy: MeteredEnergy): number {
  return (
    energy.solarWh +
    energy.importWh +
    energy.batteryDischargeWh -
    energy.exportWh -
    energy.batteryChargeWh
  );
}

/** `consumptionOf` for each interval. A flow that is left out counts as zero. */
export function consumptionColumn(
  flows: Partial<Record<MeteredFlow, Column>>,
  length: number,
): Column {
  return columnOf(length, index =>
    consumptionOf({
      solarWh: flows.solarWh?.[index] ?? 0,
      importWh: flows.importWh?.[index] ?? 0,
      exportWh: flows.exportWh?.[index] ?? 0,
      batteryChargeWh: flows.batteryChargeWh?.[index] ?? 0,
      batteryDischargeWh: flows.batteryDischargeWh?.[index] ?? 0,
    }),
  );
}

export function energyWh(powerW: number, durationMs: number): number {
  return (powerW * durationMs) / HOUR;
}

export function meanPowerW(wh: number, durationMs: number): number {
  return (wh * HOUR) / durationMs;
}
