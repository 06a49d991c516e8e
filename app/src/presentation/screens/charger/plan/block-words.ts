import type { PlanBlock, PlanTimeline } from '@noonwatt/core/contract';
import type { Formats } from '@noonwatt/core/format';
import { QUARTER_HOUR } from '@noonwatt/core/time';
import { sum, zip } from 'd3-array';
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
  const positionOf = (when: string): number =>
    (Date.parse(when) - Date.parse(timeline.start)) / QUARTER_HOUR;
  const quarters = zip(timeline.chargerWh, timeline.surplusWh).slice(
    Math.max(0, Math.floor(positionOf(block.start))),
    Math.ceil(positionOf(block.end)),
  );
  const sunWh = sum(quarters, energies => Math.min(...energies));
  return (100 * sunWh) / sum(quarters, ([carWh]) => carWh);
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
