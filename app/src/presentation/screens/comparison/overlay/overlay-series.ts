import {
  type Both,
  differenceOf,
  forBoth,
  percentChange,
  runningTotals,
  SIDES,
} from '@noonwatt/core/comparison';
import type { Formats } from '@noonwatt/core/format';
import type {
  ChartData,
  ChartSeries,
  ChartValues,
} from '../../../components/chart';
import { describeChange } from '../change-words';
import type { Subject } from '../subjects';

/** More pairs of bars than a fortnight's are too thin to read. */
const MOST_BAR_PAIRS = 14;

const STYLES = {
  sideBySide: { base: 'bar', period: 'bar' },
  outlineOnShadow: { base: 'area', period: 'step' },
  lines: { base: 'line', period: 'line' },
} as const;
type Style = keyof typeof STYLES;

interface Look {
  names: Both<string>;
  colors: Both<string>;
}

/** The base comes first, so that it lies behind and to the left. */
export function bothAs(
  style: Style,
  values: Both<ChartValues>,
  { names, colors }: Look,
): ChartSeries[] {
  return SIDES.map(side => ({
    key: side,
    group: side,
    label: names[side],
    color: colors[side],
    muted: side === 'base',
    mark: STYLES[style][side],
    values: values[side],
  }));
}

function changeAt(
  counted: Both<ChartValues>,
  index: number,
  subject: Subject,
  format: Formats,
): string | undefined {
  const { period, base } = forBoth(side => counted[side][index]);
  if (period == null || base == null) return undefined;
  const difference = differenceOf({ period, base });
  const percent = percentChange({ period, base });
  return describeChange({ difference, percent }, subject, format);
}

type Marks = Pick<ChartData, 'series' | 'noteAt'>;

export function marksByPosition(
  subject: Subject,
  look: Look,
  format: Formats,
): Marks {
  const { measured, counted } = subject.series;
  const style =
    measured.period.length > MOST_BAR_PAIRS ? 'outlineOnShadow' : 'sideBySide';
  return {
    series: bothAs(style, measured, look),
    noteAt: index => {
      const change = changeAt(counted, index, subject, format);
      const isWhole = SIDES.every(
        side => counted[side][index] === measured[side][index],
      );
      return change && !isWhole ? `${change} in the time both share` : change;
    },
  };
}

export function marksAsRunningTotal(
  subject: Subject,
  look: Look,
  format: Formats,
): Marks {
  const { counted, drawn } = runningTotals(subject.series);
  return {
    series: bothAs('lines', drawn, look),
    noteAt: index => {
      const change = changeAt(counted, index, subject, format);
      return change && `${change} by then`;
    },
  };
}
