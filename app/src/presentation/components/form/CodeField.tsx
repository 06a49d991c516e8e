import type { ReactNode } from 'react';
import { useForm } from 'react-final-form';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { CORNER } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Row } from '../Layout';
import { Text } from '../Text';
import { FieldFrame } from './FieldFrame';
import { inputBox, inputRing } from './input-look';
import { type FieldProps, useFormField } from './useFormField';

interface Props extends FieldProps, TextInputProps {
  length: number;
  submitsWhenFull?: boolean;
}

/** A box a character, over one real input, so that pasting and autofill work. */
export function CodeField({
  name,
  label,
  hint,
  length,
  submitsWhenFull,
  ...input
}: Props): ReactNode {
  const styles = useStyles();
  const form = useForm();
  const {
    value = '',
    error,
    isActive,
    onChange,
    ...focus
  } = useFormField<string>(name);
  const cursor = isActive ? Math.min(value.length, length - 1) : -1;

  function take(text: string): void {
    const code = text
      .toUpperCase()
      .replace(/[^A-Z\d]/g, '')
      .slice(0, length);
    onChange(code);
    if (submitsWhenFull && code.length === length && code !== value)
      void form.submit();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View>
        <Row aria-hidden gap="xs">
          {Array.from({ length }, (_, place) => (
            <View
              key={place}
              style={[
                styles.box,
                error !== undefined && styles.wrong,
                place === cursor && styles.active,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.2}>
                {value[place]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={take}
          autoCapitalize="characters"
          autoCorrect={false}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.unseen]}
          {...focus}
          {...input}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = themedStyles(theme => ({
  box: {
    ...inputBox(theme),
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.sm + 2,
  },
  active: inputRing(theme.tones.primary.solid),
  wrong: { borderColor: theme.tones.bad.solid },
  // iOS sends no touches to a view that is wholly see-through.
  unseen: { opacity: 0.02, color: 'transparent' },
}));
