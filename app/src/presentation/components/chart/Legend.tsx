import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, MIN_TOUCH, SPACE } from '../../constants/theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { type ChartData, isPartlyMeasured } from './chart-model';
import { HatchSwatch, Swatch } from './Swatch';

interface Props {
  data: ChartData;
  hiddenKeys: readonly string[];
  onToggle: (key: string) => void;
}

function HatchEntry({ isGap }: { isGap: boolean }): ReactNode {
  return (
    <View style={styles.entry}>
      <HatchSwatch isGap={isGap} />
      <Text variant="detail" tone="muted">
        {isGap ? 'Not measured' : 'Partly measured'}
      </Text>
    </View>
  );
}

/** Names the series. A tap hides one or brings it back. */
export function Legend({ data, hiddenKeys, onToggle }: Props): ReactNode {
  const entries = data.series.filter(
    (series, index, all) =>
      all.findIndex(({ key }) => key === series.key) === index,
  );

  return (
    <View style={styles.legend}>
      {entries.map(series => {
        const isShown = !hiddenKeys.includes(series.key);
        return (
          <Touchable
            key={series.key}
            role="checkbox"
            aria-checked={isShown}
            onPress={() => onToggle(series.key)}
            style={styles.entry}
          >
            <View style={!isShown && styles.faded}>
              <Swatch series={series} />
            </View>
            <Text
              variant="detail"
              tone={isShown ? 'text' : 'muted'}
              style={[styles.name, !isShown && styles.struck]}
            >
              {series.legendLabel ?? series.label}
            </Text>
          </Touchable>
        );
      })}
      {data.coverage?.some(isPartlyMeasured) && <HatchEntry isGap={false} />}
      {data.coverage?.includes(0) && <HatchEntry isGap />}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: GUTTER,
  },
  // Full touch targets that overlap a little, so that the lines sit close.
  entry: {
    minHeight: MIN_TOUCH,
    maxWidth: '100%',
    marginVertical: -6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs + 2,
  },
  name: { flexShrink: 1 },
  faded: { opacity: 0.3 },
  struck: { textDecorationLine: 'line-through' },
});
