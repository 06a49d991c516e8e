import type { ChargerLimits } from '@noonwatt/core/contract';
import type { Formats } from '@noonwatt/core/format';

const MAINS_VOLTS = 230;
/** Cars do not charge on less. */
const LEAST_AMPS = 6;

type PowerRange = Pick<ChargerLimits, 'minPowerW' | 'maxPowerW'>;

function preset(phases: 1 | 3, amps: number): PowerRange & { name: string } {
  return {
    name: `${phases === 1 ? 'One phase' : 'Three phases'}, ${amps} A`,
    minPowerW: phases * MAINS_VOLTS * LEAST_AMPS,
    maxPowerW: phases * MAINS_VOLTS * amps,
  };
}

export const POWER_PRESETS = [
  preset(1, 16),
  preset(1, 32),
  preset(3, 16),
  preset(3, 32),
];

export function describeRange(range: PowerRange, format: Formats): string {
  return `${format.power(range.minPowerW)} to ${format.power(range.maxPowerW)}`;
}

export function describeLimits(limits: ChargerLimits, format: Formats): string {
  const { gridLimitW } = limits;
  const grid =
    gridLimitW === null
      ? 'no grid limit'
      : `grid limit ${format.power(gridLimitW)}`;
  return `${describeRange(limits, format)}, ${grid}`;
}
