import type { LoadReadings, Readings } from '@noonwatt/core/contract';
import { sum } from 'd3-array';
import { memo, type ReactNode, useState } from 'react';
import { Section } from '../../../components';
import { useTheme } from '../../../hooks';
import { colourLoads, minorLabel } from '../load-series';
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
  const [showsAll, setShowsAll] = useState(false);
  const loads = colourLoads(readings.loads ?? [], useTheme());
  const minor = loads.filter(({ isMinor }) => isMinor);
  if (loads.length === 0) return null;

  const parts = loads.flatMap(load => {
    const { key, name, color, totalWh } = load;
    if (showsAll || !load.isMinor)
      return { key, color, label: name, detail: detailOf(load), wh: totalWh };
    return load === minor[0]
      ? {
          key,
          color,
          label: minorLabel(minor),
          wh: sum(minor, each => each.totalWh),
        }
      : [];
  });
  const unfold = {
    label: showsAll ? 'Show fewer' : 'Show all',
    onPress: () => setShowsAll(!showsAll),
  };

  return (
    <Section
      title="Where it went"
      action={minor.length > 0 ? unfold : undefined}
    >
      <Shares parts={parts} wholeWh={readings.totals.consumptionWh} />
    </Section>
  );
});
