import { sum } from 'd3-array';
import type { Interval } from '../../time/index.ts';
import type { BlockDraft } from '../blocks.ts';
import type { Run } from '../car/runs.ts';
import { type Chain, chain } from '../intervals.ts';
import type { BatterySlot, PlanInput } from '../types.ts';
import {
  type Choice,
  mostGainWh,
  ONE_WAY_EFFICIENCY,
  selfUseWh,
  type BatteryStep,
  batteryStepsOf,
  socAt,
  type Storage,
  storageOf,
  storedWhAt,
} from './storage.ts';
import { type Levels, levelsWorthHaving } from './value-curve.ts';

/** Less than this share of the battery is not worth a command or a block. */
const NOTABLE_SHARE = 0.01;
const NO_LEVELS: Levels = { keepWh: 0, buyWh: 0 };

/** What the battery is expected to do in one step. */
interface Move extends Interval {
  choice: Choice;
  index: number;
  /** At its terminals. Below zero it gives. */
  takenWh: number;
  endWh: number;
}

type BatteryBlock = BlockDraft & Choice & { energyWh: number; endSoc: number };

interface BatteryPlan {
  slots: BatterySlot[];
  blocks: BlockDraft[];
  moves: Pick<Move, 'index' | 'takenWh' | 'start' | 'end'>[];
}

function choose(
  storage: Storage,
  storedWh: number,
  ownWh: number,
  levels: Levels,
): Choice {
  const notableWh = NOTABLE_SHARE * storage.capacityWh;
  if (levels.buyWh > Math.max(0, storedWh) + Math.max(0, ownWh) + notableWh) {
    return { action: 'grid_charge', reason: 'cheap_time' };
  }
  if (ownWh > 0) return { action: 'auto', reason: 'surplus' };
  return storedWh > notableWh && storedWh <= levels.keepWh
    ? { action: 'hold', reason: 'dearer_later' }
    : { action: 'auto', reason: 'own_use' };
}

function movesOf(
  input: PlanInput,
  storage: Storage,
  steps: BatteryStep[],
): Move[] {
  const worthHaving = levelsWorthHaving(
    storage,
    steps,
    input.forecast.scenarios,
  );
  const hold = input.holds.battery;
  let orderedWh =
    hold?.action === 'grid_charge'
      ? storedWhAt(storage, hold.targetSoc ?? 100)
      : null;
  let { storedWh } = storage;

  return steps.map((step, place) => {
    const { start, end, index, surplusW } = step.time;
    const levels = worthHaving[place] ?? NO_LEVELS;
    const ownWh = selfUseWh(storage, step, surplusW);
    if (orderedWh !== null && storedWh >= orderedWh) orderedWh = null;
    const choice: Choice =
      orderedWh === null
        ? (step.imposed ?? choose(storage, storedWh, ownWh, levels))
        : { action: 'grid_charge', reason: 'user_command' };

    const goalWh =
      orderedWh ?? (step.imposed ? storage.usableWh : levels.buyWh);
    const floorWh = {
      auto: Math.min(0, storedWh),
      hold: storedWh,
      grid_charge: Math.min(goalWh, storedWh + mostGainWh(step)),
    }[choice.action];
    const endWh = Math.min(
      storage.usableWh,
      Math.max(floorWh, storedWh + ownWh),
    );
    const gainWh = endWh - storedWh;
    storedWh = endWh;
    const takenWh =
      gainWh > 0 ? gainWh / ONE_WAY_EFFICIENCY : gainWh * ONE_WAY_EFFICIENCY;
    return { start, end, index, choice, takenWh, endWh };
  });
}

/** A battery that has run empty or full ends its block, unless it is told to stay. */
function isSameBlock(first: Move, { choice, takenWh }: Move): boolean {
  const { reason, overrideId } = first.choice;
  if (choice.reason !== reason || choice.overrideId !== overrideId)
    return false;
  const isLeftAlone = reason === 'surplus' || reason === 'own_use';
  return !isLeftAlone || (first.takenWh === 0) === (takenWh === 0);
}

function blockOf(
  storage: Storage,
  { start, end, links }: Chain<Move>,
): BatteryBlock {
  return {
    start,
    end,
    ...links[0].choice,
    energyWh: Math.round(Math.abs(sum(links, ({ takenWh }) => takenWh))),
    endSoc: Math.round(socAt(storage, (links.at(-1) ?? links[0]).endWh)),
  };
}

/** `carRuns` get the sun before the battery does. */
export function planBattery(input: PlanInput, carRuns: Run[]): BatteryPlan {
  const storage = storageOf(input);
  if (!storage) return { slots: [], blocks: [], moves: [] };
  const moves = movesOf(
    input,
    storage,
    batteryStepsOf(input, storage, carRuns),
  );
  const blocks = chain(moves, isSameBlock).map(each => blockOf(storage, each));
  return {
    moves,
    slots: blocks.flatMap(({ start, end, action, reason, endSoc }) =>
      action !== 'auto' &&
      (reason === 'cheap_time' || reason === 'dearer_later')
        ? [{ start, end, action, targetSoc: endSoc }]
        : [],
    ),
    blocks: blocks.filter(({ action, reason, energyWh, endSoc }) => {
      if (reason === 'car_charging')
        return endSoc > input.setup.battery.reserveSoc;
      const isIdle = energyWh < NOTABLE_SHARE * storage.capacityWh;
      return reason === 'override' || action !== 'auto' || !isIdle;
    }),
  };
}
