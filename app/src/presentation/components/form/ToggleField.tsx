import type { ReactNode } from 'react';
import { ToggleRow } from '../choices/Toggle';
import { type FieldProps, useFormField } from './useFormField';

export function ToggleField({ name, label, hint }: FieldProps): ReactNode {
  const { value = false, onChange } = useFormField<boolean>(name);
  return (
    <ToggleRow title={label} detail={hint} isOn={value} onChange={onChange} />
  );
}
