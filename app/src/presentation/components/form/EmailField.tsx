import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from './TextField';

export function EmailField(props: Partial<TextFieldProps>): ReactNode {
  return (
    <TextField
      name="email"
      label="E-mail"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
