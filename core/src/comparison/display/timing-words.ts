import { greatest, range, sum } from 'd3-array';
import type { Comparison } from '../../contract/index.ts';
import type { Formats } from '../../format/index.ts';
import { HOUR, localTimeAt } from '../../time/index.ts';
import { differenceOf, forBoth } from '../sides.ts';
import { LEAST_SHOWN_WH } from './shown-figures.ts';

const STRETCH_HOURS = 3;

/** "The biggest change is between 17:00 and 20:00: 1.2 kWh more a day." */
export function timingSentence(
  { timing, period }: Comparison,
  format: Formats,
): string | null {
  const { averageDayW } = timing;
  // An hour's mean power in watts is its energy in watt-hours.
  const changesWh = averageDayW.period.map((_, hour) =>
    differenceOf(forBoth(side => averageDayW[side][hour] ?? null)),
  );
  if (changesWh.every(wh => wh === null)) return null;
  const stretches = range(changesWh.length - STRETCH_HOURS + 1).map(from => ({
    from,
    wh: sum(changesWh.slice(from, from + STRETCH_HOURS)),
  }));
  const widest = greatest(stretches, stretch => Math.abs(stretch.wh));
  if (!widest || Math.abs(widest.wh) < LEAST_SHOWN_WH) {
    return 'No time of day stands out.';
  }
  const [from, to] = [widest.from, widest.from + STRETCH_HOURS].map(hour =>
    localTimeAt(hour * HOUR, 'UTC'),
  );
  const size = format.energy(Math.abs(widest.wh));
  const direction = widest.wh > 0 ? 'more' : 'less';
  const each = period.unit === 'day' ? '' : ' a day';
  return `The biggest change is between ${from} and ${to}: ${size} ${direction}${each}.`;
}
