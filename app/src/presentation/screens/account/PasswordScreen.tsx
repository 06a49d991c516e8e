import { passwordChangeSchema } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import {
  Card,
  Form,
  Notice,
  PasswordField,
  Screen,
  showBanner,
  SubmitButton,
} from '../../components';
import { useAppNavigation, useUser } from '../../hooks';
import { setPassword } from '../../store/account.store';

export function PasswordScreen(): ReactNode {
  const navigation = useAppNavigation();
  const hasPassword = useUser()?.hasPassword;
  return (
    <Form
      schema={passwordChangeSchema}
      initialValues={{}}
      refusalFields={{ wrong_current_password: 'currentPassword' }}
      onSubmit={async change => {
        await setPassword(change);
        showBanner({ tone: 'good', title: 'Password saved' });
        navigation.goBack();
      }}
    >
      <Screen
        title="Password"
        canRefresh={false}
        footer={<SubmitButton label="Save password" />}
      >
        <Card>
          {hasPassword && (
            <PasswordField
              name="currentPassword"
              label="Current password"
              hint="Forgotten it? Sign out, then tap “Forgot password?”"
            />
          )}
          <PasswordField label="New password" isNew submitsForm />
        </Card>
        <Notice
          tone="neutral"
          message="Saving signs you out on every other phone."
        />
      </Screen>
    </Form>
  );
}
