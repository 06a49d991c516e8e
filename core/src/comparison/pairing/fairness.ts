import type { Change, EnergyChange } from '../../contract/index.ts';
import {
  type Column,
  knownOrNull,
  QUARTER_SECONDS,
  type QuarterSeries,
  type QuarterSeriesWithLoads,
  valueAt,
} from '../../energy/index.ts';
import { HOUR, type Period, SECOND, type TimeZone } from '../../time/index.ts';
import {
  type Both,
  differenceOf,
  forBoth,
  OTHER_SIDE,
  percentChange,
} from '../sides.ts';
import {
  align,
  type Alignment,
  NO_PARTNER,
  SLOTS_PER_DAY,
} from './alignment.ts';
import {
  countKnown,
  keepBetween,
  keepPartnered,
  tally,
} from './column-loops.ts';

const LEAST_MEASURED_SECONDS = 0.9 * QUARTER_SECONDS;
const MOST_MISSED_QUARTERS_A_DAY = 0.1 * SLOTS_PER_DAY;
const SHORTEST_DAY_SECONDS = (23 * HOUR) / SECOND;
/** With this share of the pairs, ended periods count as whole. */
const LEAST_SHARE_FOR_UNPAIRED_TIME = 0.95;

/** The records of both periods, with their quarter-hours paired up. */
export interface Pairing extends Alignment {
  records: Both<QuarterSeriesWithLoads>;
  /** How much of each quarter-hour can be held against its partner: 0 to 900. */
  comparableSeconds: Both<Column>;
  haveEnded: boolean;
  zone: TimeZone;
}

/** A figure by quarter-hour. In `counted`, what does not count is unknown. */
export interface Figure {
  measured: Both<Column>;
  counted: Both<Column>;
  countedPairs: number;
}

export function pairingOf(
  periods: Both<Period>,
  facts: Pick<Pairing, 'records' | 'haveEnded' | 'zone'>,
): Pairing {
  const alignment = align(periods, facts.records, facts.zone);
  const comparableSeconds = comparableSecondsOf(alignment, facts.records);
  return { ...alignment, ...facts, comparableSeconds };
}

/**
 * A day's total says nothing of a part of that day: a third of it is not the
 * night's. So it counts only against a day that was measured nearly whole.
 */
function comparableSecondsOf(
  { days, slots, partners }: Alignment,
  records: Both<QuarterSeries>,
): Both<Column> {
  const isDaily = (seconds: number): boolean => seconds >= SHORTEST_DAY_SECONDS;
  return forBoth(side => {
    const { measuredSeconds, stepSeconds } = records[side];
    if (!stepSeconds.some(isDaily)) return measuredSeconds;

    const partnerSeconds = records[OTHER_SIDE[side]].measuredSeconds;
    const dayOf = (index: number): number =>
      Math.floor((slots[side][index] ?? 0) / SLOTS_PER_DAY);
    const missed = new Float64Array(days.length);
    partners[side].forEach((partner, index) => {
      const isMissed =
        partner !== NO_PARTNER &&
        valueAt(partnerSeconds, partner) < LEAST_MEASURED_SECONDS;
      if (isMissed) missed[dayOf(index)] = valueAt(missed, dayOf(index)) + 1;
    });
    return measuredSeconds.map((seconds, index) =>
      isDaily(valueAt(stepSeconds, index)) &&
      valueAt(missed, dayOf(index)) > MOST_MISSED_QUARTERS_A_DAY
        ? 0
        : seconds,
    );
  });
}

/** Keeps the values at which `levels` lie between two limits. */
export function keepWhere(
  columns: Both<Column>,
  levels: Both<Column>,
  { atLeast = -Infinity, atMost = Infinity } = {},
): Both<Column> {
  return forBoth(side =>
    keepBetween(columns[side], levels[side], atLeast, atMost),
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
export function fairFigureOf(pairing: Pairing, measured: Both<Column>): Figure {
  const { comparableSeconds, haveEnded, pairs } = pairing;
  const wellMeasured = keepWhere(measured, comparableSeconds, {
    atLeast: LEAST_MEASURED_SECONDS,
  });
  const paired = keepPairs(pairing, wellMeasured, 'dropped');
  const countedPairs = countKnown(paired.period);
  const areWhole =
    haveEnded && countedPairs >= LEAST_SHARE_FOR_UNPAIRED_TIME * pairs;
  const counted = areWhole ? keepPairs(pairing, wellMeasured, 'kept') : paired;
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
