import { max, min, sum } from 'd3-array';
import { QUARTER_SECONDS, UNKNOWN, valueAt } from '../../energy/index.ts';
import { type Block, indexIn, seriesOf } from '../block.ts';
import { isMeasured, type SourcedSeries } from './sourced-series.ts';

/** The share by which a consumption may be in doubt, and still stand. */
const MOST_DOUBT = 0.1;
/** A smaller difference is the rounding of a file's measured time. */
const LEAST_DIFFERENCE_SECONDS = 0.001;

/**
 * Flows that cover different times do not add up: a meter's whole quarter-hour of
 * export, less five minutes of the gateway's solar, is far below what was used.
 * This makes consumption unknown wherever that matters.
 */
export function dropUnevenConsumption(
  record: Block,
  flows: SourcedSeries[],
  imports: Block[],
): void {
  const consumptionWh = seriesOf(record, 'consumptionWh');
  const measuredSeconds = seriesOf(record, 'measuredSeconds');
  measuredSeconds.forEach((seconds, index) => {
    const isPartial = seconds > 0 && seconds < QUARTER_SECONDS;
    if (isPartial && isInDoubt(valueAt(consumptionWh, index), flows, index)) {
      consumptionWh[index] = UNKNOWN;
    }
  });

  for (const block of imports) {
    const at = indexIn(record, block.start);
    block.columns.get('unevenSeconds')?.forEach((seconds, index) => {
      // Any other time means that a better source has taken the row's place.
      if (seconds === measuredSeconds[at + index]) {
        consumptionWh[at + index] = UNKNOWN;
      }
    });
  }
}

/**
 * The sum holds for the longest time if the shorter flows lack little, as solar
 * does at night. It holds for the shortest if the longer ones add little.
 */
function isInDoubt(
  consumptionWh: number,
  flows: SourcedSeries[],
  index: number,
): boolean {
  const readings = flows
    .filter(flow => isMeasured(flow, index))
    .map(flow => ({
      wh: Math.abs(valueAt(flow.values, index)),
      seconds: valueAt(flow.measuredSeconds, index),
    }));
  const shortest = min(readings, ({ seconds }) => seconds) ?? 0;
  const longest = max(readings, ({ seconds }) => seconds) ?? 0;
  if (longest - shortest < LEAST_DIFFERENCE_SECONDS) return false;

  const errorOver = (time: number): number =>
    sum(readings, ({ wh, seconds }) => wh * Math.abs(time / seconds - 1));
  const doubtWh = Math.min(errorOver(longest), errorOver(shortest));
  return doubtWh > MOST_DOUBT * consumptionWh;
}
