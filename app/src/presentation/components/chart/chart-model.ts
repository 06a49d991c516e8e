/** One value a position. `null` is unknown, and is drawn as a gap. */
export type ChartValues = readonly (number | null)[];

export interface ChartSeries {
  /** Series with the same key share one legend entry, and hide together. */
  key: string;
  label: string;
  /** Names the shared legend entry, where `label` would not. */
  legendLabel?: string;
  color: string;
  /** Bars stack on bars and areas on areas; lines and steps stand alone. */
  mark: 'bar' | 'area' | 'line' | 'step';
  values: ChartValues;
  /** Draws the values downward from zero. */
  below?: boolean;
  /** Bars of different groups stand side by side. */
  group?: string;
  /** A paler fill or a dashed line: for a base period, an estimate, an outflow. */
  muted?: boolean;
  /** Measures the series on the chart's second axis. */
  onSecondAxis?: boolean;
}

export interface ChartAxis {
  /** An exact value with its unit. */
  format: (value: number) => string;
  /** The unit for ticks that reach `largest`, and how many values make one. */
  unitFor: (largest: number) => { label: string; size: number };
  /** Fixes the top of the axis, as 100 does for a battery's level. */
  max?: number;
}

export interface ChartTick {
  /** In positions from the left edge: 2 is where the third starts, 2.5 its middle. */
  at: number;
  label: string;
}

export interface ChartData {
  length: number;
  series: readonly ChartSeries[];
  axis: ChartAxis;
  secondAxis?: ChartAxis;
  ticks: readonly ChartTick[];
  /** Names a position, as in "Tue 4 March". */
  titleAt: (index: number) => string;
  /** What else to say of a position under the finger. */
  noteAt?: (index: number) => string | undefined;
  /**
   * How much of each position was measured, from 0 to 1. Less than all is
   * hatched; `null` is time that has not come yet.
   */
  coverage?: ChartValues;
  /** Labelled upright lines, such as "Now". */
  markers?: readonly ChartTick[];
}

/** A few lost messages do not make an interval incomplete. */
const AS_GOOD_AS_WHOLE = 0.99;

export function isPartlyMeasured(share: number | null): boolean {
  return share !== null && share > 0 && share < AS_GOOD_AS_WHOLE;
}
