import { area, curveLinear, curveMonotoneX, line } from 'd3-shape';
import type { Span, StackedSeries } from './chart-scales';

export interface Placement {
  /** The width of one position. */
  pitch: number;
  y: (value: number) => number;
  /** Which of the bars that stand side by side this series belongs to. */
  group: number;
  groupCount: number;
}

interface Point {
  x: number;
  span: Span;
}

const BAR_SHARE_OF_PITCH = 0.76;
const WIDEST_BAR = 32;
/** Closer points than this look smooth without a curve. */
const NARROWEST_CURVED_PITCH = 4;
const PATH_DECIMALS = 2;

export function rectanglePath(
  left: number,
  right: number,
  top: number,
  bottom: number,
): string {
  const [x0, x1, y0, y1] = [left, right, top, bottom].map(edge =>
    edge.toFixed(PATH_DECIMALS),
  );
  return `M${x0},${y0}H${x1}V${y1}H${x0}Z`;
}

function hasHeight(span: Span): span is NonNullable<Span> {
  return span !== null && span[0] !== span[1];
}

function barPath(
  spans: Span[],
  { pitch, y, group, groupCount }: Placement,
): string {
  const width = Math.min((pitch * BAR_SHARE_OF_PITCH) / groupCount, WIDEST_BAR);
  const inset = (pitch - width * groupCount) / 2 + width * group;
  return spans
    .map((span, index) => {
      const left = index * pitch + inset;
      return hasHeight(span)
        ? rectanglePath(left, left + width, y(span[1]), y(span[0]))
        : '';
    })
    .join('');
}

/** A value holds for its whole position, so each has a point at both edges. */
function edgePoints(spans: Span[], pitch: number): Point[] {
  return spans.flatMap((span, index) => [
    { x: index * pitch, span },
    { x: (index + 1) * pitch, span },
  ]);
}

function areaPath(spans: Span[], { pitch, y }: Placement): string {
  const draw = area<Point>(
    ({ x }) => x,
    ({ span }) => y(span?.[0] ?? 0),
    ({ span }) => y(span?.[1] ?? 0),
  )
    .defined(({ span }) => hasHeight(span))
    .digits(PATH_DECIMALS);
  return draw(edgePoints(spans, pitch)) ?? '';
}

function linePath(
  points: Point[],
  { y }: Placement,
  isCurved: boolean,
): string {
  // A series that stands alone has zero at one end of its span.
  const draw = line<Point>(
    ({ x }) => x,
    ({ span }) => y(span ? span[0] + span[1] : 0),
  )
    .defined(({ span }) => span !== null)
    .curve(isCurved ? curveMonotoneX : curveLinear)
    .digits(PATH_DECIMALS);
  return draw(points) ?? '';
}

/** One path a series, however many positions it has. */
export function seriesPath(
  { series, spans }: StackedSeries,
  placement: Placement,
): string {
  const { pitch } = placement;
  switch (series.mark) {
    case 'bar':
      return barPath(spans, placement);
    case 'area':
      return areaPath(spans, placement);
    case 'step':
      return linePath(edgePoints(spans, pitch), placement, false);
    case 'line': {
      const middles = spans.map((span, index) => ({
        x: (index + 0.5) * pitch,
        span,
      }));
      return linePath(middles, placement, pitch >= NARROWEST_CURVED_PITCH);
    }
  }
}

/** A band of the full height over each run of marked positions. */
export function bandsPath(
  marked: readonly boolean[],
  pitch: number,
  height: number,
): string {
  let start = 0;
  return marked
    .map((isMarked, index) => {
      if (!marked[index - 1]) start = index;
      const endsRun = isMarked && !marked[index + 1];
      return endsRun
        ? rectanglePath(start * pitch, (index + 1) * pitch, 0, height)
        : '';
    })
    .join('');
}
