import {
  type ReactNode,
  useEffectEvent,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { createStore } from 'zustand';
import type { ChartData } from './chart-model';
import { Cursor } from './Cursor';

export interface ScrubberEvents {
  /** A tap goes into a position. Without this, a tap shows its values. */
  onOpen?: (index: number) => void;
  /** Where the cursor came to rest, or `null` once it is put away. */
  onSelect?: (index: number | null) => void;
}

interface Props extends ScrubberEvents {
  data: ChartData;
  width: number;
  summary: string;
}

/** A finger that moves sideways this far drags; up or down, it scrolls the page. */
const DRAG_DISTANCE = 6;

/** Lies over the plot and moves the cursor, which is all that a drag redraws. */
export function Scrubber({
  data,
  width,
  summary,
  onOpen,
  onSelect,
}: Props): ReactNode {
  const [position] = useState(() => createStore<number | null>(() => null));
  const hasPositions = data.length > 0;
  const pitch = width / data.length;
  const indexAt = (x: number): number =>
    Math.min(Math.max(Math.floor(x / pitch), 0), data.length - 1);

  function rest(index: number | null): void {
    position.setState(index, true);
    onSelect?.(index);
  }

  function tapAt(index: number): void {
    const cursor = position.getState();
    if (!onOpen) rest(index === cursor ? null : index);
    else if (cursor === null || index === cursor) onOpen(index);
    else rest(null);
  }

  // The cursor outlives fresh values, but not a move to another period.
  const firstTitle = hasPositions ? data.titleAt(0) : undefined;
  const putAway = useEffectEvent(() => rest(null));
  useLayoutEffect(() => putAway(), [firstTitle, data.length]);

  const drag = usePanGesture({
    enabled: hasPositions,
    disableReanimated: true,
    activeOffsetX: [-DRAG_DISTANCE, DRAG_DISTANCE],
    failOffsetY: [-2 * DRAG_DISTANCE, 2 * DRAG_DISTANCE],
    onUpdate: ({ x }) => position.setState(indexAt(x), true),
    onDeactivate: ({ x }) => rest(indexAt(x)),
  });
  const tap = useTapGesture({
    enabled: hasPositions,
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
      <Cursor position={position} data={data} pitch={pitch} />
    </>
  );
}
