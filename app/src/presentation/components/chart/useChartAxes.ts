import { useMemo } from 'react';
import { useSite } from '../../hooks/useSite';
import type { ChartAxis } from './chart-model';

export type ChartAxes = Record<
  'energy' | 'power' | 'money' | 'price' | 'percent',
  ChartAxis
>;

function withPrefix(unit: string): ChartAxis['unitFor'] {
  return largest => {
    if (largest >= 2e6) return { label: `M${unit}`, size: 1e6 };
    return largest >= 1e3
      ? { label: `k${unit}`, size: 1e3 }
      : { label: unit, size: 1 };
  };
}

function always(label: string): ChartAxis['unitFor'] {
  return () => ({ label, size: 1 });
}

/** The axes that charts measure on, in the site's currency. */
export function useChartAxes(): ChartAxes {
  const { format } = useSite();
  return useMemo(
    () => ({
      energy: { format: format.energy, unitFor: withPrefix('Wh') },
      power: { format: format.power, unitFor: withPrefix('W') },
      money: { format: format.money, unitFor: always(format.currencySymbol) },
      price: {
        format: format.pricePerKwh,
        unitFor: always(`${format.currencySymbol}/kWh`),
      },
      percent: { format: format.percent, unitFor: always('%'), max: 100 },
    }),
    [format],
  );
}
