import type { Readings } from '@noonwatt/core/contract';
import { formatPeriod } from '@noonwatt/core/format';
import {
  type CalendarUnit,
  type Instant,
  type LocalDate,
  periodAround,
  stepPeriod,
} from '@noonwatt/core/time';
import { type ReactNode, useMemo, useState } from 'react';
import {
  Card,
  type Choice,
  FigureRow,
  Loaded,
  Section,
  Segmented,
  Stepper,
  Text,
} from '../../components';
import { useToday } from '../../components/calendar';
import { Chart, type ChartData, useChartAxes } from '../../components/chart';
import { useRecordedDays, useRemote, useSite, useTheme } from '../../hooks';
import {
  readingsStore,
  RUNNING_PERIOD_POLL_MS,
} from '../../store/history.store';
import { readingsFrame } from '../../components/chart/readings-frame';

const UNITS: Choice<CalendarUnit>[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];
const RESOLUTIONS = {
  day: 'hour',
  week: 'day',
  month: 'day',
  year: 'month',
} as const;

interface BarsProps {
  readings: Readings;
  fetchedAt: Instant;
  periodName: string;
}

function Bars({ readings, fetchedAt, periodName }: BarsProps): ReactNode {
  const { site, format } = useSite();
  const { tones } = useTheme();
  const axes = useChartAxes();
  const color = tones.primary.solid;
  const data = useMemo(
    (): ChartData => ({
      ...readingsFrame(
        { ...readings, coverage: readings.device?.coverage ?? [] },
        { zone: site.timezone, format, now: fetchedAt },
      ),
      axis: axes.energy,
      series: [
        {
          key: 'used',
          label: 'Used',
          mark: 'bar',
          color,
          values: readings.device?.wh ?? [],
        },
      ],
    }),
    [readings, site.timezone, format, fetchedAt, axes, color],
  );
  const total = format.energy(readings.device?.totalWh ?? null);
  return (
    <>
      <Chart
        data={data}
        height={150}
        summary={`${periodName}: ${total} used`}
      />
      <FigureRow label="Total" value={total} isTotal />
    </>
  );
}

export function DeviceGraph({ deviceId }: { deviceId: string }): ReactNode {
  const { siteId } = useSite();
  const today = useToday();
  const { first = today } = useRecordedDays();
  const [{ unit, date }, setView] = useState<{
    unit: CalendarUnit;
    date: LocalDate;
  }>({ unit: 'day', date: today });
  const period = periodAround(unit, date);
  const { from, to } = period;
  const isRunning = to > today;
  const remote = useRemote(
    readingsStore,
    { siteId, query: { resolution: RESOLUTIONS[unit], from, to, deviceId } },
    { pollMs: isRunning ? RUNNING_PERIOD_POLL_MS : undefined },
  );
  return (
    <Section title="Consumption">
      <Card>
        <Segmented
          label="Period"
          options={UNITS}
          value={unit}
          onChange={next =>
            setView({ unit: next, date: isRunning ? today : date })
          }
        />
        <Stepper
          noun={unit}
          text={formatPeriod(period)}
          canGoBack={first < from}
          canGoForward={!isRunning}
          onStep={step =>
            setView({ unit, date: stepPeriod(period, step).from })
          }
        />
        <Loaded remote={remote}>
          {readings =>
            readings.device?.totalWh == null ? (
              <Text tone="muted" align="center">
                {isRunning
                  ? 'Data appears within a few minutes'
                  : 'Nothing was measured then'}
              </Text>
            ) : (
              <Bars
                readings={readings}
                fetchedAt={remote.updatedAt ?? 0}
                periodName={formatPeriod(period)}
              />
            )
          }
        </Loaded>
      </Card>
    </Section>
  );
}
