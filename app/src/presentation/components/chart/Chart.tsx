import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Column } from '../Layout';
import { AXIS_ROOM, AxisLabels } from './AxisLabels';
import { layOutChart } from './chart-layout';
import type { ChartData } from './chart-model';
import { Legend } from './Legend';
import { Plot } from './Plot';
import { Scrubber, type ScrubberEvents } from './Scrubber';

interface Props extends ScrubberEvents {
  /** Memoise it: each new object is laid out again. */
  data: ChartData;
  /** What the picture says, for a screen reader. */
  summary: string;
  /** Of the plot, without its labels and legend. */
  height?: number;
}

/** Every graph of the app. */
export function Chart({
  data,
  summary,
  height = 190,
  ...events
}: Props): ReactNode {
  const [fullWidth, setFullWidth] = useState(0);
  const [hiddenKeys, setHiddenKeys] = useState<readonly string[]>([]);

  const shown = useMemo(
    () => ({
      ...data,
      series: data.series.filter(({ key }) => !hiddenKeys.includes(key)),
    }),
    [data, hiddenKeys],
  );
  const axisCount = shown.series.some(series => series.onSecondAxis) ? 2 : 1;
  const width = Math.max(fullWidth - axisCount * AXIS_ROOM.side, 0);
  const layout = useMemo(
    () => (width > 0 ? layOutChart(shown, { width, height }) : undefined),
    [shown, width, height],
  );

  const toggle = (key: string): void =>
    setHiddenKeys(keys =>
      keys.includes(key) ? keys.filter(other => other !== key) : [...keys, key],
    );

  return (
    <Column
      onLayout={event =>
        setFullWidth(event.nativeEvent.layout.width || fullWidth)
      }
    >
      <View
        style={{
          width,
          height,
          marginLeft: AXIS_ROOM.side,
          marginTop: AXIS_ROOM.top,
          marginBottom: AXIS_ROOM.bottom,
        }}
      >
        {layout && <Plot layout={layout} />}
        {layout && <AxisLabels layout={layout} />}
        <Scrubber data={shown} width={width} summary={summary} {...events} />
      </View>
      <Legend data={data} hiddenKeys={hiddenKeys} onToggle={toggle} />
    </Column>
  );
}
