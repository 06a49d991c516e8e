import type { Readings } from '@noonwatt/core/contract';
import type { Flow } from '@noonwatt/core/energy';
import { datesBetween, type LocalDate, type Period } from '@noonwatt/core/time';
import { greatest, least } from 'd3-array';
import { scaleQuantize } from 'd3-scale';
import { isPartlyMeasured } from '../../../components/chart';
import type { DayLook } from './YearGrid';

export interface DayFigure {
  date: LocalDate;
  wh: number | null;
}

interface YearDays {
  days: (DayFigure & DayLook)[];
  highest: DayFigure | undefined;
  lowest: DayFigure | undefined;
}

interface Setting {
  year: Period;
  today: LocalDate;
  /** From the lowest day to the highest. */
  shades: readonly string[];
  blank: string;
}

/** Only whole days set the scale and the records: an outage is no thrift. */
export function shadeDays(
  readings: Readings,
  flow: Flow,
  { year, today, shades, blank }: Setting,
): YearDays {
  const days = datesBetween(year.from, year.to).map((date, index) => {
    const share = readings.coverage[index] ?? 0;
    const wh = readings[flow][index] ?? null;
    return { date, wh, isWhole: wh !== null && !isPartlyMeasured(share) };
  });
  const whole = days.filter(({ isWhole }) => isWhole);
  const highest = greatest(whole, ({ wh }) => wh);
  const lowest = least(whole, ({ wh }) => wh);
  const shadeOf = scaleQuantize([lowest?.wh ?? 0, highest?.wh || 1], shades);

  return {
    highest,
    lowest,
    days: days.map(({ date, wh, isWhole }) => ({
      date,
      wh,
      color: wh === null ? blank : shadeOf(wh),
      isHatched: !isWhole && date < today,
    })),
  };
}
