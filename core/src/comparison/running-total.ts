import { cumsum } from 'd3-array';
import type { OverlaySeries } from '../contract/index.ts';
import { type Both, forBoth, SIDES } from './sides.ts';

type Values = (number | null)[];

/** From the first known value to the last; it runs level through a gap. */
function accumulate(values: Values): Values {
  const isKnownAt = values.map(value => value !== null);
  const first = isKnownAt.indexOf(true);
  const last = isKnownAt.lastIndexOf(true);
  return Array.from(cumsum(values), (total, index) =>
    first <= index && index <= last ? total : null,
  );
}

export interface RunningTotals {
  /** Of the time that counts, so that an outage never looks like thrift. */
  counted: Both<Values>;
  /** Where a period went on to after the last position that counts. */
  onward: Both<Values | null>;
}

export function runningTotals(series: OverlaySeries): RunningTotals {
  const counted = forBoth(side => accumulate(series.counted[side]));
  const last = Math.max(
    ...SIDES.map(side =>
      counted[side].map(total => total !== null).lastIndexOf(true),
    ),
  );
  const onward = forBoth(side => {
    const rest = series.measured[side].slice(last + 1);
    if (last === -1 || rest.every(value => value === null)) return null;
    const totals = accumulate([
      ...series.counted[side].slice(0, last),
      ...series.measured[side].slice(last),
    ]);
    return totals.fill(null, 0, last + 1);
  });
  return { counted, onward };
}
