import type { ChargePlan } from '@noonwatt/core/contract';
import { meanPowerW } from '@noonwatt/core/energy';
import { capitalise } from '@noonwatt/core/format';
import { DAY, HOUR, type Instant, QUARTER_HOUR } from '@noonwatt/core/time';
import { useMemo } from 'react';
import {
  type ChartData,
  clockTicks,
  useChartAxes,
} from '../../../components/chart';
import { useSite, useTheme } from '../../../hooks';

const SHORTEST_MS = 6 * HOUR;
/** Room after the ready-by time for its marker's label, as a share of the rest. */
const RUN_OUT_SHARE = 0.12;

/** Just past the ready-by time, or a day ahead without one. */
export function timelineEnd({ outlook, timeline }: ChargePlan): Instant {
  const start = Date.parse(timeline.start);
  if (!outlook) return start + DAY;
  const last = Math.max(
    Date.parse(outlook.dueAt),
    Date.parse(outlook.doneAt ?? outlook.dueAt),
  );
  return start + Math.max(SHORTEST_MS, (last - start) * (1 + RUN_OUT_SHARE));
}

/** The car's blocks over the expected sun and the prices. */
export function useTimelineChart(plan: ChargePlan): ChartData {
  const { site, format } = useSite();
  const { flows } = useTheme();
  const axes = useChartAxes();
  return useMemo(() => {
    const { timeline, outlook } = plan;
    const start = Date.parse(timeline.start);
    const positionOf = (at: Instant): number => (at - start) / QUARTER_HOUR;
    const startOf = (index: number): Instant => start + index * QUARTER_HOUR;
    const length = Math.min(
      Math.ceil(positionOf(timelineEnd(plan))),
      timeline.chargerWh.length,
    );
    const powers = (energies: number[]): number[] =>
      energies.slice(0, length).map(wh => meanPowerW(wh, QUARTER_HOUR));
    const prices = (isEstimate: boolean): (number | null)[] =>
      timeline.importPrice
        .slice(0, length)
        .map((price, index) =>
          timeline.isEstimate[index] === isEstimate ? price : null,
        );
    const priceLook = {
      color: flows.import,
      mark: 'step',
      onSecondAxis: true,
    } as const;
    const series: ChartData['series'] = [
      {
        key: 'sun',
        label: 'Spare solar',
        color: flows.solar,
        mark: 'area',
        muted: true,
        values: powers(timeline.surplusWh),
      },
      {
        key: 'car',
        label: 'Car',
        color: flows.car,
        mark: 'bar',
        values: powers(timeline.chargerWh),
      },
      { key: 'price', label: 'Price', ...priceLook, values: prices(false) },
      {
        key: 'estimate',
        label: 'Estimated price',
        ...priceLook,
        muted: true,
        values: prices(true),
      },
    ];
    const due = outlook ? positionOf(Date.parse(outlook.dueAt)) : 0;
    return {
      length,
      series: series.filter(({ values }) => values.some(Boolean)),
      axis: axes.power,
      secondAxis: axes.price,
      ticks: clockTicks(start, QUARTER_HOUR, length, site.timezone),
      titleAt: index =>
        `${capitalise(format.day(startOf(index), start))} ${format.timeRange(startOf(index), startOf(index + 1))}`,
      markers:
        outlook && due > 0
          ? [{ at: due, label: format.time(outlook.dueAt) }]
          : [],
    };
  }, [plan, axes, flows, format, site.timezone]);
}
