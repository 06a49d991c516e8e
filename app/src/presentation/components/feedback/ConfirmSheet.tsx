import type { ReactNode } from 'react';
import { useConfirmation } from '../../store/confirmation.store';
import { Button } from '../Button';
import { Column } from '../Layout';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

/** Mounted once; shows what `confirm` asks. */
export function ConfirmSheet(): ReactNode {
  const { question, answer } = useConfirmation();
  if (!question) return null;

  const { cancelLabel = 'Cancel', isDestructive = true } = question;
  const decline = (): void => answer?.(false);
  return (
    <Sheet
      isOpen={answer !== undefined}
      title={question.title}
      onClose={decline}
    >
      <Text tone="muted">{question.message}</Text>
      <Column>
        <Button
          label={question.confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => answer?.(true)}
        />
        <Button label={cancelLabel} variant="plain" onPress={decline} />
      </Column>
    </Sheet>
  );
}
