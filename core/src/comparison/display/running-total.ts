import { cumsum } from 'd3-array';
import type { OverlaySeries } from '../../contract/index.ts';
import { type Both, forBoth, SIDES } from '../sides.ts';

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

interface RunningTotals {
  /** Of the time that counts, so that an outage never looks like thrift. */
  counted: Both<Values>;
  /** The same, carried on where a period goes past the last that counts. */
  drawn: Both<Values>;
}

export function runningTotals(series: OverlaySeries): RunningTotals {
  const counted = forBoth(side => accumulate(series.counted[side]));
  const last = Math.max(
    ...SIDES.map(side =>
      counted[side].map(total => total !== null).lastIndexOf(true),
    ),
  );
  const drawn = forBoth(side => {
    const onward = accumulate([
      ...series.counted[side].slice(0, Math.max(0, last)),
      ...series.measured[side].slice(Math.max(0, last)),
    ]);
    return [...counted[side].slice(0, last + 1), ...onward.slice(last + 1)];
  });
  return { counted, drawn };
}
