import { sort } from 'd3-array';
import type {
  ChangePart,
  Comparison,
  SetAsideLoad,
} from '../../contract/index.ts';
import {
  type Column,
  isKnown,
  remainderOf,
  unknownColumn,
  valueAt,
} from '../../energy/index.ts';
import { countKnown } from '../pairing/column-loops.ts';
import {
  type Figure,
  keepPairs,
  keepWhere,
  type Pairing,
  totalsOf,
} from '../pairing/fairness.ts';
import {
  type Both,
  differenceOf,
  forBoth,
  OTHER_SIDE,
  percentChange,
  SIDES,
} from '../sides.ts';
import {
  byPosition,
  type FigureColumns,
  type Grid,
  toOverlaySeries,
} from './overlay.ts';

export const CAR = { key: 'car', name: 'Car' };
export const EVERYTHING_ELSE = { key: 'other', name: 'Everything else' };

const MOST_MISSED_SHARE = 0.1;

interface Load {
  key: string;
  name: string;
  measured: Both<Column>;
}

/** Its columns hold one value a position of the overlay. */
type SummedLoad = Load & FigureColumns;

/** Splits the change in consumption over the loads that were metered well. */
export function partsOf(
  pairing: Pairing,
  grid: Grid,
  consumption: Figure,
  deviceNames: Map<string, string>,
): Pick<Comparison, 'parts' | 'setAside'> {
  if (consumption.countedPairs === 0) return { parts: [], setAside: [] };
  const compared = forBoth(side => countKnown(consumption.counted[side]));
  const metered: SummedLoad[] = [];
  const setAside: SetAsideLoad[] = [];
  for (const load of loadsOf(pairing, deviceNames)) {
    const { key, name } = load;
    const inComparedTime = keepWhere(load.measured, consumption.counted);
    const sums = byPosition(grid, {
      measured: keepWhere(load.measured, consumption.measured),
      counted: keepPairs(pairing, inComparedTime, 'kept'),
    });
    if (missedTooMuch(inComparedTime, compared)) {
      const reason = reasonFor(pairing, load);
      setAside.push({ key, name, reason, overlay: toOverlaySeries(sums) });
    } else {
      metered.push({ key, name, ...sums });
    }
  }
  const rest = everythingElse(byPosition(grid, consumption), metered);
  const parts = [...metered, rest].map(partOf);
  return { parts: sort(parts, part => -Math.abs(part.wh)), setAside };
}

/** The car and the devices that used anything in either period. */
function loadsOf(
  { records }: Pairing,
  deviceNames: Map<string, string>,
): Load[] {
  const devices = Array.from(deviceNames, ([id, name]) => ({
    key: id,
    name,
    measured: forBoth(
      side =>
        records[side].deviceWh.get(id) ?? unknownColumn(records[side].length),
    ),
  }));
  const car = { ...CAR, measured: forBoth(side => records[side].chargerWh) };
  return [car, ...devices].filter(({ measured }) =>
    SIDES.some(side => measured[side].some(wh => wh > 0)),
  );
}

function missedTooMuch(metered: Both<Column>, compared: Both<number>): boolean {
  return SIDES.some(side => {
    const missed = compared[side] - countKnown(metered[side]);
    return missed > MOST_MISSED_SHARE * compared[side];
  });
}

function reasonFor(
  { records }: Pairing,
  { measured }: Load,
): SetAsideLoad['reason'] {
  const absentFrom = SIDES.find(side => !measured[side].some(isKnown));
  if (!absentFrom) return 'partly_metered';
  const presentIn = OTHER_SIDE[absentFrom];
  const cameLater = records[presentIn].start > records[absentFrom].start;
  return cameLater ? 'new' : 'removed';
}

/** It keeps any meter mismatch, or the parts would not add up. */
function everythingElse(
  consumption: FigureColumns,
  metered: SummedLoad[],
): SummedLoad {
  const leftOf = (view: 'measured' | 'counted'): Both<Column> =>
    forBoth(side => {
      const { otherWh, mismatchWh } = remainderOf(
        consumption[view][side],
        metered.map(load => load[view][side]),
      );
      return otherWh.map((wh, index) => wh + valueAt(mismatchWh, index));
    });
  return {
    ...EVERYTHING_ELSE,
    measured: leftOf('measured'),
    counted: leftOf('counted'),
  };
}

function partOf(load: SummedLoad): ChangePart {
  const totals = totalsOf(load.counted);
  return {
    key: load.key,
    name: load.name,
    ...totals,
    wh: differenceOf(totals),
    percent: percentChange(totals),
    overlay: toOverlaySeries(load),
  };
}
