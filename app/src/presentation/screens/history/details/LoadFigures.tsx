import type { LoadReadings, Readings } from '@noonwatt/core/contract';
import { memo, type ReactNode } from 'react';
import { Section } from '../../../components';
import { useTheme } from '../../../hooks';
import { colourLoads } from '../load-series';
import { Shares } from './Shares';

function detailOf({ kind, removed }: LoadReadings): string | undefined {
  if (kind === 'other') return 'All that has no meter of its own';
  if (kind === 'mismatch')
    return 'Device meters claimed this much more than the site used';
  return removed ? 'Since removed' : undefined;
}

export const LoadFigures = memo(function PeriodLoadFigures({
  readings,
}: {
  readings: Readings;
}): ReactNode {
  const loads = colourLoads(readings.loads ?? [], useTheme());
  if (loads.length === 0) return null;

  const parts = loads.map(load => ({
    key: load.key,
    label: load.name,
    detail: detailOf(load),
    color: load.color,
    wh: load.totalWh,
  }));
  return (
    <Section title="Where it went">
      <Shares parts={parts} wholeWh={readings.totals.consumptionWh} />
    </Section>
  );
});
