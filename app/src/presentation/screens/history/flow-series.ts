import type { Readings, Site } from '@noonwatt/core/contract';
import { type Flow, meanPowerW } from '@noonwatt/core/energy';
import { MINUTE } from '@noonwatt/core/time';
import type { ChartSeries, ChartValues } from '../../components/chart';
import type { FlowName, Theme } from '../../constants/theme';

interface FlowLook {
  flow: Flow;
  label: string;
  color: FlowName;
  /** Energy that the site did not use, drawn below the axis. */
  isOutflow?: boolean;
}

/** In the order in which they stack, from the axis outward. */
export const FLOW_LOOKS: readonly FlowLook[] = [
  { flow: 'consumptionWh', label: 'Consumption', color: 'consumption' },
  { flow: 'solarWh', label: 'Solar', color: 'solar' },
  { flow: 'batteryDischargeWh', label: 'From battery', color: 'battery' },
  { flow: 'importWh', label: 'Import', color: 'import' },
  {
    flow: 'batteryChargeWh',
    label: 'To battery',
    color: 'battery',
    isOutflow: true,
  },
  { flow: 'exportWh', label: 'Export', color: 'export', isOutflow: true },
];

/** Bars this many would be thinner than the gaps between them. */
const MOST_BARS = 130;

/** What the site has today, and whatever else it had in this period. */
export function flowsOf(site: Site, totals?: Readings['totals']): FlowLook[] {
  const isFitted: Partial<Record<FlowName, boolean>> = {
    solar: site.hasSolar,
    battery: site.hasBattery,
    export: site.hasSolar || site.hasBattery,
  };
  return FLOW_LOOKS.filter(
    ({ flow, color }) => (isFitted[color] ?? true) || Boolean(totals?.[flow]),
  );
}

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
