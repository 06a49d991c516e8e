import type { ReactNode } from 'react';
import { IconBadge } from '../IconBadge';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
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
        {detail ? (
          <Text variant="detail" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}
