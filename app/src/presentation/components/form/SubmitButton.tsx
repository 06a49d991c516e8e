import { getIn } from 'final-form';
import { type ReactNode, useContext, useEffect, useState } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { Button, type ButtonProps } from '../Button';
import { Column } from '../Layout';
import { Notice } from '../feedback/Notice';
import { ScreenScrollerContext } from '../screen/ScreenScroller';

function firstMessageIn(errors: unknown): string | undefined {
  if (typeof errors === 'string') return errors;
  return Object.values(errors ?? {})
    .map(firstMessageIn)
    .find(Boolean);
}

/** Sends the form. If that fails, it says why and scrolls to the first marked field. */
export function SubmitButton(
  props: Omit<ButtonProps, 'onPress' | 'isPending'>,
): ReactNode {
  const form = useForm();
  const {
    errors = {},
    submitErrors = {},
    submitFailed,
    submitting,
    dirtySinceLastSubmit,
  } = useFormState();

  const mistakes = dirtySinceLastSubmit
    ? errors
    : { ...submitErrors, ...errors };
  const isFieldMarked = form
    .getRegisteredFields()
    .some(name => typeof getIn(mistakes, name) === 'string');
  const problem = isFieldMarked
    ? 'Check the marked fields.'
    : firstMessageIn(mistakes);

  const scroller = useContext(ScreenScrollerContext);
  const [attempts, setAttempts] = useState(0);
  // An effect, so that the fields have drawn their errors by then.
  useEffect(() => {
    if (attempts > 0) void scroller?.showFirstInvalidField();
  }, [attempts, scroller]);

  async function submit(): Promise<void> {
    await form.submit();
    setAttempts(count => count + 1);
  }

  return (
    <Column gap="gutter">
      {submitFailed && problem ? <Notice tone="bad" message={problem} /> : null}
      <Button {...props} onPress={submit} isPending={submitting} />
    </Column>
  );
}
