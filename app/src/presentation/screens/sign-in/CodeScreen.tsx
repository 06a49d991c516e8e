import {
  confirmationSchema,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@noonwatt/core/contract';
import { type ReactNode, useState } from 'react';
import {
  Button,
  CodeField,
  Column,
  Form,
  SubmitButton,
} from '../../components';
import { useAction } from '../../hooks';
import { resendCode, signInByCode } from '../../store/sign-in.store';
import { SignInLayout } from './SignInLayout';
import type { SignInScreenProps } from './screens';

const codeSchema = confirmationSchema.pick({ code: true });

export function CodeScreen({
  navigation,
  route,
}: SignInScreenProps<'Code'>): ReactNode {
  const [timesResent, setTimesResent] = useState(0);
  const resend = useAction(
    async () => {
      await resendCode();
      setTimesResent(timesResent + 1);
    },
    { success: 'A new code is on its way' },
  );
  return (
    <SignInLayout
      title="Check your e-mail"
      message={`Open the link we sent to ${route.params.email}, or enter its code.`}
      onBack={navigation.goBack}
    >
      <Form
        key={timesResent}
        schema={codeSchema}
        initialValues={{}}
        onSubmit={({ code }) => signInByCode(code)}
        asksBeforeLeaving={false}
      >
        <CodeField
          name="code"
          label="Code"
          hint={`It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
          length={SIGN_IN_CODE_LENGTH}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          submitsWhenFull
        />
        <Column>
          <SubmitButton label="Continue" />
          <Button
            variant="plain"
            label="Send a new code"
            onPress={resend.run}
            isPending={resend.isPending}
          />
        </Column>
      </Form>
    </SignInLayout>
  );
}
