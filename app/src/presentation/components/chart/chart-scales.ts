import { scaleLinear } from 'd3-scale';
import { stack, stackOffsetDiverging } from 'd3-shape';
import type { ChartAxis, ChartSeries } from './chart-model';

/** From the lower value to the higher, or `null` for a gap. */
export type Span = readonly [low: number, high: number] | null;

export interface StackedSeries {
  series: ChartSeries;
  spans: Span[];
}

export interface ValueScale {
  y: (value: number) => number;
  unit: string;
  /** Round values, counted in `unit`. */
  ticks: { y: number; value: number }[];
}

export function isFilled({ mark }: ChartSeries): boolean {
  return mark === 'bar' || mark === 'area';
}

function pileOf(series: ChartSeries, index: number): string {
  return isFilled(series)
    ? `${series.mark} ${series.group} ${series.onSecondAxis}`
    : `alone ${index}`;
}

function stackPile(pile: ChartSeries[], length: number): StackedSeries[] {
  const layers = stack<number, ChartSeries>()
    .keys(pile)
    .value(
      (index, { values, below }) => (values[index] ?? 0) * (below ? -1 : 1),
    )
    .offset(stackOffsetDiverging)(Array.from({ length }, (_, index) => index));

  return layers.map(layer => ({
    series: layer.key,
    spans: layer.map((point, index) =>
      Number.isFinite(layer.key.values[index]) ? [point[0], point[1]] : null,
    ),
  }));
}

export function stackSeries(
  series: readonly ChartSeries[],
  length: number,
): StackedSeries[] {
  const piles = series.map(pileOf);
  return [...new Set(piles)].flatMap(name =>
    stackPile(
      series.filter((_, index) => piles[index] === name),
      length,
    ),
  );
}

/** Always holds zero, and ends on round values. */
export function scaleToFit(
  stacked: readonly StackedSeries[],
  axis: ChartAxis,
  height: number,
  tickCount: number,
): ValueScale {
  let low = 0;
  let high = axis.max ?? 0;
  for (const span of stacked.flatMap(({ spans }) => spans)) {
    low = Math.min(low, span?.[0] ?? 0);
    high = Math.max(high, span?.[1] ?? 0);
  }
  const isFlat = low === high;
  const { label, size } = axis.unitFor(Math.max(high, -low));
  const y = scaleLinear([low, isFlat ? size : high], [height, 0]).nice(
    tickCount,
  );
  const values = isFlat ? [0] : y.ticks(tickCount);

  return {
    y,
    unit: label,
    ticks: values.map(value => ({ y: y(value), value: value / size })),
  };
}
