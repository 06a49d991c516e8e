import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { CORNER, withOpacity } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface Props {
  /** Spoken, not shown. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: string;
}

export function ProgressBar({ label, fraction, color }: Props): ReactNode {
  const { tones } = useTheme();
  const fill = color ?? tones.primary.solid;
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction || 0)));
  const width = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const),
  }));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: withOpacity(fill, 0.2) }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: fill }, width]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: CORNER.pill, overflow: 'hidden' },
});
