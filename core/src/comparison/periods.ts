import {
  comparisonErrors,
  type ComparisonQuery,
  historyErrors,
  MAX_COMPARED_DAYS,
  type OverlayStep,
} from '../contract/index.ts';
import {
  type CalendarUnit,
  dayCountOf,
  type LocalDate,
  localDateAt,
  type Period,
  periodAround,
  startOfDay,
  type TimeZone,
} from '../time/index.ts';
import { type Both, forBoth, SIDES } from './sides.ts';

/** Two periods of one unit, and the step in which they are overlaid. */
export interface ComparedPeriods extends Both<Period> {
  step: OverlayStep;
}

const CALENDAR_UNITS: CalendarUnit[] = ['day', 'week', 'month', 'year'];
const MOST_DAYS_BY_HOUR = 7;

/** The steps that suit a period, the usual one first. */
export function overlaySteps(period: Period): [OverlayStep, ...OverlayStep[]] {
  if (period.unit === 'year') return ['month', 'day'];
  if (period.unit === 'day') return ['hour', 'quarter'];
  return dayCountOf(period) <= MOST_DAYS_BY_HOUR ? ['day', 'hour'] : ['day'];
}

/** Names the calendar unit that both ranges are one of, if there is one. */
export function withSharedUnit(
  ranges: Both<Pick<Period, 'from' | 'to'>>,
): Both<Period> {
  const unit = CALENDAR_UNITS.find(candidate =>
    SIDES.every(side => {
      const whole = periodAround(candidate, ranges[side].from);
      return whole.from === ranges[side].from && whole.to === ranges[side].to;
    }),
  );
  return forBoth(side => {
    const { from, to } = ranges[side];
    return { unit: unit ?? 'custom', from, to };
  });
}

function dateOfEdge(edge: string, zone: TimeZone): LocalDate {
  if (!edge.includes('T')) return edge;
  const instant = Date.parse(edge);
  const date = localDateAt(instant, zone);
  if (startOfDay(date, zone) !== instant) throw comparisonErrors.partOfADay();
  return date;
}

/** Reads a request, and refuses periods that cannot be compared. */
export function comparedPeriodsOf(
  query: ComparisonQuery,
  zone: TimeZone,
): ComparedPeriods {
  const date = (edge: string): LocalDate => dateOfEdge(edge, zone);
  const { period, base } = withSharedUnit({
    period: { from: date(query.from), to: date(query.to) },
    base: { from: date(query.baseFrom), to: date(query.baseTo) },
  });
  const days = dayCountOf(period);
  const isCalendarLong = period.unit === 'month' || period.unit === 'year';
  if (Math.min(days, dayCountOf(base)) <= 0) throw historyErrors.emptyRange();
  if (days > MAX_COMPARED_DAYS) throw comparisonErrors.tooLong();
  if (days !== dayCountOf(base) && !isCalendarLong) {
    throw comparisonErrors.unequalLengths();
  }
  const steps = overlaySteps(period);
  const step = query.step ?? steps[0];
  if (!steps.includes(step)) throw comparisonErrors.unsuitableStep();
  return { period, base, step };
}

export function queryOf(
  { period, base }: Both<Period>,
  step?: OverlayStep,
): ComparisonQuery {
  const { from, to } = period;
  return { from, to, baseFrom: base.from, baseTo: base.to, step };
}
