import type { ReactNode } from 'react';
import { type Question, useConfirmation } from '../../store/confirmation.store';
import { Button } from '../Button';
import { Column } from '../Layout';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

interface Props {
  question: Question;
  onAnswer: (isConfirmed: boolean) => void;
}

/** A question and its two answers, for a sheet that carries its title. */
export function Answers({ question, onAnswer }: Props): ReactNode {
  const { cancelLabel = 'Cancel', isDestructive = true } = question;
  return (
    <>
      <Text tone="muted">{question.message}</Text>
      <Column>
        <Button
          label={question.confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        <Button
          label={cancelLabel}
          variant="plain"
          onPress={() => onAnswer(false)}
        />
      </Column>
    </>
  );
}

/** Mounted once; shows what `confirm` asks. */
export function ConfirmSheet(): ReactNode {
  const { question, answer } = useConfirmation();
  if (!question) return null;

  return (
    <Sheet
      isOpen={answer !== undefined}
      title={question.title}
      onClose={() => answer?.(false)}
    >
      <Answers
        question={question}
        onAnswer={isConfirmed => answer?.(isConfirmed)}
      />
    </Sheet>
  );
}
