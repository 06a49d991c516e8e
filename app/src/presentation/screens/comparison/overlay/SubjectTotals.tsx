import { shortNames, SIDES } from '@noonwatt/core/comparison';
import type { Comparison } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '../../../components';
import { useSite } from '../../../hooks';
import { describeChange, formatterOf, toneOfChange } from '../change-words';
import { SideMark } from '../SideMark';
import type { Subject } from '../subjects';

interface Props {
  comparison: Comparison;
  subject: Subject;
}

/** Names what the overlay shows, with both totals and the change between them. */
export function SubjectTotals({ comparison, subject }: Props): ReactNode {
  const { format } = useSite();
  const { change } = subject;
  const title = (
    <Text role="heading" variant="heading">
      {subject.name}
    </Text>
  );
  if (change?.difference == null) {
    return (
      <Column gap="xs">
        {title}
        <Text variant="detail" tone="muted">
          Too little of it is known in both periods for a fair difference.
        </Text>
      </Column>
    );
  }

  const names = shortNames(comparison);
  const figure = formatterOf(subject, format);
  const difference = describeChange(change, subject, format);
  return (
    <Column>
      <Row wrap justify="space-between" gap="xs">
        {title}
        <Text variant="strong" tone={toneOfChange(difference, subject.better)}>
          {difference}
        </Text>
      </Row>
      <Row align="flex-end" wrap>
        {SIDES.map(side => (
          <Column key={side} accessible gap="none" style={styles.side}>
            <Row gap="xs">
              <SideMark side={side} color={subject.color} />
              <Column grow>
                <Text variant="detail" tone="muted">
                  {names[side]}
                </Text>
              </Column>
            </Row>
            <Text variant="title" tone={side === 'base' ? 'muted' : 'text'}>
              {figure(change[side])}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ side: { flexGrow: 1, minWidth: '45%' } });
