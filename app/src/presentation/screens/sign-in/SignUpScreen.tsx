import { signUpSchema } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { Form, SubmitButton } from '../../components';
import { requestCode } from '../../store/sign-in.store';
import { CredentialFields } from './CredentialFields';
import { SignInLayout } from './SignInLayout';
import type { SignInScreenProps } from './screens';

export function SignUpScreen({
  navigation,
  route,
}: SignInScreenProps<'SignUp'>): ReactNode {
  return (
    <SignInLayout
      title="Create your account"
      message="Your energy data stays yours. Only people you invite can see it."
      onBack={navigation.goBack}
    >
      <Form
        schema={signUpSchema}
        initialValues={route.params}
        asksBeforeLeaving={false}
        onSubmit={async ({ email, password }) => {
          await requestCode({ email, password });
          navigation.navigate('Code', { email });
        }}
      >
        <CredentialFields isNew />
        <SubmitButton label="Create account" />
      </Form>
    </SignInLayout>
  );
}
