import { least } from 'd3-array';
import { capacityWh } from '../charge-steps.ts';
import { TRACE_WH } from '../targets.ts';
import { cheapestPowerW } from './merit-order.ts';
import {
  emptyPath,
  extendPath,
  type Need,
  type Path,
  type Stage,
} from './paths.ts';

// A search through the stages in order of time. It stays small because it tries only
// a few amounts in each, and keeps one path of all that have come about equally far.

/** Into how many parts the need is cut, to tell how far a path has come. */
const PROGRESS_BUCKETS = 48;
/** A path must win by more than rounding, so that of equals the first stays. */
const LEAST_WIN = 1e-9;
const NOTHING_MORE = [0];

interface Search {
  need: Need;
  /** The merit order's own. A path that reaches this can no longer win. */
  penaltyToBeat: number;
  /** The most that fewer starts may cost in all. */
  mostExtraCost: number;
  /** The part of an offer that the merit order takes last. It may go in any stage. */
  remainderWh: number;
}

/** How things stand at the end of a stage. */
interface Progress {
  /** The most that the stages after it can still give. */
  laterWh: number;
  /** What the merit order has left to take. */
  meritLeftWh: number;
}

/** Full power first, so that among equal bookings the earliest wins. */
function amountsToTry({ step, meritWh }: Stage, remainderWh: number): number[] {
  const fullWh = step.maxW * step.hours;
  const cheapestWh = cheapestPowerW(step) * step.hours;
  return [
    ...new Set([fullWh, cheapestWh, meritWh, Math.min(remainderWh, fullWh), 0]),
  ];
}

/** Paths are rivals if they lag about as far behind the merit order, and both charge or both rest. */
function rivalryOf(path: Path, { meritLeftWh }: Progress, need: Need): number {
  const lagWh = path.leftWh - meritLeftWh;
  const bucketWh = need.wh / PROGRESS_BUCKETS;
  // Rounded away from zero, so that a path level with the merit order has its own bucket.
  const bucket =
    Math.sign(lagWh) * Math.ceil((Math.abs(lagWh) - TRACE_WH) / bucketWh);
  return 2 * bucket + Number(path.isCharging);
}

/** Takes each path through one more stage, and keeps those that may still be the best. */
function advance(
  paths: Path[],
  stage: Stage,
  progress: Progress,
  search: Search,
): Path[] {
  const amountsWh = amountsToTry(stage, search.remainderWh);
  const bestOfRivals = new Map<number, Path>();
  for (const path of paths) {
    for (const wh of path.leftWh > 0 ? amountsWh : NOTHING_MORE) {
      const next = extendPath(path, stage, wh);
      const isTooLate = next.leftWh > progress.laterWh + TRACE_WH;
      if (isTooLate || next.extraCost > search.mostExtraCost) continue;
      const rivalry = rivalryOf(next, progress, search.need);
      const toBeat = bestOfRivals.get(rivalry)?.penalty ?? search.penaltyToBeat;
      if (next.penalty < toBeat - LEAST_WIN) bestOfRivals.set(rivalry, next);
    }
  }
  return [...bestOfRivals.values()];
}

/** The path with the least penalty, if any beats the merit order's. */
export function pathWithFewerStarts(
  stages: Stage[],
  search: Search,
): Path | undefined {
  const progress: Progress = {
    laterWh: capacityWh(stages.map(({ step }) => step)),
    meritLeftWh: search.need.wh,
  };
  let paths = [emptyPath(search.need)];
  for (const stage of stages) {
    progress.laterWh -= stage.step.maxW * stage.step.hours;
    progress.meritLeftWh -= stage.meritWh;
    paths = advance(paths, stage, progress, search);
    if (paths.length === 0) break;
  }
  return least(paths, ({ penalty }) => penalty);
}
