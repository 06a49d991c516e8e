import type { ReactNode } from 'react';
import { Button, Column, Row, Text } from '../../components';
import { type Action, useNow, useSite } from '../../hooks';

interface Props {
  /** What was done, such as `Imported`. */
  verb: string;
  at: string;
  undo: Action<[]>;
}

/** When the record was changed, and for an owner the way back. */
export function UndoRow({ verb, at, undo }: Props): ReactNode {
  const { isOwner, format } = useSite();
  const now = useNow();
  return (
    <Row>
      <Column grow>
        <Text variant="detail" tone="muted">
          {verb} {format.ago(at, now)}
        </Text>
      </Column>
      {isOwner && (
        <Button
          variant="secondary"
          icon="undo"
          label="Undo"
          onPress={undo.run}
          isPending={undo.isPending}
        />
      )}
    </Row>
  );
}
