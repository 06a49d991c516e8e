import { max } from 'd3-array';
import type { Basis, ComparedFlow } from '../../contract/index.ts';
import { isKnown } from '../../energy/index.ts';
import { localDateAt, localTimeAt, QUARTER_HOUR } from '../../time/index.ts';
import { forBoth, SIDES } from '../sides.ts';
import { countPairs } from './alignment.ts';
import { countKnown } from './column-loops.ts';
import { type Figure, keepPairs, keepWhere, type Pairing } from './fairness.ts';

/** Describes the time that counts for a figure, if any does. */
export function basisOf(
  pairing: Pairing,
  flow: ComparedFlow,
  figure: Figure,
): Basis | null {
  const { records, partners, pairs, zone } = pairing;
  const { counted, countedPairs } = figure;
  if (countedPairs === 0) return null;

  const paired = keepPairs(pairing, counted, 'dropped').period;
  const from = paired.findIndex(isKnown);
  const to = paired.length - paired.slice().reverse().findIndex(isKnown);
  const pairsWithin = countPairs(partners.period.subarray(from, to));
  const wallTimeAt = (index: number): Basis['from'] => {
    const at = records.period.start + index * QUARTER_HOUR;
    return { date: localDateAt(at, zone), time: localTimeAt(at, zone) };
  };
  const steps = keepWhere(
    forBoth(side => records[side].stepSeconds),
    counted,
  );
  return {
    flow,
    pairs,
    countedPairs,
    from: wallTimeAt(from),
    to: wallTimeAt(to),
    pairsMissingWithin: pairsWithin - countedPairs,
    unpairedTime: unpairedTimeOf(pairing, figure),
    longestStepSeconds: max(SIDES, side => max(steps[side])) ?? 0,
  };
}

function unpairedTimeOf(
  { records, pairs }: Pairing,
  { counted, countedPairs }: Figure,
): Basis['unpairedTime'] {
  if (SIDES.every(side => records[side].length === pairs)) return 'none';
  const isCounted = SIDES.some(
    side => countKnown(counted[side]) > countedPairs,
  );
  return isCounted ? 'counted' : 'left_out';
}
