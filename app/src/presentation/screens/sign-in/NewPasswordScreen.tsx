import { passwordChangeSchema } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import {
  Button,
  Column,
  Form,
  PasswordField,
  SubmitButton,
} from '../../components';
import { setPassword, skipNewPassword } from '../../store/account.store';
import { SignInLayout } from './SignInLayout';

export function NewPasswordScreen(): ReactNode {
  return (
    <SignInLayout
      title="Choose a new password"
      message="This signs you out on every other phone."
    >
      <Form
        schema={passwordChangeSchema}
        initialValues={{}}
        onSubmit={setPassword}
        asksBeforeLeaving={false}
      >
        <PasswordField label="New password" isNew submitsForm />
        <Column>
          <SubmitButton label="Save password" />
          <Button variant="plain" label="Not now" onPress={skipNewPassword} />
        </Column>
      </Form>
    </SignInLayout>
  );
}
