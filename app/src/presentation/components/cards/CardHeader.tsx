import type { ReactNode } from 'react';
import { IconBadge } from '../IconBadge';
import { Column, Row } from '../Layout';
import { Detail, Text } from '../Text';
import type { RowContentProps } from './ListRow';

/** Says what a card is about, as its first line. */
export function CardHeader({
  icon,
  tone,
  title,
  detail,
  trailing,
}: Omit<RowContentProps, 'color' | 'value'>): ReactNode {
  return (
    <Row gap="gutter">
      {icon && <IconBadge icon={icon} tone={tone} />}
      <Column gap="none" grow>
        <Text variant="heading">{title}</Text>
        <Detail>{detail}</Detail>
      </Column>
      {trailing}
    </Row>
  );
}
