import type { Basis, Comparison } from '../../contract/index.ts';
import { countOf, formatDate, type Formats } from '../../format/index.ts';
import {
  addDays,
  dayCountOf,
  daysBetween,
  type LocalDate,
  type Period,
} from '../../time/index.ts';
import { SLOTS_PER_DAY } from '../pairing/alignment.ts';
import { SAME_WITHIN_PERCENT, shortNames } from './answer.ts';

/** With this much compared, what is missing is not worth a remark. */
const NEARLY_ALL = 0.995;
/** Short outages do not stop a stretch from being named by its ends. */
const MOST_MISSING_IN_A_STRETCH = 0.02;
const MIDNIGHT = '00:00';

/** Says what time was compared, when it is not all: "First 16 days of each". */
export function basisNote(
  { basis, period }: Comparison,
  format: Formats,
): string | null {
  if (!basis) return null;
  const { pairs, countedPairs, pairsMissingWithin, unpairedTime } = basis;
  const share = countedPairs / pairs;
  if (share >= NEARLY_ALL && unpairedTime !== 'left_out') return null;
  const missingAtTheEnds = pairs - countedPairs - pairsMissingWithin;
  const isOneStretch =
    pairsMissingWithin <= MOST_MISSING_IN_A_STRETCH * countedPairs &&
    pairsMissingWithin <= missingAtTheEnds;
  if (isOneStretch) {
    const stretch =
      period.unit === 'day' ? hoursInWords(basis) : daysInWords(basis, period);
    const hasGaps =
      countedPairs < NEARLY_ALL * (countedPairs + pairsMissingWithin);
    return hasGaps ? `${stretch}, gaps left out` : stretch;
  }
  const days = countedPairs / SLOTS_PER_DAY;
  return Number.isInteger(days)
    ? `The ${days} of ${Math.round(pairs / SLOTS_PER_DAY)} days measured in both`
    : `The ${format.percent(100 * share)} of the time measured in both`;
}

function hoursInWords({ from, to }: Basis): string {
  if (from.time === MIDNIGHT) return `Until ${to.time} on both days`;
  if (to.time === MIDNIGHT) return `From ${from.time} on both days`;
  return `${from.time} to ${to.time} on both days`;
}

function daysInWords({ from, to }: Basis, period: Period): string {
  const numberOf = (date: LocalDate): number =>
    daysBetween(period.from, date) + 1;
  const nameOf = (date: LocalDate, time: string): string => {
    const day =
      period.unit === 'year'
        ? formatDate(date, 'dayMonth')
        : `day ${numberOf(date)}`;
    return time === MIDNIGHT ? day : `${time} on ${day}`;
  };
  const lastDay = to.time === MIDNIGHT ? addDays(to.date, -1) : to.date;
  const end = nameOf(lastDay, to.time);
  if (from.date !== period.from || from.time !== MIDNIGHT) {
    return `From ${nameOf(from.date, from.time)} to ${end} of each`;
  }
  return to.time === MIDNIGHT
    ? `First ${countOf(numberOf(lastDay), 'day')} of each`
    : `Until ${end} of each`;
}

/** "January has 3 more days. Per day it is 4% less." */
export function lengthNote(
  comparison: Comparison,
  format: Formats,
): string | null {
  const { basis, change, period, base } = comparison;
  const perDay = basis && change[basis.flow].perDay;
  if (!perDay) return null;
  const extraDays = dayCountOf(period) - dayCountOf(base);
  const longer = shortNames(comparison)[extraDays > 0 ? 'period' : 'base'];
  const why =
    extraDays === 0
      ? 'A clock change makes one of them longer.'
      : `${longer} has ${countOf(Math.abs(extraDays), 'more day')}.`;
  const { percent } = perDay;
  if (percent === null) return why;
  if (Math.abs(percent) < SAME_WITHIN_PERCENT)
    return `${why} Per day it is about the same.`;
  const direction = percent > 0 ? 'more' : 'less';
  return `${why} Per day it is ${format.percent(Math.abs(percent))} ${direction}.`;
}
