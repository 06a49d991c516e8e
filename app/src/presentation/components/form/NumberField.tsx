import { parseDecimal, typedDecimal } from '@noonwatt/core/format';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { GUTTER } from '../../constants/theme';
import { services } from '../../store/services';
import { Text } from '../Text';
import { TextBox } from './TextBox';
import { type FieldProps, useFormField } from './useFormField';

interface Props extends FieldProps {
  unit?: string;
  placeholder?: string;
  /** The value is this many times what is typed: 1000 to type watts as kW. */
  scale?: number;
  /** Offers a keypad with a minus sign. */
  isSigned?: boolean;
  /** An empty field is null, not left out. */
  isNullable?: boolean;
}

/** Text that is no number stays text, for the schema to refuse. */
type Entered = number | string | null | undefined;

const SIGNED_KEYPAD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Scaling in binary leaves dust: 1.1 × 1000 is not quite 1100. */
const tidy = (value: number): number => Number(value.toPrecision(12));

/** Takes `5,2` as well as `5.2`. */
export function NumberField({
  name,
  unit,
  scale = 1,
  isSigned,
  isNullable,
  ...props
}: Props): ReactNode {
  const { value, onChange, ...field } = useFormField<Entered>(name);
  const [typed, setTyped] = useState('');

  function read(text: string): Entered {
    if (text.trim() === '') return isNullable ? null : undefined;
    const number = parseDecimal(text);
    return Number.isNaN(number) ? text : tidy(number * scale);
  }
  const written =
    typeof value === 'number'
      ? typedDecimal(value / scale, services().deviceInfo.locale)
      : (value ?? '');

  return (
    <TextBox
      {...field}
      {...props}
      value={read(typed) === value ? typed : written}
      onChangeText={text => {
        setTyped(text);
        onChange(read(text));
      }}
      keyboardType={isSigned ? SIGNED_KEYPAD : 'decimal-pad'}
      trailing={
        unit ? (
          <Text tone="muted" style={styles.unit}>
            {unit}
          </Text>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ unit: { marginRight: GUTTER } });
