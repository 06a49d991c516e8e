import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Text } from '../Text';
import type { ChartData, ChartSeries } from './chart-model';
import { Swatch } from './Swatch';

// A drag redraws only the figures that changed.
const Name = memo(function SeriesName({
  series,
}: {
  series: ChartSeries;
}): ReactNode {
  return (
    <>
      <Swatch series={series} />
      <Text
        variant="caption"
        tone="muted"
        numberOfLines={1}
        style={useStyles().name}
      >
        {series.label}
      </Text>
    </>
  );
});

const Line = memo(function ReadoutLine({
  series,
  value,
}: {
  series: ChartSeries;
  value: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Name series={series} />
      <Text variant="caption" style={styles.value}>
        {value}
      </Text>
    </View>
  );
});

/** The exact values at one position. */
export function Readout({
  data,
  index,
}: {
  data: ChartData;
  index: number;
}): ReactNode {
  const styles = useStyles();
  const note = data.noteAt?.(index);

  return (
    <View role="status" style={styles.readout}>
      <Text variant="label">{data.titleAt(index)}</Text>
      {data.series.map((series, row) => {
        const value = series.values[index];
        const axis = (series.onSecondAxis && data.secondAxis) || data.axis;
        return value == null ? null : (
          <Line key={row} series={series} value={axis.format(value)} />
        );
      })}
      {note ? (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadow, isDark }) => ({
  readout: {
    gap: 2,
    padding: SPACE.sm,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: isDark ? colors.page : colors.card,
    boxShadow: shadow,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs + 2 },
  name: { flexGrow: 1, flexShrink: 1 },
  value: { fontWeight: '700', fontVariant: ['tabular-nums'] },
}));
