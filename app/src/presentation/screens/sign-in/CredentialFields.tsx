import { type ReactNode, useRef } from 'react';
import type { TextInput } from 'react-native';
import { EmailField, PasswordField } from '../../components';

/** The return key moves from the address to the password, and then sends them. */
export function CredentialFields({ isNew }: { isNew?: boolean }): ReactNode {
  const password = useRef<TextInput>(null);
  return (
    <>
      <EmailField
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => password.current?.focus()}
      />
      <PasswordField ref={password} isNew={isNew} submitsForm />
    </>
  );
}
