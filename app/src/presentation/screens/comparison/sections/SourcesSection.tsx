import {
  isNoticeable,
  roundedAlike,
  shortNames,
  SIDES,
} from '@noonwatt/core/comparison';
import type { Comparison } from '@noonwatt/core/contract';
import { max, sum } from 'd3-array';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Column,
  FigureRow,
  Row,
  Section,
  Text,
} from '../../../components';
import { useSite, useTheme } from '../../../hooks';
import { describeShift, toneOfChange } from '../change-words';

const SOURCES = [
  { source: 'solar', label: 'Sun', flow: 'solar', better: 'more' },
  { source: 'battery', label: 'Battery', flow: 'battery', better: 'neither' },
  { source: 'grid', label: 'Grid', flow: 'import', better: 'less' },
] as const;

export function SourcesSection({
  comparison,
}: {
  comparison: Comparison;
}): ReactNode {
  const { format } = useSite();
  const { flows } = useTheme();
  const used = SOURCES.map(look => ({
    ...look,
    ...comparison.sources[look.source],
  })).filter(isNoticeable);
  if (used.length <= 1) return null;

  const names = shortNames(comparison);
  const changesWh = roundedAlike(used.map(source => source.wh ?? 0));
  const longestWh = max(SIDES, side => sum(used, source => source[side])) ?? 0;
  return (
    <Section title="Where it came from">
      <Card>
        <Column aria-hidden>
          {SIDES.map(side => (
            <Column key={side} gap="xs">
              <Text variant="detail" tone="muted">
                {names[side]}
              </Text>
              <Row gap="none">
                {used.map(source => {
                  const width =
                    `${(100 * (source[side] ?? 0)) / longestWh}%` as const;
                  const backgroundColor = flows[source.flow];
                  return (
                    <View
                      key={source.label}
                      style={[styles.share, { width, backgroundColor }]}
                    />
                  );
                })}
              </Row>
            </Column>
          ))}
        </Column>
        {used.map((source, index) => {
          const change = format.signed(changesWh[index], format.energy);
          return (
            <FigureRow
              key={source.label}
              label={source.label}
              color={flows[source.flow]}
              detail={describeShift(source, format.energy)}
              value={change}
              tone={toneOfChange(change, source.better)}
            />
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  share: { height: 14, borderRadius: 3 },
});
