import type { ReactNode, Ref } from 'react';
import { useForm } from 'react-final-form';
import type { TextInput, TextInputProps } from 'react-native';
import { TextBox } from './TextBox';
import { type FieldProps, useFormField } from './useFormField';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** The keyboard's return key sends the form. */
  submitsForm?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  name,
  submitsForm,
  ...props
}: TextFieldProps): ReactNode {
  const { value, onChange, ...field } = useFormField<string>(name);
  const form = useForm();
  return (
    <TextBox
      {...field}
      value={value ?? ''}
      onChangeText={onChange}
      enterKeyHint={submitsForm ? 'done' : undefined}
      onSubmitEditing={submitsForm ? () => void form.submit() : undefined}
      {...props}
    />
  );
}
