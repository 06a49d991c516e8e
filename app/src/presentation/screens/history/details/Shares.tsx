import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, FigureRow } from '../../../components';
import { CORNER } from '../../../constants/theme';
import { useSite } from '../../../hooks';
import { percentOf } from '../history-words';

export interface Share {
  key: string;
  label: string;
  detail?: string;
  color: string;
  wh: number | null;
}

/** The parts of some energy, as one bar and as figures. */
export function Shares({
  parts,
  wholeWh,
}: {
  parts: readonly Share[];
  wholeWh: number | null;
}): ReactNode {
  const { format } = useSite();

  return (
    <Card>
      <View aria-hidden style={styles.bar}>
        {parts.map(
          ({ key, wh, color }) =>
            wh !== null &&
            wh > 0 && (
              <View
                key={key}
                style={{ flexGrow: wh, backgroundColor: color }}
              />
            ),
        )}
      </View>
      {parts.map(({ key, wh, ...look }) => (
        <FigureRow
          key={key}
          value={`${format.energy(wh)} · ${format.percent(percentOf(wh, wholeWh))}`}
          {...look}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 12,
    flexDirection: 'row',
    gap: 1,
    borderRadius: CORNER.pill,
    overflow: 'hidden',
  },
});
