import type { ChargePlan, PlanTimeline } from '@noonwatt/core/contract';
import { meanPowerW } from '@noonwatt/core/energy';
import { capitalise } from '@noonwatt/core/format';
import { DAY, HOUR, type Instant, QUARTER_HOUR } from '@noonwatt/core/time';
import { useMemo } from 'react';
import {
  type ChartData,
  clockTicks,
  useChartAxes,
} from '../../../components/chart';
import type { Theme } from '../../../constants/theme';
import { useSite, useTheme } from '../../../hooks';

const SHORTEST_MS = 6 * HOUR;
/** Room after the ready-by time for its marker's label, as a share of the rest. */
const RUN_OUT_SHARE = 0.12;

/** Just past the ready-by time, or a day ahead without one. */
export function timelineEnd({ outlook, timeline }: ChargePlan): Instant {
  const start = Date.parse(timeline.start);
  if (!outlook) return start + DAY;
  const { dueAt, doneAt } = outlook;
  const last = Math.max(Date.parse(dueAt), Date.parse(doneAt ?? dueAt));
  return start + Math.max(SHORTEST_MS, (last - start) * (1 + RUN_OUT_SHARE));
}

/** Leaves out what this site or this stretch does not have. */
function seriesOf(
  timeline: PlanTimeline,
  length: number,
  flows: Theme['flows'],
): ChartData['series'] {
  const powers = (energies: number[]): number[] =>
    energies.slice(0, length).map(wh => meanPowerW(wh, QUARTER_HOUR));
  const prices = (isEstimate: boolean): (number | null)[] =>
    timeline.importPrice
      .slice(0, length)
      .map((price, at) =>
        timeline.isEstimate[at] === isEstimate ? price : null,
      );
  const price = {
    color: flows.import,
    mark: 'step',
    onSecondAxis: true,
  } as const;
  const series: ChartData['series'] = [
    {
      key: 'car',
      label: 'Car',
      color: flows.car,
      mark: 'area',
      muted: true,
      values: powers(timeline.chargerWh),
    },
    {
      key: 'sun',
      label: 'Spare solar',
      color: flows.solar,
      mark: 'line',
      values: powers(timeline.surplusWh),
    },
    { key: 'price', label: 'Price', ...price, values: prices(false) },
    {
      key: 'estimate',
      label: 'Estimated price',
      ...price,
      muted: true,
      values: prices(true),
    },
  ];
  return series.filter(({ values }) => values.some(Boolean));
}

/** The car's blocks under the expected sun and the prices. */
export function useTimelineChart(plan: ChargePlan): ChartData {
  const { site, format } = useSite();
  const { flows } = useTheme();
  const axes = useChartAxes();
  return useMemo(() => {
    const { timeline, outlook } = plan;
    const start = Date.parse(timeline.start);
    const positionOf = (at: Instant): number => (at - start) / QUARTER_HOUR;
    const length = Math.min(
      Math.ceil(positionOf(timelineEnd(plan))),
      timeline.chargerWh.length,
    );
    const due = outlook && {
      at: positionOf(Date.parse(outlook.dueAt)),
      label: format.time(outlook.dueAt),
    };
    return {
      length,
      series: seriesOf(timeline, length, flows),
      axis: axes.power,
      secondAxis: axes.price,
      ticks: clockTicks(start, QUARTER_HOUR, length, site.timezone),
      titleAt: index => {
        const from = start + index * QUARTER_HOUR;
        const times = format.timeRange(from, from + QUARTER_HOUR);
        return `${capitalise(format.day(from, start))} ${times}`;
      },
      markers: due && due.at > 0 ? [due] : [],
    };
  }, [plan, axes, flows, format, site.timezone]);
}
