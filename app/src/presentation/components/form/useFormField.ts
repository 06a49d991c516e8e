import { useField } from 'react-final-form';

export interface FieldProps {
  /** Its place in the form's values, such as `name` or `bands[0].price`. */
  name: string;
  label: string;
  /** Under the field, until a mistake takes its place. */
  hint?: string;
}

interface FormField<Value> {
  value: Value | undefined;
  /** Shown once the field has been edited and left, or the form sent. */
  error: string | undefined;
  isActive: boolean;
  onChange: (value: Value | undefined) => void;
  onFocus: () => void;
  onBlur: () => void;
}

const AS_IT_IS = {
  allowNull: true,
  format: (value: unknown): unknown => value,
  parse: (value: unknown): unknown => value,
  isEqual: (a: unknown, b: unknown): boolean =>
    JSON.stringify(a) === JSON.stringify(b),
};

/** Binds a control to the `Form` round it. */
export function useFormField<Value>(name: string): FormField<Value> {
  const { input, meta } = useField<Value | undefined>(name, AS_IT_IS);
  const refusal = meta.dirtySinceLastSubmit ? undefined : meta.submitError;
  const error: unknown = meta.error ?? refusal;
  const isDue = meta.touched && (meta.modified || meta.submitFailed);
  return {
    value: input.value,
    error: isDue && typeof error === 'string' ? error : undefined,
    isActive: meta.active ?? false,
    onChange: input.onChange,
    onFocus: () => input.onFocus(),
    onBlur: () => input.onBlur(),
  };
}
