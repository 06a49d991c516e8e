import { formatPeriod } from '@noonwatt/core/format';
import {
  addMonths,
  customPeriod,
  type LocalDate,
  overlapsPeriod,
  type Period,
  periodAround,
  periodsCovering,
  stepPeriod,
} from '@noonwatt/core/time';
import { type ReactNode, useState } from 'react';
import { Sheet } from '../Sheet';
import { Stepper } from '../Stepper';
import { Text } from '../Text';
import { CalendarGrid } from './CalendarGrid';
import { useToday } from './useToday';

export type CalendarLevel = 'day' | 'month' | 'year';

export interface CalendarProps {
  /** What a tap picks. */
  unit?: CalendarLevel;
  chosen?: Period;
  /** The earliest and latest day on offer. */
  first?: LocalDate;
  last?: LocalDate;
  /** With this, only what has data can be picked, and it carries a dot. */
  hasData?: (period: Period) => boolean;
  /** Takes the first day of what was picked. */
  onPick: (date: LocalDate) => void;
}

const YEARS_BACK = 20;
const YEARS_AHEAD = 3;

/** Pages through days. Its heading leads up to months, and on to years. */
export function Calendar({
  unit = 'day',
  chosen,
  hasData,
  onPick,
  ...limits
}: CalendarProps): ReactNode {
  const today = useToday();
  const {
    first = addMonths(today, -12 * YEARS_BACK),
    last = addMonths(today, 12 * YEARS_AHEAD),
  } = limits;
  const offered = customPeriod(first, last);
  const [level, setLevel] = useState(unit);
  const [date, setDate] = useState(
    chosen?.from ?? (last < today ? last : today),
  );

  const pageUnit = level === 'day' ? 'month' : 'year';
  const page = level === 'year' ? offered : periodAround(pageUnit, date);

  function pick(cell: Period): void {
    if (level === unit) return onPick(cell.from);
    setDate(cell.from);
    setLevel(level === 'year' ? 'month' : 'day');
  }

  return (
    <>
      {level !== 'year' && (
        <Stepper
          noun={pageUnit}
          text={formatPeriod(page)}
          canGoBack={page.from > first}
          canGoForward={page.to <= last}
          onStep={step => setDate(stepPeriod(page, step).from)}
          onPressText={() => setLevel(pageUnit)}
        />
      )}
      <CalendarGrid
        cells={periodsCovering(level, page)}
        chosen={chosen}
        today={today}
        canPick={cell =>
          overlapsPeriod(cell, offered) && (hasData?.(cell) ?? true)
        }
        marksData={hasData !== undefined}
        onPick={pick}
      />
      {hasData && (
        <Text variant="detail" tone="muted" align="center">
          A dot marks each {level} that has data.
        </Text>
      )}
    </>
  );
}

interface Props extends CalendarProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
}

/** Closes itself once something is picked. */
export function CalendarSheet({
  isOpen,
  title,
  onClose,
  onPick,
  ...calendar
}: Props): ReactNode {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <Calendar
        {...calendar}
        onPick={date => {
          onClose();
          onPick(date);
        }}
      />
    </Sheet>
  );
}
