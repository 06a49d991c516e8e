import {
  answerOf,
  basisNote,
  billSentence,
  lengthNote,
  shortNames,
} from '@noonwatt/core/comparison';
import type { Comparison } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { Column, Hero, Icon, type IconName, Row, Text } from '../../components';
import { useSite } from '../../hooks';

function Remark({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row align="flex-start">
      <Icon name={icon} size="sm" tone="inverseMuted" />
      <Column grow>
        <Text variant="detail" tone="inverse">
          {text}
        </Text>
      </Column>
    </Row>
  );
}

export function AnswerHero({
  comparison,
}: {
  comparison: Comparison;
}): ReactNode {
  const { format } = useSite();
  const names = shortNames(comparison);
  const { headline, detail } = answerOf(comparison, format);
  const basis = basisNote(comparison, format);
  const length = lengthNote(comparison, format);
  const bill = billSentence(comparison, format);
  return (
    <Hero
      icon={basis ? 'scale-balance' : 'compare-horizontal'}
      eyebrow={basis ?? `${names.period} against ${names.base}`}
      title={headline}
      detail={detail ?? undefined}
    >
      {length ? (
        <Remark icon="calendar-expand-horizontal" text={length} />
      ) : null}
      {bill ? <Remark icon="cash" text={bill} /> : null}
    </Hero>
  );
}
