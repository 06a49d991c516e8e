import {
  type ChartData,
  type ChartSeries,
  type ChartTick,
  isPartlyMeasured,
} from './chart-model';
import { bandsPath, seriesPath } from './chart-paths';
import {
  isFilled,
  scaleToFit,
  type StackedSeries,
  stackSeries,
  type ValueScale,
} from './chart-scales';

export interface PlotSize {
  width: number;
  height: number;
}

export interface PlacedLabel {
  x: number;
  label: string;
}

/** Everything that is drawn, in points from the plot's top left corner. */
export interface ChartLayout extends PlotSize {
  pitch: number;
  scale: ValueScale;
  secondScale: ValueScale | undefined;
  /** Lines come last, to lie over bars and areas. */
  shapes: { series: ChartSeries; path: string }[];
  gapsPath: string;
  partlyMeasuredPath: string;
  ticks: PlacedLabel[];
  markers: PlacedLabel[];
}

const POINTS_A_TICK = 34;
/** The second axis has no grid lines, so it takes fewer ticks. */
const SECOND_AXIS_TICKS = 3;
const LABEL_CHARACTER_WIDTH = 6;
const LABEL_GAP = 5;

export function labelWidth(label: string): number {
  return label.length * LABEL_CHARACTER_WIDTH + LABEL_GAP;
}

/** Keeps every second or third label where all of them would collide. */
function thinOut(ticks: PlacedLabel[]): PlacedLabel[] {
  const needed = Math.max(...ticks.map(({ label }) => labelWidth(label)));
  const room = Math.min(
    ...ticks.map(({ x }, index) => (ticks[index + 1]?.x ?? Infinity) - x),
  );
  const stride = Math.max(1, Math.ceil(needed / room));
  return ticks.filter((_, index) => index % stride === 0);
}

function scalesOf(
  { axis, secondAxis }: ChartData,
  stacked: StackedSeries[],
  height: number,
): Pick<ChartLayout, 'scale' | 'secondScale'> {
  const onFirst = stacked.filter(({ series }) => !series.onSecondAxis);
  const onSecond = stacked.filter(({ series }) => series.onSecondAxis);
  const first = (room: number): ValueScale =>
    scaleToFit(onFirst, axis, room, Math.max(2, room / POINTS_A_TICK));
  if (!secondAxis || onSecond.length === 0)
    return { scale: first(height), secondScale: undefined };
  const second = (room: number): ValueScale =>
    scaleToFit(onSecond, secondAxis, room, SECOND_AXIS_TICKS);

  // An axis with nothing below zero starts at the other's zero, if that leaves it room.
  const [firstZero, secondZero] = [first(height).y(0), second(height).y(0)];
  const roomFor = (own: number, other: number): number =>
    own === height && other >= height / 3 ? other : height;
  return {
    scale: first(roomFor(firstZero, secondZero)),
    secondScale: second(roomFor(secondZero, firstZero)),
  };
}

export function layOutChart(
  data: ChartData,
  { width, height }: PlotSize,
): ChartLayout {
  const { length, series, coverage = [], markers = [] } = data;
  const pitch = width / Math.max(length, 1);
  const place = ({ at, label }: ChartTick): PlacedLabel => ({
    x: at * pitch,
    label,
  });

  const stacked = stackSeries(series, length);
  const { scale, secondScale } = scalesOf(data, stacked, height);

  const groups = [
    ...new Set(
      series.filter(({ mark }) => mark === 'bar').map(({ group }) => group),
    ),
  ];
  const shapes = stacked
    .map(layer => ({
      series: layer.series,
      path: seriesPath(layer, {
        pitch,
        y: ((layer.series.onSecondAxis && secondScale) || scale).y,
        group: groups.indexOf(layer.series.group),
        groupCount: groups.length,
      }),
    }))
    .sort((a, b) => Number(isFilled(b.series)) - Number(isFilled(a.series)));

  return {
    width,
    height,
    pitch,
    scale,
    secondScale,
    shapes,
    gapsPath: bandsPath(
      coverage.map(share => share === 0),
      pitch,
      height,
    ),
    partlyMeasuredPath: bandsPath(
      coverage.map(isPartlyMeasured),
      pitch,
      height,
    ),
    ticks: thinOut(data.ticks.map(place)),
    markers: markers.map(place),
  };
}
