import type { ReactNode } from 'react';
import type { Choice, ChoiceValue } from '../choices/choice';
import { ChoiceRows } from '../choices/ChoiceRows';
import { FilterPills } from '../choices/FilterPills';
import { Segmented } from '../choices/Segmented';
import { Select } from '../choices/Select';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useFormField } from './useFormField';

const CHOOSERS = {
  select: Select,
  segmented: Segmented,
  pills: FilterPills,
  rows: ChoiceRows,
};

interface Props<Value extends ChoiceValue> extends FieldProps {
  options: readonly Choice<Value>[];
  as?: keyof typeof CHOOSERS;
}

export function ChoiceField<Value extends ChoiceValue>({
  name,
  label,
  hint,
  options,
  as = 'select',
}: Props<Value>): ReactNode {
  const { value, error, onChange } = useFormField<Value>(name);
  const Chooser = CHOOSERS[as];
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Chooser
        label={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
