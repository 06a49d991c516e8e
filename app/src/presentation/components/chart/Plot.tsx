import { memo, type ReactNode, useId } from 'react';
import Svg, { Defs, Path, type PathProps, Pattern } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import type { ChartLayout } from './chart-layout';
import type { ChartSeries } from './chart-model';
import { isFilled } from './chart-scales';

/** Room for the half of a line that lies outside the plot. */
const BLEED = 2;
const HATCH_SIZE = 6;
const MUTED_OPACITY = 0.5;

/** How a series is painted, in the plot and in its legend entry alike. */
export function paintOf(series: ChartSeries, strokeWidth = 2): PathProps {
  const { color, muted } = series;
  if (isFilled(series))
    return { fill: color, fillOpacity: muted ? MUTED_OPACITY : 1 };
  return {
    fill: 'none',
    stroke: color,
    strokeWidth,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    strokeDasharray: muted ? '3 4' : undefined,
  };
}

/** Slanting lines over a shape. */
export function Hatch({
  path,
  color,
}: {
  path: string;
  color: string;
}): ReactNode {
  const id = useId();
  if (!path) return null;
  return (
    <>
      <Defs>
        <Pattern
          id={id}
          width={HATCH_SIZE}
          height={HATCH_SIZE}
          patternUnits="userSpaceOnUse"
        >
          <Path
            d={`M0,${HATCH_SIZE}L${HATCH_SIZE},0`}
            stroke={color}
            strokeOpacity={0.6}
            strokeLinecap="square"
          />
        </Pattern>
      </Defs>
      <Path d={path} fill={`url(#${id})`} />
    </>
  );
}

export const Plot = memo(function ChartPlot({
  layout,
}: {
  layout: ChartLayout;
}): ReactNode {
  const { colors } = useTheme();
  const {
    width,
    height,
    pitch,
    scale,
    shapes,
    markers,
    gapsPath,
    partlyMeasuredPath,
  } = layout;
  const across = (y: number): string => `M0,${y}H${width}`;
  const fullHeight = height + 2 * BLEED;

  return (
    <Svg
      aria-hidden
      width={width}
      height={fullHeight}
      viewBox={`0 ${-BLEED} ${width} ${fullHeight}`}
      style={{ marginVertical: -BLEED }}
    >
      <Path d={gapsPath} fill={colors.border} />
      <Path
        d={scale.ticks.map(({ y }) => across(y)).join('')}
        stroke={colors.border}
      />
      {shapes.map(({ series, path }, index) => (
        <Path key={index} d={path} {...paintOf(series, pitch < 2 ? 1 : 2)} />
      ))}
      <Hatch path={gapsPath + partlyMeasuredPath} color={colors.outline} />
      <Path d={across(scale.y(0))} stroke={colors.outline} />
      <Path
        d={markers
          .map(
            ({ x }) =>
              `M${Math.min(Math.max(x, 0.5), width - 0.5)},0V${height}`,
          )
          .join('')}
        stroke={colors.text}
        strokeDasharray="2 3"
      />
    </Svg>
  );
});
