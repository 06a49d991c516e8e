import { magicLinkSchema } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { EmailField, Form, SubmitButton } from '../../components';
import { requestCode } from '../../store/sign-in.store';
import { SignInLayout } from './SignInLayout';
import type { SignInScreenProps } from './screens';

const TO_SIGN_IN = {
  title: 'Sign in without a password',
  message: 'We e-mail you a link and a code. Either one signs you in.',
};
const TO_RESET = {
  title: 'Forgot your password?',
  message: 'We e-mail you a link and a code. Then you choose a new password.',
};

export function MagicLinkScreen({
  navigation,
  route,
}: SignInScreenProps<'MagicLink'>): ReactNode {
  const { wantsNewPassword } = route.params;
  return (
    <SignInLayout
      {...(wantsNewPassword ? TO_RESET : TO_SIGN_IN)}
      onBack={navigation.goBack}
    >
      <Form
        schema={magicLinkSchema}
        initialValues={route.params}
        asksBeforeLeaving={false}
        onSubmit={async ({ email }) => {
          await requestCode({ email, wantsNewPassword });
          navigation.navigate('Code', { email });
        }}
      >
        <EmailField submitsForm />
        <SubmitButton label="Send link" />
      </Form>
    </SignInLayout>
  );
}
