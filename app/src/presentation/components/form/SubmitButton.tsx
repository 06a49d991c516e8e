import { getIn } from 'final-form';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { Button, type ButtonProps } from '../Button';
import { Column } from '../Layout';
import { Notice } from '../feedback/Notice';

function firstMessageIn(errors: unknown): string | undefined {
  if (typeof errors === 'string') return errors;
  return Object.values(errors ?? {})
    .map(firstMessageIn)
    .find(Boolean);
}

/** Sends the form, and says above itself why that did not work. */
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

  return (
    <Column gap="gutter">
      {submitFailed && problem ? <Notice tone="bad" message={problem} /> : null}
      <Button {...props} onPress={form.submit} isPending={submitting} />
    </Column>
  );
}
