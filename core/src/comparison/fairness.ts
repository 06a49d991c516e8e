import type { Change, EnergyChange } from '../contract/index.ts';
import {
  type Column,
  knownOrNull,
  QUARTER_SECONDS,
  type QuarterSeriesWithLoads,
} from '../energy/index.ts';
import type { TimeZone } from '../time/index.ts';
import { type Alignment, SLOTS_PER_DAY } from './alignment.ts';
import { countKnown, keepBetween, keepPartnered, tally } from './masks.ts';
import {
  type Both,
  differenceOf,
  forBoth,
  OTHER_SIDE,
  percentChange,
} from './sides.ts';

const LEAST_MEASURED_SECONDS = 0.9 * QUARTER_SECONDS;
/** With this share of the pairs, ended periods count as whole. */
const LEAST_SHARE_FOR_UNPAIRED_TIME = 0.95;

/** The two stretches of the record that are being compared. */
export interface Stretches extends Alignment {
  records: Both<QuarterSeriesWithLoads>;
  haveEnded: boolean;
  zone: TimeZone;
}

/** A figure by quarter-hour. In `counted`, what does not count is unknown. */
export interface Figure {
  measured: Both<Column>;
  counted: Both<Column>;
  countedPairs: number;
}

/** Keeps the values at which `gauges` lie between two limits. */
export function keepWhere(
  columns: Both<Column>,
  gauges: Both<Column>,
  { atLeast = -Infinity, atMost = Infinity } = {},
): Both<Column> {
  return forBoth(side =>
    keepBetween(columns[side], gauges[side], atLeast, atMost),
  );
}

/** Drops each value whose partner is unknown, so that a gap cuts both periods. */
export function keepPairs(
  { partners }: Alignment,
  columns: Both<Column>,
  unpairedTime: 'kept' | 'dropped',
): Both<Column> {
  const keepsUnpaired = unpairedTime === 'kept';
  return forBoth(side =>
    keepPartnered(
      columns[side],
      columns[OTHER_SIDE[side]],
      partners[side],
      keepsUnpaired,
    ),
  );
}

/** Decides which quarter-hours of a figure count. */
export function judge(stretches: Stretches, measured: Both<Column>): Figure {
  const { records, haveEnded, pairs } = stretches;
  const wellMeasured = keepWhere(
    measured,
    forBoth(side => records[side].measuredSeconds),
    { atLeast: LEAST_MEASURED_SECONDS },
  );
  const paired = keepPairs(stretches, wellMeasured, 'dropped');
  const countedPairs = countKnown(paired.period);
  const areWhole =
    haveEnded && countedPairs >= LEAST_SHARE_FOR_UNPAIRED_TIME * pairs;
  const counted = areWhole
    ? keepPairs(stretches, wellMeasured, 'kept')
    : paired;
  return { measured, counted, countedPairs };
}

export function totalsOf(columns: Both<Column>): Both<number> {
  return forBoth(side => tally(columns[side]).sum);
}

export function changeOf({ pairs }: Alignment, figure: Figure): Change {
  const tallies = forBoth(side => tally(figure.counted[side]));
  const totals = forBoth(side => tallies[side].sum);
  const days = forBoth(side => tallies[side].count / SLOTS_PER_DAY);
  const perDay = forBoth(side => totals[side] / days[side]);
  return {
    ...forBoth(side => knownOrNull(totals[side])),
    percent: percentChange(totals),
    perDay:
      days.period === days.base
        ? null
        : { ...perDay, percent: percentChange(perDay) },
    countedShare: pairs && figure.countedPairs / pairs,
  };
}

export function energyChangeOf(
  alignment: Alignment,
  figure: Figure,
): EnergyChange {
  const change = changeOf(alignment, figure);
  return { wh: differenceOf(change), ...change };
}
