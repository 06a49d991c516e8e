import type { YearSavings } from '@noonwatt/core/contract';
import { formatDate } from '@noonwatt/core/format';
import { type ReactNode, useMemo } from 'react';
import { Card } from '../../components';
import {
  Chart,
  type ChartData,
  monthTicks,
  useChartAxes,
} from '../../components/chart';
import { useSite, useTheme } from '../../hooks';

export function SavingsChart({ savings }: { savings: YearSavings }): ReactNode {
  const { format } = useSite();
  const color = useTheme().tones.good.solid;
  const axis = useChartAxes().money;
  const { year, months, total } = savings;
  const data = useMemo((): ChartData => {
    const dates = months.map(({ month }) => `${month}-01`);
    const titles = dates.map(date => formatDate(date, 'monthYear'));
    const values = months.map(month => month.savings);
    return {
      length: months.length,
      axis,
      ticks: monthTicks(dates),
      titleAt: index => titles[index] ?? '',
      series: [
        { key: 'savings', label: 'Savings', mark: 'bar', color, values },
      ],
    };
  }, [months, axis, color]);
  return (
    <Card>
      <Chart
        data={data}
        height={150}
        summary={`Savings by month in ${year}, ${format.money(total.savings)} in all`}
      />
    </Card>
  );
}
