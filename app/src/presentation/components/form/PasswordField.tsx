import { MIN_PASSWORD_LENGTH } from '@noonwatt/core/contract';
import { type ReactNode, useState } from 'react';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField({
  isNew,
  ...props
}: Partial<TextFieldProps> & { isNew?: boolean }): ReactNode {
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      name="password"
      label="Password"
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isShown}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={isShown ? 'Hide characters' : 'Show characters'}
          tone="muted"
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
