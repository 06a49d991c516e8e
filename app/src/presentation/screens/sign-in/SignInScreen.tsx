import { signInSchema } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import {
  Button,
  Column,
  Form,
  Row,
  SubmitButton,
  Text,
  TextLink,
} from '../../components';
import { signIn } from '../../store/sign-in.store';
import { CredentialFields } from './CredentialFields';
import { SignInLayout } from './SignInLayout';
import type { SignInScreenProps } from './screens';

export function SignInScreen({
  navigation,
}: SignInScreenProps<'SignIn'>): ReactNode {
  const { navigate } = navigation;
  return (
    <Form
      schema={signInSchema}
      initialValues={{ email: '', password: '' }}
      onSubmit={signIn}
      asksBeforeLeaving={false}
    >
      {({ email }) => (
        <SignInLayout
          title="Welcome"
          footer={
            <Row wrap justify="center">
              <Text variant="detail" tone="muted">
                New to Noonwatt?
              </Text>
              <TextLink
                label="Create an account"
                onPress={() => navigate('SignUp', { email })}
              />
            </Row>
          }
        >
          <CredentialFields />
          <Row justify="flex-end">
            <TextLink
              label="Forgot password?"
              onPress={() =>
                navigate('MagicLink', { email, wantsNewPassword: true })
              }
            />
          </Row>
          <Column>
            <SubmitButton label="Sign in" />
            <Button
              variant="secondary"
              icon="email-fast-outline"
              label="Send me a magic link"
              onPress={() =>
                navigate('MagicLink', { email, wantsNewPassword: false })
              }
            />
          </Column>
        </SignInLayout>
      )}
    </Form>
  );
}
