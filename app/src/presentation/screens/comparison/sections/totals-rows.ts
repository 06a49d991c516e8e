import {
  type Both,
  forBoth,
  MEASURE_NAMES,
  ownShareOf,
  shownChange,
  SIDES,
  wholeTotals,
} from '@noonwatt/core/comparison';
import type { Comparison, Measure } from '@noonwatt/core/contract';
import type { Formats } from '@noonwatt/core/format';
import type { TextTone } from '../../../components';
import { formatterOf, toneOfChange } from '../change-words';
import { BETTER, measuresOf } from '../subjects';

export interface TotalsLine extends Both<string> {
  change: string;
}

export interface TotalsRow extends TotalsLine {
  name: string;
  /** What a tap overlays. */
  measure?: Measure;
  percent: string;
  tone: TextTone;
  /** Smaller lines under the figures: the whole totals, and those for a day. */
  asides: TotalsLine[];
  note?: string;
}

function measureRow(
  comparison: Comparison,
  measure: Measure,
  format: Formats,
): TotalsRow {
  const figure = formatterOf({ isMoney: measure === 'cost' }, format);
  const percentOf = (percent: number | null): string =>
    percent === null ? '' : format.signed(percent, format.percent);
  const change = shownChange(comparison, measure);
  const counted = forBoth(side => figure(change[side]));
  const whole = forBoth(side => figure(wholeTotals(comparison, measure)[side]));
  const difference = format.signed(change.difference, figure);
  const isCompared = change.difference !== null;
  const { perDay } = comparison.change[measure];
  const ownShare = ownShareOf(comparison, measure);

  const asides: TotalsLine[] = [];
  if (perDay) {
    const daily = forBoth(side => figure(perDay[side]));
    asides.push({ ...daily, change: `${percentOf(perDay.percent)} per day` });
  }
  if (isCompared && SIDES.some(side => whole[side] !== counted[side])) {
    asides.push({ ...whole, change: 'whole period' });
  }
  return {
    name: MEASURE_NAMES[measure],
    measure,
    ...(isCompared ? counted : whole),
    change: difference,
    percent: percentOf(change.percent),
    tone: toneOfChange(difference, BETTER[measure]),
    asides,
    note: ownShare
      ? `Known in both for ${format.percent(100 * ownShare)} of the time`
      : undefined,
  };
}

function selfConsumptionRow(
  { change }: Comparison,
  format: Formats,
): TotalsRow[] {
  const { period, base } = change.selfConsumption;
  if (period === null || base === null) return [];
  // From the rounded shares, so that the three figures agree on screen.
  const points = Math.round(period) - Math.round(base);
  const unit = Math.abs(points) === 1 ? 'point' : 'points';
  const difference = `${format.signed(points, format.number)} ${unit}`;
  return [
    {
      name: 'Self-consumption',
      period: format.percent(period),
      base: format.percent(base),
      change: difference,
      percent: '',
      tone: toneOfChange(difference, 'more'),
      asides: [],
    },
  ];
}

export function totalsRows(
  comparison: Comparison,
  format: Formats,
): TotalsRow[] {
  return [
    ...measuresOf(comparison).map(measure =>
      measureRow(comparison, measure, format),
    ),
    ...selfConsumptionRow(comparison, format),
  ];
}
