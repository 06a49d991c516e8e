import type { LocalDate, Period } from '@noonwatt/core/time';
import { groups } from 'd3-array';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../../components';
import { rectanglePath } from '../../../components/chart/chart-paths';
import { Hatch } from '../../../components/chart/Plot';
import { useTheme } from '../../../hooks';
import { dayNearest, layOutYear } from './year-map-layout';

export interface DayLook {
  color: string;
  isHatched: boolean;
}

interface Props {
  year: Period;
  /** One for each day of the year. */
  looks: readonly DayLook[];
  summary: string;
  chosen: LocalDate | undefined;
  onChoose: (date: LocalDate | undefined) => void;
}

const CELL_GAP = 1.5;

export function YearGrid({
  year,
  looks,
  summary,
  chosen,
  onChoose,
}: Props): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const layout = useMemo(() => layOutYear(year, width), [year, width]);
  const tap = useTapGesture({
    disableReanimated: true,
    onActivate: point => onChoose(dayNearest(layout, point)),
  });

  const { cells, cellSize, months, height } = layout;
  const side = cellSize - CELL_GAP;
  const pathOf = (some: typeof cells): string =>
    some
      .map(({ x, y }) => rectanglePath(x + 1, x + 1 + side, y, y + side))
      .join('');

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        collapsable={false}
        onLayout={event => setWidth(event.nativeEvent.layout.width || width)}
      >
        <Svg aria-hidden width={width} height={height}>
          {groups(cells, (_, day) => looks[day]?.color).map(
            ([color, alike]) => (
              <Path key={color} d={pathOf(alike)} fill={color} />
            ),
          )}
          <Hatch
            path={pathOf(cells.filter((_, day) => looks[day]?.isHatched))}
            color={colors.muted}
          />
          <Path
            d={pathOf(cells.filter(({ date }) => date === chosen))}
            fill="none"
            stroke={colors.text}
            strokeWidth={2}
          />
        </Svg>
        {months.map(({ name, x, y }) => (
          <Text
            key={name}
            aria-hidden
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={1.15}
            style={[styles.name, { left: x, top: y }]}
          >
            {name}
          </Text>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  name: { position: 'absolute', marginTop: 2 },
});
