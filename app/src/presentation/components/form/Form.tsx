import { ApiError } from '@noonwatt/core/contract';
import { FORM_ERROR, getIn, setIn, type SubmissionErrors } from 'final-form';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Form as FinalForm } from 'react-final-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { explainFailure } from '../../store/explain-failure';
import { showBanner } from '../feedback/ResultBanner';
import { LeaveGuard } from './LeaveGuard';

interface Props<Values, Output> {
  /** The contract's schema. Its messages show beside the fields that they name. */
  schema: z.ZodType<Output>;
  /** Read once, so that a refresh behind the form never wipes what was typed. */
  initialValues: Values;
  /** Turns the fields' values into what the schema takes, where they differ. */
  prepare?: (values: Values) => unknown;
  /** What it throws shows above the `SubmitButton`. */
  onSubmit: (output: Output) => Promise<unknown>;
  /** By error code, the field beside which a refusal shows instead. */
  refusalFields?: Record<string, string>;
  asksBeforeLeaving?: boolean;
  children: ReactNode | ((values: Values) => ReactNode);
}

/** The first mistake of each field, in the shape of the values. */
function errorsOf(issues: readonly z.core.$ZodIssue[]): object {
  return issues.reduce<object>((errors, { path, message }) => {
    const names = path.map((_, end) => path.slice(0, end + 1).join('.'));
    const name = names.at(-1) ?? FORM_ERROR;
    const isTaken =
      getIn(errors, name) !== undefined ||
      names.some(outer => typeof getIn(errors, outer) === 'string');
    return isTaken ? errors : (setIn(errors, name, message) ?? errors);
  }, {});
}

/** Draws nothing itself, so it can go round a `Screen` or inside one. */
export function Form<Values extends object, Output>({
  schema,
  initialValues,
  prepare = values => values,
  onSubmit,
  refusalFields = {},
  asksBeforeLeaving = true,
  children,
}: Props<Values, Output>): ReactNode {
  const [firstValues] = useState(initialValues);
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => {
      isShown.current = false;
    };
  }, []);

  async function submit(values: Values): Promise<SubmissionErrors> {
    Keyboard.dismiss();
    try {
      await onSubmit(schema.parse(prepare(values)));
      return undefined;
    } catch (error) {
      const message = explainFailure(error);
      // The user may have gone back while a slow save was on its way.
      if (!isShown.current)
        showBanner({ tone: 'bad', title: 'That did not go through', message });
      const field = error instanceof ApiError && refusalFields[error.code];
      return { [field || FORM_ERROR]: message };
    }
  }

  return (
    <FinalForm<Values>
      initialValues={firstValues}
      validate={values =>
        errorsOf(schema.safeParse(prepare(values)).error?.issues ?? [])
      }
      onSubmit={submit}
      subscription={{ values: true }}
      render={({ values = firstValues }) => (
        <>
          {asksBeforeLeaving && <LeaveGuard />}
          {typeof children === 'function' ? children(values) : children}
        </>
      )}
    />
  );
}
