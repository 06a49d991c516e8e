import {
  differenceOf,
  forBoth,
  MEASURE_NAMES,
  shortNames,
} from '@noonwatt/core/comparison';
import type { ComparedFlow, Comparison } from '@noonwatt/core/contract';
import { HOUR, localTimeAt } from '@noonwatt/core/time';
import { type ReactNode, useMemo } from 'react';
import {
  Chart,
  type ChartData,
  clockTicks,
  useChartAxes,
} from '../../../components/chart';
import { useSite, useTheme } from '../../../hooks';
import { bothAs } from '../overlay/overlay-series';
import { colorOfMeasure } from '../subjects';

/** An average day has no date, and so no zone or clock change. */
const CLOCK_FACE = 'UTC';

interface Props {
  comparison: Comparison;
  flow: ComparedFlow;
}

export function AverageDayChart({ comparison, flow }: Props): ReactNode {
  const { format } = useSite();
  const theme = useTheme();
  const axis = useChartAxes().power;
  const data = useMemo((): ChartData => {
    const powerW = comparison.timing.averageDayW;
    const { length } = powerW.period;
    const timeAt = (hour: number): string =>
      localTimeAt(hour * HOUR, CLOCK_FACE);
    return {
      length,
      axis,
      ticks: clockTicks(0, HOUR, length, CLOCK_FACE),
      titleAt: hour => `${timeAt(hour)}–${timeAt(hour + 1)}`,
      noteAt: hour =>
        format.signed(
          differenceOf(forBoth(side => powerW[side][hour] ?? null)),
          format.power,
        ),
      series: bothAs('outlineOnShadow', powerW, {
        names: shortNames(comparison),
        colors: {
          period: colorOfMeasure(flow, theme),
          base: theme.colors.outline,
        },
      }),
    };
  }, [comparison, flow, axis, theme, format]);
  return (
    <Chart
      data={data}
      height={140}
      summary={`${MEASURE_NAMES[flow]} on the average day of each period, by hour`}
    />
  );
}
