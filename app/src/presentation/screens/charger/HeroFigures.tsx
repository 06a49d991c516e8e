import type { ReactNode } from 'react';
import { Column, Row, Text } from '../../components';

interface Props {
  /** Each figure by its label. */
  figures: Record<string, string>;
}

export function HeroFigures({ figures }: Props): ReactNode {
  return (
    <Column gap="xs">
      {Object.entries(figures).map(([label, value]) => (
        <Row key={label} justify="space-between" align="baseline" gap="xs" wrap>
          <Text variant="detail" tone="inverseMuted">
            {label}
          </Text>
          <Text variant="heading" tone="inverse">
            {value}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
