import { forBoth, type Both } from '@noonwatt/core/comparison';
import type { Comparison, Overlay } from '@noonwatt/core/contract';
import { formatDate } from '@noonwatt/core/format';
import { HOUR, type LocalDate, QUARTER_HOUR } from '@noonwatt/core/time';
import {
  type ChartData,
  type ChartTick,
  clockTicks,
  dateTicks,
  monthTicks,
} from '../../../components/chart';

/** Beyond about two months, days are marked by the months that they open. */
const MOST_DAYS_TICKED_BY_WEEK = 62;

type Position = Overlay['positions'][number];

function dateOf({ period, base }: Position): LocalDate {
  return period ?? base ?? '';
}

function ticksOf({ overlay, period }: Comparison): ChartTick[] {
  const { step, positions } = overlay;
  const dates = positions.map(dateOf);
  if (step === 'month') return monthTicks(dates);
  if (step !== 'day') {
    // Positions follow the clock's face, on which every day has 24 hours.
    const stepMs = step === 'hour' ? HOUR : QUARTER_HOUR;
    return clockTicks(Date.parse(period.from), stepMs, positions.length, 'UTC');
  }
  if (period.unit === 'month') {
    // A day's number is true of both months; its name would be of one only.
    return dateTicks(dates).map(({ at }) => ({
      at,
      label: `${Math.ceil(at)}`,
    }));
  }
  if (dates.length <= MOST_DAYS_TICKED_BY_WEEK) return dateTicks(dates);
  return dates.flatMap((date, at) =>
    date.endsWith('-01') ? { at, label: formatDate(date, 'shortMonth') } : [],
  );
}

/** "Tue 4 Mar against Tue 4 Feb". The weekdays often explain the difference. */
export function datesInWords(dates: Both<LocalDate | null>, gap = ' '): string {
  const names = forBoth(
    side => dates[side] && formatDate(dates[side], 'weekdayDate'),
  );
  return [names.period, names.base].filter(Boolean).join(`${gap}against `);
}

function titleOf(position: Position, { overlay, period }: Comparison): string {
  if (overlay.step === 'month') return formatDate(dateOf(position), 'month');
  if (overlay.step === 'day') return datesInWords(position, '\n');
  return period.unit === 'day'
    ? `From ${position.time}`
    : `${formatDate(dateOf(position), 'weekdayDate')}, ${position.time}`;
}

/** The axis along which both periods lie. */
export function overlayFrame(
  comparison: Comparison,
): Pick<ChartData, 'length' | 'ticks' | 'titleAt' | 'coverage'> {
  const { positions } = comparison.overlay;
  return {
    length: positions.length,
    ticks: ticksOf(comparison),
    titleAt: index => {
      const position = positions[index];
      return position ? titleOf(position, comparison) : '';
    },
    // A day that one period lacks, such as a 31st, is no gap in the record.
    coverage: positions.map(({ period, base, countedShare }) =>
      period && base ? countedShare : null,
    ),
  };
}
