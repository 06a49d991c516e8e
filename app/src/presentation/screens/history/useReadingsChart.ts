import type { Readings } from '@noonwatt/core/contract';
import { useMemo } from 'react';
import { type ChartData, useChartAxes } from '../../components/chart';
import { type Remote, useSite, useTheme } from '../../hooks';
import { flowSeries } from './flow-series';
import type { Lens } from './history-view';
import { loadSeries } from './load-series';
import { readingsFrame } from '../../components/chart/readings-frame';

const EMPTY_FRAME = { length: 0, ticks: [], titleAt: () => '' };

export function useReadingsChart(
  { data, updatedAt = 0 }: Remote<Readings>,
  lens: Lens,
): ChartData {
  const { site, format } = useSite();
  const theme = useTheme();
  const axes = useChartAxes();
  // A period that has ended looks the same whenever it was fetched.
  const now = data && Date.parse(data.end) < updatedAt ? Infinity : updatedAt;

  return useMemo(
    () => ({
      ...(data
        ? readingsFrame(data, { zone: site.timezone, format, now })
        : EMPTY_FRAME),
      series:
        lens === 'flows'
          ? flowSeries(data, site, theme)
          : loadSeries(data, theme),
      axis: data?.resolution === 'minute' ? axes.power : axes.energy,
      secondAxis: axes.percent,
    }),
    [data, now, lens, site, format, theme, axes],
  );
}
