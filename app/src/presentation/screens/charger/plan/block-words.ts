import type { PlanBlock, PlanTimeline } from '@noonwatt/core/contract';
import type { Formats } from '@noonwatt/core/format';
import { overlapOf, QUARTER_HOUR } from '@noonwatt/core/time';
import { sum } from 'd3-array';
import { pricesVary } from './timeline-prices';

/** Between these, in percent, a block is part sun and part bought. */
const MIXED = { from: 5, to: 90 };

const REASONS: Partial<Record<PlanBlock['reason'], string>> = {
  cheapest: 'Lowest price',
  last_chance: 'No time to wait',
  surplus: 'Solar surplus',
  cheap_time: 'Cheap time',
  user_command: 'At full power',
  override: 'Set by you',
};

function sunPercentOf(block: PlanBlock, timeline: PlanTimeline): number {
  const span = { start: Date.parse(block.start), end: Date.parse(block.end) };
  const sunWh = sum(timeline.surplusWh, (surplusWh, index) => {
    const start = Date.parse(timeline.start) + index * QUARTER_HOUR;
    const share =
      overlapOf(span, { start, end: start + QUARTER_HOUR }) / QUARTER_HOUR;
    return Math.min(share * surplusWh, timeline.chargerWh[index] ?? 0);
  });
  return block.energyWh ? (100 * sunWh) / block.energyWh : 0;
}

/** Why the car charges then, and on what. */
export function explainBlock(
  block: PlanBlock,
  timeline: PlanTimeline,
  format: Formats,
): string {
  const { action, reason } = block;
  if (action === 'pause') return 'Paused by you';
  const sun = sunPercentOf(block, timeline);
  const isByCost = reason === 'cheapest' || reason === 'surplus';
  if (isByCost && sun >= MIXED.from && sun < MIXED.to) {
    return `${format.percent(sun)} sun, the rest bought`;
  }
  const isAnyTimeAsCheap = reason === 'cheapest' && !pricesVary(timeline);
  return (!isAnyTimeAsCheap && REASONS[reason]) || 'In time for the schedule';
}
