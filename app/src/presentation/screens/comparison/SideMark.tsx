import type { Side } from '@noonwatt/core/comparison';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { withOpacity } from '../../constants/theme';
import { useTheme } from '../../hooks';

const BASE_OPACITY = 0.5;

/** The square that stands for a period here and in the charts. The base is grey. */
export function SideMark({
  side,
  color,
}: {
  side: Side;
  color?: string;
}): ReactNode {
  const { colors } = useTheme();
  const backgroundColor =
    side === 'base'
      ? withOpacity(colors.outline, BASE_OPACITY)
      : (color ?? colors.text);
  return <View style={[styles.mark, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  mark: { width: 10, height: 10, borderRadius: 3 },
});
