import type { Readings, Site } from '@noonwatt/core/contract';
import { meanPowerW } from '@noonwatt/core/energy';
import { MINUTE } from '@noonwatt/core/time';
import type { ChartSeries, ChartValues } from '../../components/chart';
import { flowsOf } from '../../constants/flow-looks';
import type { Theme } from '../../constants/theme';

/** Bars this many would be thinner than the gaps between them. */
const MOST_BARS = 130;

/** Minutes show as the mean power of their measured part; the rest as energy. */
export function plotted(
  readings: Readings | undefined,
  wh: ChartValues = [],
): Pick<ChartSeries, 'mark' | 'values'> {
  const mark = wh.length > MOST_BARS ? 'area' : 'bar';
  if (readings?.resolution !== 'minute') return { mark, values: wh };
  const values = wh.map((value, index) => {
    const share = readings.coverage[index];
    return value === null || !share ? null : meanPowerW(value, share * MINUTE);
  });
  return { mark, values };
}

/** Without readings, the series that they would have: a legend to wait with. */
export function flowSeries(
  readings: Readings | undefined,
  site: Site,
  theme: Theme,
): ChartSeries[] {
  const series = flowsOf(site, readings?.totals).map(
    ({ flow, label, color, isOutflow }): ChartSeries => ({
      key: color,
      label,
      color: theme.flows[color],
      below: isOutflow,
      ...plotted(readings, readings?.[flow]),
      ...(color === 'consumption' && { mark: 'line' }),
      ...(color === 'battery' && { legendLabel: 'Battery', muted: isOutflow }),
    }),
  );

  if (readings?.batterySoc.some(level => level !== null)) {
    series.push({
      key: 'level',
      label: 'Battery level',
      color: theme.tones.good.text,
      mark: 'line',
      values: readings.batterySoc,
      muted: true,
      onSecondAxis: true,
    });
  }
  return series;
}
