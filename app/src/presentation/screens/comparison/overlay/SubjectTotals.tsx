import { shortNames, SIDES } from '@noonwatt/core/comparison';
import type { Comparison } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { Column, Row, Text } from '../../../components';
import { useSite } from '../../../hooks';
import { SideMark } from '../SideMark';
import { type Subject, toneOfChange } from '../subjects';
import { formatterOf } from './overlay-series';

interface Props {
  comparison: Comparison;
  subject: Subject;
}

/** Both totals of what the overlay shows, and the change between them. */
export function SubjectTotals({ comparison, subject }: Props): ReactNode {
  const { format } = useSite();
  const { change } = subject;
  if (!change) {
    return (
      <Text variant="detail" tone="muted">
        Its meter missed too much of these periods for a fair difference.
      </Text>
    );
  }
  if (change.difference === null) return null;

  const names = shortNames(comparison);
  const figure = formatterOf(subject, format);
  const difference = format.signed(change.difference, figure);
  const tone = toneOfChange(difference, subject.better);
  return (
    <Row wrap justify="space-between" align="flex-end">
      {SIDES.map(side => (
        <Column key={side} accessible gap="none">
          <Row gap="xs">
            <SideMark side={side} color={subject.color} />
            <Text variant="detail" tone="muted">
              {names[side]}
            </Text>
          </Row>
          <Text variant="heading" tone={side === 'base' ? 'muted' : 'text'}>
            {figure(change[side])}
          </Text>
        </Column>
      ))}
      <Column accessible gap="none">
        <Text variant="detail" tone={tone}>
          {change.percent === null
            ? 'Change'
            : format.signed(change.percent, format.percent)}
        </Text>
        <Text variant="heading" tone={tone}>
          {difference}
        </Text>
      </Column>
    </Row>
  );
}
