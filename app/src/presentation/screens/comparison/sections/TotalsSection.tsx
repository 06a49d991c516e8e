import {
  basisNote,
  type Both,
  shortNames,
  SIDES,
} from '@noonwatt/core/comparison';
import type { Comparison } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Row,
  RowGroup,
  Section,
  Text,
  type TextTone,
  Touchable,
} from '../../../components';
import { GUTTER, SPACE } from '../../../constants/theme';
import { useSite, useTheme } from '../../../hooks';
import { SideMark } from '../SideMark';
import { colorOfMeasure } from '../subjects';
import { type TotalsLine, type TotalsRow, totalsRows } from './totals-rows';

const COLUMN_WIDTH = '31%';

/** With a tone it is a row's main line; without, small print. */
function Line({
  line,
  tone,
}: {
  line: TotalsLine;
  tone?: TextTone;
}): ReactNode {
  const variant = tone ? 'body' : 'detail';
  return (
    <Row gap="xs" align="flex-start" wrap>
      <Text variant={variant} tone="muted" style={styles.cell}>
        {line.base}
      </Text>
      <Text
        variant={variant}
        tone={tone ? 'text' : 'muted'}
        style={styles.cell}
      >
        {line.period}
      </Text>
      <Text
        variant={variant}
        tone={tone ?? 'muted'}
        align="right"
        style={styles.change}
      >
        {line.change}
      </Text>
    </Row>
  );
}

function spoken(row: TotalsRow, names: Both<string>): string {
  const asides = row.asides.map(
    aside => `${aside.change}: ${aside.period} against ${aside.base}`,
  );
  return [
    row.name,
    `${names.period} ${row.period}`,
    `${names.base} ${row.base}`,
    row.change,
    row.percent,
    ...asides,
    row.note,
  ]
    .filter(Boolean)
    .join(', ');
}

function Figures({ row }: { row: TotalsRow }): ReactNode {
  const theme = useTheme();
  return (
    <>
      <Row>
        {row.measure && (
          <SideMark side="period" color={colorOfMeasure(row.measure, theme)} />
        )}
        <Text variant="strong" style={styles.name}>
          {row.name}
        </Text>
        <Text variant="strong" tone={row.tone}>
          {row.percent}
        </Text>
      </Row>
      <Line line={row} tone={row.tone} />
      {row.asides.map(aside => (
        <Line key={aside.change} line={aside} />
      ))}
      {row.note ? (
        <Text variant="detail" tone="warning">
          {row.note}
        </Text>
      ) : null}
    </>
  );
}

interface Props {
  comparison: Comparison;
  onOverlay: (key: string) => void;
}

export function TotalsSection({ comparison, onOverlay }: Props): ReactNode {
  const { format } = useSite();
  const names = shortNames(comparison);
  return (
    <Section title="Totals">
      <RowGroup label={basisNote(comparison, format) ?? undefined}>
        <View aria-hidden style={styles.row}>
          <Row gap="xs" align="flex-start">
            {SIDES.map(side => (
              <Text
                key={side}
                variant="detail"
                tone="muted"
                style={styles.head}
              >
                {names[side]}
              </Text>
            ))}
            <Text
              variant="detail"
              tone="muted"
              align="right"
              style={styles.change}
            >
              Change
            </Text>
          </Row>
        </View>
        {totalsRows(comparison, format).map(row => {
          const { name, measure } = row;
          const shared = {
            'aria-label': spoken(row, names),
            style: styles.row,
          };
          return measure ? (
            <Touchable
              key={name}
              {...shared}
              onPress={() => onOverlay(measure)}
            >
              <Figures row={row} />
            </Touchable>
          ) : (
            <View key={name} {...shared} accessible role="group">
              <Figures row={row} />
            </View>
          );
        })}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: GUTTER, gap: 2 },
  name: { flex: 1 },
  head: { width: COLUMN_WIDTH },
  // A figure never breaks: a long one pushes the change onto the next line.
  cell: {
    minWidth: COLUMN_WIDTH,
    paddingRight: SPACE.xs,
    fontVariant: ['tabular-nums'],
  },
  change: { flexGrow: 1, fontVariant: ['tabular-nums'] },
});
