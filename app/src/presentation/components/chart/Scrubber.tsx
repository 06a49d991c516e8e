import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { SPACE, withOpacity } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { AXIS_ROOM } from './AxisLabels';
import type { ChartData } from './chart-model';
import { Readout } from './Readout';

export interface ScrubberEvents {
  /** A tap goes into a position. Without this, a tap shows its values. */
  onOpen?: (index: number) => void;
  /** Where the cursor came to rest, or `null` once it is put away. */
  onSelect?: (index: number | null) => void;
}

interface Props extends ScrubberEvents {
  data: ChartData;
  pitch: number;
  summary: string;
}

/** A finger that moves sideways this far drags; up or down, it scrolls the page. */
const DRAG_DISTANCE = 6;
const THINNEST_CURSOR = 1.5;

/** Lies over the plot and keeps the cursor, so that a drag redraws nothing else. */
export function Scrubber({
  data,
  pitch,
  summary,
  onOpen,
  onSelect,
}: Props): ReactNode {
  const styles = useStyles();
  const [cursor, setCursor] = useState<number | null>(null);
  const indexAt = (x: number): number =>
    Math.min(Math.max(Math.floor(x / pitch), 0), data.length - 1);

  function rest(index: number | null): void {
    setCursor(index);
    onSelect?.(index);
  }

  function tapAt(index: number): void {
    const isOnCursor = index === cursor;
    if (!onOpen) rest(isOnCursor ? null : index);
    else if (cursor === null || isOnCursor) onOpen(index);
    else rest(null);
  }

  const drag = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-DRAG_DISTANCE, DRAG_DISTANCE],
    failOffsetY: [-2 * DRAG_DISTANCE, 2 * DRAG_DISTANCE],
    onUpdate: ({ x }) => setCursor(indexAt(x)),
    onDeactivate: ({ x }) => rest(indexAt(x)),
  });
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: DRAG_DISTANCE,
    onActivate: ({ x }) => tapAt(indexAt(x)),
  });
  const gesture = useCompetingGestures(drag, tap);

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={summary}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      {cursor !== null && (
        <>
          <View
            style={[
              styles.cursor,
              pitch < SPACE.xs && styles.thinCursor,
              {
                width: Math.max(pitch, THINNEST_CURSOR),
                transform: [{ translateX: cursor * pitch }],
              },
            ]}
          />
          <View
            style={[
              styles.readout,
              cursor < data.length / 2 ? styles.atRight : styles.atLeft,
            ]}
          >
            <Readout data={data} index={cursor} />
          </View>
        </>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    pointerEvents: 'none',
    backgroundColor: withOpacity(colors.text, 0.12),
  },
  thinCursor: { backgroundColor: withOpacity(colors.text, 0.6) },
  readout: {
    position: 'absolute',
    top: -AXIS_ROOM.top,
    width: 160,
    pointerEvents: 'none',
  },
  atLeft: { left: -AXIS_ROOM.side - SPACE.sm },
  atRight: { right: -SPACE.sm },
}));
