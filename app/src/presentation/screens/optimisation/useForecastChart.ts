import type { ForecastHour } from '@noonwatt/core/contract';
import { HOUR, type Instant } from '@noonwatt/core/time';
import { sum } from 'd3-array';
import { useMemo } from 'react';
import {
  type ChartData,
  type ChartSeries,
  clockTicks,
  useChartAxes,
} from '../../components/chart';
import type { Theme } from '../../constants/theme';
import { useSite, useTheme } from '../../hooks';
import { clockRange } from '../../components/chart/readings-frame';

function seriesOf(hours: ForecastHour[], flows: Theme['flows']): ChartSeries[] {
  const price = {
    key: 'price',
    legendLabel: 'Price',
    mark: 'step',
    color: flows.import,
    onSecondAxis: true,
  } as const;
  const prices = (estimated: boolean): ChartSeries['values'] =>
    hours.map(({ importPrice, isEstimate }) =>
      isEstimate === estimated ? importPrice : null,
    );
  const series: ChartSeries[] = [
    {
      key: 'solar',
      label: 'Solar',
      mark: 'bar',
      color: flows.solar,
      values: hours.map(({ solarWh }) => solarWh),
    },
    {
      key: 'consumption',
      label: 'Consumption',
      mark: 'line',
      color: flows.consumption,
      values: hours.map(({ consumptionWh }) => consumptionWh),
    },
    { ...price, label: 'Price', values: prices(false) },
    { ...price, label: 'Estimated price', values: prices(true), muted: true },
  ];
  return series.filter(({ values }) => values.some(Boolean));
}

/** One day's forecast as a chart, and in a sentence. */
export function useForecastChart(
  hours: ForecastHour[],
  now: Instant,
): { data: ChartData; summary: string } {
  const { site, format } = useSite();
  const { flows } = useTheme();
  const axes = useChartAxes();
  return useMemo(() => {
    const start = Date.parse(hours[0]?.hourStart ?? '');
    const nowAt = (now - start) / HOUR;
    const series = seriesOf(hours, flows);
    const solar = `${format.energy(sum(hours, ({ solarWh }) => solarWh))} of solar and `;
    const use = `${format.energy(sum(hours, ({ consumptionWh }) => consumptionWh))} of use`;
    const firstKnown = hours.find(
      ({ consumptionWh }) => consumptionWh !== null,
    );
    const since =
      firstKnown && firstKnown !== hours[0]
        ? ` from ${format.time(firstKnown.hourStart)}`
        : '';
    return {
      summary: `About ${site.hasSolar ? solar : ''}${use}${since}${site.hasCharger ? ', without the car' : ''}.`,
      data: {
        length: hours.length,
        series,
        axis: axes.energy,
        secondAxis: series.some(({ onSecondAxis }) => onSecondAxis)
          ? axes.price
          : undefined,
        ticks: clockTicks(start, HOUR, hours.length, site.timezone),
        titleAt: hour =>
          clockRange(
            { start: start + hour * HOUR, end: start + (hour + 1) * HOUR },
            site.timezone,
          ),
        noteAt: hour => (hour + 1 <= nowAt ? 'Measured' : 'Forecast'),
        markers:
          nowAt >= 0 && nowAt < hours.length
            ? [{ at: nowAt, label: 'Now' }]
            : [],
      },
    };
  }, [hours, now, site, format, flows, axes]);
}
