import { MAX_COMPARED_DAYS } from '@noonwatt/core/contract';
import { formatDate } from '@noonwatt/core/format';
import {
  addDays,
  customPeriod,
  type LocalDate,
  type Period,
  periodAround,
} from '@noonwatt/core/time';
import { min } from 'd3-array';
import { type ReactNode, useState } from 'react';
import { type Choice, Segmented, Sheet, Text } from '../../../components';
import { Calendar, type CalendarLevel } from '../../../components/calendar';

const UNITS: Choice<Period['unit']>[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
  { value: 'custom', label: 'Range' },
];

export function calendarLevelOf(unit: Period['unit']): CalendarLevel {
  return unit === 'month' || unit === 'year' ? unit : 'day';
}

interface PickerProps {
  chosen: Period;
  limits: {
    first: LocalDate;
    last: LocalDate;
    hasData: (period: Period) => boolean;
  };
  onPick: (period: Period) => void;
}

function RangePicker({ chosen, limits, onPick }: PickerProps): ReactNode {
  const [first, setFirst] = useState<LocalDate>();
  return (
    <>
      <Text align="center" aria-live="polite">
        {first
          ? `From ${formatDate(first)}. Now tap the last day.`
          : 'Tap the first day.'}
      </Text>
      {first ? (
        <Calendar
          first={first}
          last={min([limits.last, addDays(first, MAX_COMPARED_DAYS - 1)])}
          hasData={limits.hasData}
          chosen={periodAround('day', first)}
          onPick={last => onPick(customPeriod(first, last))}
        />
      ) : (
        <Calendar {...limits} chosen={chosen} onPick={setFirst} />
      )}
    </>
  );
}

function PeriodPicker(props: PickerProps): ReactNode {
  const { chosen, limits, onPick } = props;
  const [unit, setUnit] = useState(chosen.unit);
  return (
    <>
      <Segmented
        label="Length"
        options={UNITS}
        value={unit}
        onChange={setUnit}
      />
      {unit === 'custom' ? (
        <RangePicker {...props} />
      ) : (
        <Calendar
          key={unit}
          {...limits}
          unit={calendarLevelOf(unit)}
          chosen={chosen}
          onPick={date => onPick(periodAround(unit, date))}
        />
      )}
    </>
  );
}

interface Props extends PickerProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Picks a day, week, month or year, or any range of days. */
export function PeriodSheet({
  isOpen,
  onClose,
  onPick,
  ...picker
}: Props): ReactNode {
  return (
    <Sheet isOpen={isOpen} title="Choose a period" onClose={onClose}>
      <PeriodPicker
        {...picker}
        onPick={period => {
          onClose();
          onPick(period);
        }}
      />
    </Sheet>
  );
}
