import type { ForecastHour } from '@noonwatt/core/contract';
import {
  floorTo,
  type LocalDate,
  localDateAt,
  MINUTE,
} from '@noonwatt/core/time';
import { type ReactNode, useMemo } from 'react';
import { Card, Loaded, Text } from '../../components';
import { Chart } from '../../components/chart';
import { useNow, useRemote, useSite } from '../../hooks';
import { forecastStore } from '../../store/plan.store';
import { NoPricesNotice } from '../tariffs/NoPricesNotice';
import { useForecastChart } from './useForecastChart';

function DayForecast({ hours }: { hours: ForecastHour[] }): ReactNode {
  const { data, summary } = useForecastChart(hours, floorTo(useNow(), MINUTE));
  return (
    <>
      <Card>
        <Text variant="strong">{summary}</Text>
        <Chart data={data} summary={summary} />
        {hours.some(({ isEstimate }) => isEstimate) && (
          <Text variant="detail" tone="muted">
            Dashed prices are not published yet. They are estimated from recent
            days.
          </Text>
        )}
      </Card>
      {hours.every(({ importPrice }) => importPrice === null) && (
        <NoPricesNotice toSee="a plan that uses cheap hours" />
      )}
    </>
  );
}

export function ForecastCard({ date }: { date: LocalDate }): ReactNode {
  const { siteId, site } = useSite();
  const forecast = useRemote(forecastStore, { siteId });
  const hours = useMemo(
    () =>
      forecast.data?.filter(
        ({ hourStart }) =>
          localDateAt(Date.parse(hourStart), site.timezone) === date,
      ) ?? [],
    [forecast.data, site.timezone, date],
  );
  return (
    <Loaded remote={forecast}>
      {() => hours.length > 0 && <DayForecast hours={hours} />}
    </Loaded>
  );
}
