import type { IconName } from '../Icon';

export type ChoiceValue = string | number;

export interface Choice<Value extends ChoiceValue = string> {
  value: Value;
  label: string;
  /** Shown by `ChoiceRows` only, as is the icon. */
  detail?: string;
  icon?: IconName;
  disabled?: boolean;
}

/** What every control that picks one of several takes. */
export interface ChooserProps<Value extends ChoiceValue> {
  /** Spoken, not shown. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => unknown;
  disabled?: boolean;
}
