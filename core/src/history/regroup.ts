import {
  type Column,
  columnOf,
  isKnown,
  sumKnown,
  UNKNOWN,
  valueAt,
} from '../energy/index.ts';

type Reduce = (column: Column, from: number, to: number) => number;

const lastKnown: Reduce = (column, from, to) => {
  for (let index = to - 1; index >= from; index--) {
    if (isKnown(valueAt(column, index))) return valueAt(column, index);
  }
  return UNKNOWN;
};

const highest: Reduce = (column, from, to) => {
  let most = 0;
  for (let index = from; index < to; index++) {
    if (valueAt(column, index) > most) most = valueAt(column, index);
  }
  return most;
};

const NOT_SUMMED: Record<string, Reduce> = {
  batterySoc: lastKnown,
  stepSeconds: highest,
};

/** A series in longer intervals: one from each index of `cuts` to the next. */
export function regroup(name: string, column: Column, cuts: Column): Column {
  const [first, last] = [valueAt(cuts, 0), valueAt(cuts, cuts.length - 1)];
  if (last - first === cuts.length - 1) return column.subarray(first, last);
  const reduce = NOT_SUMMED[name] ?? sumKnown;
  return columnOf(cuts.length - 1, index =>
    reduce(column, valueAt(cuts, index), valueAt(cuts, index + 1)),
  );
}
