import type { ChargeMonth } from '@noonwatt/core/charging';
import { formatDate } from '@noonwatt/core/format';
import { addMonths, type LocalDate } from '@noonwatt/core/time';
import { range } from 'd3-array';
import { type ReactNode, useMemo } from 'react';
import { Card } from '../../../components';
import {
  Chart,
  type ChartData,
  monthTicks,
  useChartAxes,
} from '../../../components/chart';
import { useTheme } from '../../../hooks';

interface Props {
  /** Its first day. */
  year: LocalDate;
  months: ChargeMonth[];
}

export function MonthsChart({ year, months }: Props): ReactNode {
  const { flows } = useTheme();
  const axis = useChartAxes().energy;
  const data = useMemo((): ChartData => {
    const dates = range(12).map(index => addMonths(year, index));
    const totals = dates.map(
      date => months.find(({ month }) => month === date)?.totals ?? null,
    );
    const series: ChartData['series'] = [
      {
        key: 'solar',
        label: 'Solar',
        color: flows.solar,
        mark: 'bar',
        values: totals.map(each => each && each.solarWh),
      },
      {
        key: 'other',
        label: 'Grid or battery',
        color: flows.import,
        mark: 'bar',
        values: totals.map(each => each && each.energyWh - each.solarWh),
      },
    ];
    return {
      length: dates.length,
      axis,
      series: series.filter(({ values }) => values.some(Boolean)),
      ticks: monthTicks(dates),
      titleAt: index => formatDate(addMonths(year, index), 'monthYear'),
    };
  }, [year, months, axis, flows]);
  return (
    <Card>
      <Chart
        data={data}
        height={140}
        summary="Energy charged by month, and how much of it was solar"
      />
    </Card>
  );
}
