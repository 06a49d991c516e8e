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
import { LEAD_NAMES, type LeadFigure } from './savings-words';

interface Props {
  savings: YearSavings;
  lead: LeadFigure;
}

export function SavingsChart({ savings, lead }: Props): ReactNode {
  const { format } = useSite();
  const { tones, flows } = useTheme();
  const color = lead === 'savings' ? tones.good.solid : flows.import;
  const axis = useChartAxes().money;
  const { year, months, total } = savings;
  const data = useMemo((): ChartData => {
    const dates = months.map(({ month }) => `${month}-01`);
    const titles = dates.map(date => formatDate(date, 'monthYear'));
    const values = months.map(month => month[lead]);
    return {
      length: months.length,
      axis,
      ticks: monthTicks(dates),
      titleAt: index => titles[index] ?? '',
      series: [
        { key: lead, label: LEAD_NAMES[lead], mark: 'bar', color, values },
      ],
    };
  }, [months, lead, axis, color]);
  return (
    <Card>
      <Chart
        data={data}
        height={150}
        summary={`${LEAD_NAMES[lead]} by month in ${year}, ${format.money(total[lead])} in all`}
      />
    </Card>
  );
}
