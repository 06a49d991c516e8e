import { formatDate } from '@noonwatt/core/format';
import {
  datesBetween,
  daysBetween,
  type LocalDate,
  type Period,
  periodsCovering,
  startOfWeek,
} from '@noonwatt/core/time';
import { least } from 'd3-array';
import { GUTTER } from '../../../constants/theme';

interface Corner {
  x: number;
  y: number;
}

/** A year as twelve small calendars, in points from the top left corner. */
export interface YearMapLayout {
  height: number;
  cellSize: number;
  months: (Corner & { name: string })[];
  /** One for each day of the year, in order. */
  cells: (Corner & { date: LocalDate })[];
}

const MONTHS_A_ROW = 3;
const MOST_WEEKS_A_MONTH = 6;
const NAME_HEIGHT = 20;

export function layOutYear(year: Period, width: number): YearMapLayout {
  const monthWidth = (width - GUTTER * (MONTHS_A_ROW - 1)) / MONTHS_A_ROW;
  const cellSize = Math.max(monthWidth / 7, 0);
  const monthHeight = NAME_HEIGHT + MOST_WEEKS_A_MONTH * cellSize;

  const months = periodsCovering('month', year).map((month, index) => ({
    ...month,
    name: formatDate(month.from, 'shortMonth'),
    x: (index % MONTHS_A_ROW) * (monthWidth + GUTTER),
    y: Math.floor(index / MONTHS_A_ROW) * monthHeight,
  }));
  const cells = months.flatMap(({ from, to, x, y }) => {
    const blanks = daysBetween(startOfWeek(from), from);
    return datesBetween(from, to).map((date, day) => ({
      date,
      x: x + ((blanks + day) % 7) * cellSize,
      y: y + NAME_HEIGHT + Math.floor((blanks + day) / 7) * cellSize,
    }));
  });
  return {
    height: (months.length / MONTHS_A_ROW) * monthHeight,
    cellSize,
    months,
    cells,
  };
}

/** Days are smaller than a fingertip, so a tap takes the nearest. */
export function dayNearest(
  { cells, cellSize }: YearMapLayout,
  tap: Corner,
): LocalDate | undefined {
  return least(cells, ({ x, y }) =>
    Math.hypot(x + cellSize / 2 - tap.x, y + cellSize / 2 - tap.y),
  )?.date;
}
