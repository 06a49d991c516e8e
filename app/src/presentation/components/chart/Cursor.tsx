import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';
import { SPACE, withOpacity } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { AXIS_ROOM } from './AxisLabels';
import type { ChartData } from './chart-model';
import { Readout } from './Readout';

interface Props {
  position: StoreApi<number | null>;
  data: ChartData;
  pitch: number;
}

const THINNEST_CURSOR = 1.5;

/** Marks a position, with its values on the side away from the finger. */
export function Cursor({ position, data, pitch }: Props): ReactNode {
  const styles = useStyles();
  const index = useStore(position);
  if (index === null || index >= data.length) return null;

  const place = {
    width: Math.max(pitch, THINNEST_CURSOR),
    transform: [{ translateX: index * pitch }],
  };
  return (
    <>
      <View style={[styles.cursor, pitch < SPACE.xs && styles.thin, place]} />
      <View
        style={[
          styles.readout,
          index < data.length / 2 ? styles.atRight : styles.atLeft,
        ]}
      >
        <Readout data={data} index={index} />
      </View>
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
  thin: { backgroundColor: withOpacity(colors.text, 0.6) },
  readout: {
    position: 'absolute',
    top: -AXIS_ROOM.top,
    width: 160,
    pointerEvents: 'none',
  },
  atLeft: { left: -AXIS_ROOM.side - SPACE.sm },
  atRight: { right: -SPACE.sm },
}));
